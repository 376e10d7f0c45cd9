export { clustersIn, spotsUnder } from './clusters';
export { densityIn, type Band } from './density';
export { Lands, Lines } from './Lines';
export { MapCanvas, type MapHandle } from './MapCanvas';
export { Marker } from './Marker';
export { NEARBY_M, nearestTo, wayTo } from './nearby';
export { PinPicker } from './PinPicker';
export { Halo, MarkIcon, Pins } from './Pins';
export {
  isCamera,
  isInside,
  metresPerPixel,
  toScreen,
  type Camera,
  type Frame,
  type Point,
} from './projection';
export { SpotMap } from './SpotMap';
export {
  bestFirst,
  indexOf,
  markOf,
  MARKS,
  spotsOf,
  type Cell,
  type Mark,
  type Spot,
} from './spots';
export { StillMap } from './StillMap';
export { tilesToKeep } from './tiles';
export { useFarmOutline } from './useFarmOutline';
export { useMyPosition } from './useMyPosition';
export { Vertex } from './Vertex';
