export { clustersIn, spotsUnder } from './clusters';
export { densityIn, type Band } from './density';
export { MapCanvas, Marker, Vertex } from './interactive';
export { covers, LABEL_WIDTH, placeLabels, type Label } from './labels';
export { Lands, Lines } from './Lines';
export type { MapHandle } from './MapCanvas';
export { NEARBY_M, nearestTo, wayTo } from './nearby';
export { PinPicker } from './PinPicker';
export { Halo, MarkIcon, Pins } from './Pins';
export {
  isCamera,
  isInside,
  metresPerPixel,
  toPlace,
  toScreen,
  type Camera,
  type Frame,
  type Point,
} from './projection';
export { indexOf, type Cell } from './quadtree';
export { SpotMap } from './SpotMap';
export { bestFirst, gramsAt, isSpot, markOf, MARKS, type Mark, type Spot } from './spots';
export { StillMap } from './StillMap';
export { tilesToKeep } from './tiles';
export { useFarmOutline } from './useFarmOutline';
export { useMyPosition } from './useMyPosition';
