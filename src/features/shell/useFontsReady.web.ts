/** The page itself loads them, beside the script: see `scripts/web/fonts.ts`. */
export const useFontsReady = (): boolean => true;
