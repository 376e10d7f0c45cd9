/** On a phone every way back goes through the navigator or the modal, which already hear it. */
export const interceptBrowserBack: (pathname: string, onBack: () => void) => () => void =
  () => () =>
    undefined;

export const warnBeforeUnload: () => () => void = () => () => undefined;
