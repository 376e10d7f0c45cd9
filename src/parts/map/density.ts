import { contourDensity } from 'd3-contour';

import { perView } from './perView';
import { metresPerPixel, onScreen, type Frame, type Point } from './projection';
import type { Cell } from './quadtree';

// In d3-contour since 4.0, but not yet in its types.
declare module 'd3-contour' {
  interface ContourDensity<Datum> {
    contours(data: Datum[]): ((value: number) => ContourMultiPolygon) & { max: number };
  }
}

/** Each find's weight is spread this far: on the screen, and at least as far as a fix is off. */
const SPREAD = 10;
const LEAST_SPREAD_M = 3;
/** Where each band starts, as a share of the densest ground. */
const SHARES = [0.04, 0.2, 0.4, 0.6, 0.8];
const KG_A_HECTARE = 10;

export interface Band {
  kgPerHectare: number;
  /** An SVG path round the ground that is at least this dense. */
  outline: string;
}

/** To one significant figure, so that a small pan leaves the legend as it is. */
const rounded = (value: number) => Number(value.toPrecision(1));

function measure(frame: Frame, index: Cell): Band[] {
  const metres = metresPerPixel(frame);
  const spread = Math.max(SPREAD, LEAST_SPREAD_M / metres);
  const weights = index
    .within(frame, (pixels) => pixels < spread)
    .filter(({ grams }) => grams > 0)
    .map((cell) => ({ ...onScreen(frame, cell), grams: cell.grams }));
  if (weights.length === 0) return [];
  // In grams a square pixel.
  const contourAt = contourDensity<Point & { grams: number }>()
    .x(({ x }) => x)
    .y(({ y }) => y)
    .weight(({ grams }) => grams)
    .size([frame.width, frame.height])
    .cellSize(spread / 2)
    .bandwidth(spread)
    .contours(weights);
  const toKgPerHectare = KG_A_HECTARE / metres ** 2;
  const densest = rounded(contourAt.max * toKgPerHectare);
  if (!(densest > 0)) return [];
  return SHARES.map((share) => {
    const kgPerHectare = densest * share;
    const rings = contourAt(kgPerHectare / toKgPerHectare).coordinates.flat();
    const steps = (ring: number[][]) => ring.map((point) => point.map(Math.round).join(' '));
    return { kgPerHectare, outline: rings.map((ring) => `M${steps(ring).join('L')}Z`).join('') };
  });
}

/** Thinnest first. */
export const densityIn = perView(measure);
