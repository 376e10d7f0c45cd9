import type { LatLng } from '@/domain/geometry';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Looks at a point of the Web Mercator unit square, which is `scale` pixels wide. */
export interface Camera extends Point {
  scale: number;
}

export type Frame = Camera & Size;

export const TILE_SIZE = 256;
export const MIN_SCALE = TILE_SIZE * 2 ** 3;
const MAX_SCALE = TILE_SIZE * 2 ** 22;
/** A few hectares fill a phone's screen. */
export const FIELD_SCALE = TILE_SIZE * 2 ** 17;

const CLOSEST_FIT = TILE_SIZE * 2 ** 19;
const FIT_SHARE = 0.72;
const EQUATOR_M = 40_075_017;
const MAX_LATITUDE = 85;
const RADIANS = Math.PI / 180;

export function clamp(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Zooms so that the ground under `focus`, in pixels from the frame's centre, stays there. */
export function zoomed(from: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const scale = clamp(from.scale * factor, MIN_SCALE, MAX_SCALE);
  const drift = 1 / from.scale - 1 / scale;
  return { x: from.x + focus.x * drift, y: from.y + focus.y * drift, scale };
}

/** The transform that shows what was drawn for one camera as another would see it. */
export function seenFrom(seen: Camera, drawn: Camera) {
  'worklet';
  return [
    { translateX: (drawn.x - seen.x) * seen.scale },
    { translateY: (drawn.y - seen.y) * seen.scale },
    { scale: seen.scale / drawn.scale },
  ];
}

export function pixelsApart(a: Camera, b: Camera) {
  'worklet';
  return Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) * Math.max(a.scale, b.scale);
}

/** For a camera that arrives in a link. */
export const isCamera = ({ x, y, scale }: Camera) =>
  isInside({ width: 1, height: 1 }, { x, y }) && scale >= MIN_SCALE && scale <= MAX_SCALE;

export const project = ({ lat, lng }: LatLng): Point => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

export const unproject = ({ x, y }: Point): LatLng => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: clamp((x - 0.5) * 360, -180, 180),
});

/** For a point of the Mercator square. */
export const onScreen = (frame: Frame, { x, y }: Point): Point => ({
  x: (x - frame.x) * frame.scale + frame.width / 2,
  y: (y - frame.y) * frame.scale + frame.height / 2,
});

export const toScreen = (frame: Frame, place: LatLng): Point => onScreen(frame, project(place));

export const toPlace = (frame: Frame, { x, y }: Point): LatLng =>
  unproject({
    x: frame.x + (x - frame.width / 2) / frame.scale,
    y: frame.y + (y - frame.height / 2) / frame.scale,
  });

export const isInside = ({ width, height }: Size, { x, y }: Point) =>
  x >= 0 && y >= 0 && x <= width && y <= height;

export const metresPerPixel = (camera: Camera) =>
  (EQUATOR_M * Math.cos(unproject(camera).lat * RADIANS)) / camera.scale;

/** A square frame that reaches so many metres from a place, at one metre a pixel. */
export function frameAround(place: LatLng, metres: number): Frame {
  const scale = EQUATOR_M * Math.cos(place.lat * RADIANS);
  return { ...project(place), scale, width: 2 * metres, height: 2 * metres };
}

export function boundsOf(places: readonly LatLng[]) {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (const { x, y } of places.map(project)) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, right, bottom };
}

/**
 * Centred, unless that would reach into the last `rightMargin` pixels. Only a `closeUp` goes nearer
 * than imagery is sharp.
 */
export function fitCamera(
  places: readonly LatLng[],
  size: Size,
  rightMargin = 0,
  closeUp = false,
): Camera | undefined {
  if (places.length === 0) return undefined;
  const { left, top, right, bottom } = boundsOf(places);
  const filling = FIT_SHARE * Math.min(size.width / (right - left), size.height / (bottom - top));
  const closest = closeUp ? MAX_SCALE : CLOSEST_FIT;
  const scale = Number.isFinite(filling) ? clamp(filling, MIN_SCALE, closest) : FIELD_SCALE;
  return {
    x: Math.max((left + right) / 2, right - (size.width / 2 - rightMargin) / scale),
    y: (top + bottom) / 2,
    scale,
  };
}
