/** On a phone every way back goes through the navigator, which the leave guard already hears. */
export const interceptBrowserBack: (onBack: () => void) => () => void = () => () => undefined;
