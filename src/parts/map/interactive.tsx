export { MapCanvas, Marker, Vertex } from './withGestures';
