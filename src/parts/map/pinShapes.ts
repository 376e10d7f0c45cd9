import type { LatLng } from '@/domain/geometry';
import type { Grade } from '@/domain/rows';

import { clamp, isInside, metresPerPixel, toScreen, type Frame, type Point } from './projection';

export const FULL_RADIUS = 7;
const SMALLEST_RADIUS = 3;
/** More pins than this shrink as the map zooms out, or they would bury the plots. */
const CROWD = 200;
const CROWDED_RADIUS_M = 2;

const tenths = (value: number) => Math.round(value * 10) / 10;
function circle(radius: number) {
  const r = tenths(radius);
  return `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

/** From the pin's centre. Each grade has a shape as well as a colour, all of about equal weight. */
const SHAPES: Record<Grade, (radius: number) => string> = {
  extra(radius) {
    const r = tenths(radius * 1.25);
    return `m0 ${-r}l${-r} ${r}l${r} ${r}l${r} ${-r}z`;
  },
  first: circle,
  second(radius) {
    const r = tenths(radius * 0.88);
    return `m${-r} ${-r}v${2 * r}h${2 * r}v${-2 * r}z`;
  },
  broken(radius) {
    const r = tenths(radius * 1.25);
    return `m0 ${-r}l${-r} ${tenths(1.75 * r)}h${2 * r}z`;
  },
};

const repeated = (outline: string, centres: readonly Point[]) =>
  centres.map(({ x, y }) => `M${tenths(x)} ${tenths(y)}${outline}`).join('');

export const circlePath = (centres: readonly Point[], radius: number) =>
  repeated(circle(radius), centres);

export const pinPath = (grade: Grade, centres: readonly Point[], radius: number) =>
  repeated(SHAPES[grade](radius), centres);

const pinRadius = (frame: Frame, count: number) =>
  count > CROWD
    ? tenths(clamp(CROWDED_RADIUS_M / metresPerPixel(frame), SMALLEST_RADIUS, FULL_RADIUS))
    : FULL_RADIUS;

/** Names the square of a grid that is tied to the ground, so that panning regroups nothing. */
export function gridOf(frame: Frame, side: number): (point: Point) => number {
  const left = (frame.x * frame.scale) % side;
  const top = (frame.y * frame.scale) % side;
  const columns = Math.ceil(frame.width / side) + 2;
  return ({ x, y }) => Math.floor((y + top) / side) * columns + Math.floor((x + left) / side);
}

/** The pins in view. Of those that would cover each other, only the first is kept. */
export function placePins<Find extends LatLng>(frame: Frame, finds: readonly Find[]) {
  const radius = pinRadius(frame, finds.length);
  const squareOf = gridOf(frame, finds.length > CROWD ? radius * 1.8 : 1);
  const pins = new Map<number, Point & { find: Find }>();
  for (const find of finds) {
    const point = toScreen(frame, find);
    if (!isInside(frame, point)) continue;
    const square = squareOf(point);
    if (!pins.has(square)) pins.set(square, { x: point.x, y: point.y, find });
  }
  return { radius, pins: [...pins.values()] };
}
