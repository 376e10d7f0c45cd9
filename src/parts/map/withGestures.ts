// All that needs Reanimated and Gesture Handler, which are a fifth of the web app's code.
export { MapCanvas } from './MapCanvas';
export { Marker } from './Marker';
export { Vertex } from './Vertex';
