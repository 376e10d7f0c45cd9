export { Lines } from './Lines';
export { MapCanvas } from './MapCanvas';
export { Marker } from './Marker';
export { PinPicker } from './PinPicker';
export { circlePath, gridOf, pinPath, placePins } from './pinShapes';
export { Pins } from './Pins';
export {
  isCamera,
  isInside,
  metresPerPixel,
  nearest,
  toScreen,
  type Camera,
  type Frame,
} from './projection';
export { SpotMap } from './SpotMap';
export { StillMap } from './StillMap';
export { useMyPosition } from './useMyPosition';
export { Vertex } from './Vertex';
