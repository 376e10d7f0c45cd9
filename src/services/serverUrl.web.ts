/** The web app is served by the API. */
export const serverUrl = (): string => window.location.origin;
