export { MapCanvas } from './MapCanvas';
export { PinPicker } from './PinPicker';
export { isInside, nearest, toPlace, toScreen, type Frame, type Point } from './projection';
export { circlePath, Lines, Pins } from './shapes';
export { SpotMap } from './SpotMap';
export { useMyPosition } from './useMyPosition';
