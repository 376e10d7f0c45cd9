/** The app's only reading of the time. */
export const now = (): number => Date.now();
