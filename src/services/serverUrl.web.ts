/** The web app is served by the API. */
export const presetServer = (): string => window.location.origin;

export const CAN_CHOOSE_SERVER = false;
