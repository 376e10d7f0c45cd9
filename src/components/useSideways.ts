import { useWindowDimensions } from 'react-native';

const LOW = 480;
// A browser's keyboard makes an upright phone low as well, but not this wide.
const WIDE = 560;

/** A phone on its side has no height for bars, so they stand beside the content. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW && width >= WIDE;
}
