import { plotAt, type LatLng } from '@/domain/geometry';
import type { Hose, Plot } from '@/domain/rows';

import { clamp, isInside, toPlace, toScreen, type Frame, type Point } from './projection';

export const LABEL_WIDTH = 132;
const LABEL_HEIGHT = 20;
/** A plot's name stands clear of its boundary, where it hides no pin: above a side, or else below. */
const NAME_LIFTS = [14, -14, 28, -28];
/** The zoom buttons, in the upper right corner. */
const CONTROLS = { width: 60, height: 160 };
const LETTER_WIDTH = 7;
/** A shorter hose would be hidden by its own label. */
const SHORTEST_HOSE = 150;
/** Where along a hose its label may stand, in order of choice, so that close rows take turns. */
const ALONG_A_HOSE = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9, 0, 1, -0.1, 1.1];
/** Pins and counts are about this wide. */
const PIN = 26;
const MOST_LABELS = 40;
const SIDES_TRIED = 12;

export interface Label extends Point {
  id: string;
  kind: 'plot' | 'hose';
  plotId: string;
  text: string;
  place: LatLng;
  width: number;
  /** How far above its place it stands. */
  lift: number;
}

const between = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: from.lng + (to.lng - from.lng) * share,
});

/** The middles of a few of a boundary's sides, all the way round it and northernmost first. */
const middlesOf = (corners: readonly LatLng[]) =>
  corners
    .map((corner, index) => between(corners.at(index - 1) ?? corner, corner, 0.5))
    .sort((a, b) => b.lat - a.lat)
    .filter((_, index) => index % Math.ceil(corners.length / SIDES_TRIED) === 0);

/** Along the hose's longest run. */
function placesOn(frame: Frame, path: readonly LatLng[]): LatLng[] {
  const runs = path.map((to, index) => {
    const from = path[index - 1] ?? to;
    const [a, b] = [toScreen(frame, from), toScreen(frame, to)];
    return { from, to, pixels: Math.hypot(a.x - b.x, a.y - b.y) };
  });
  if (runs.reduce((sum, { pixels }) => sum + pixels, 0) < SHORTEST_HOSE) return [];
  const { from, to } = runs.reduce((best, run) => (run.pixels > best.pixels ? run : best));
  return ALONG_A_HOSE.map((share) => between(from, to, share));
}

/** Moves a point that is in view away from the map's sides. */
const clearOfEdges = ({ width }: Frame, { x, y }: Point, gap: number): Point => ({
  x: x < 0 || x > width ? x : clamp(x, gap, width - gap),
  y,
});

export const covers = (label: Label, { x, y }: Point, width = 0, height = 8) =>
  Math.abs(label.x - x) < (label.width + width) / 2 &&
  Math.abs(label.y - y) < (LABEL_HEIGHT + height) / 2;

/**
 * The names that there is room for. Even a speck of a plot gets its name, over a pin or at last a
 * neighbour if it must; a hose's label waits until it would hide no pin.
 */
export function placeLabels(
  frame: Frame,
  plots: readonly Plot[],
  hoses: readonly Hose[],
  pins: readonly Point[],
): Label[] {
  const labels: Label[] = [];
  const isFree = (label: Label) =>
    isInside(frame, label) && !labels.some((one) => covers(one, label, label.width, LABEL_HEIGHT));
  const isUnderControls = ({ x, y, width }: Label) =>
    x + width / 2 > frame.width - CONTROLS.width && y < CONTROLS.height;
  const hidesNoPin = (label: Label) => !pins.some((pin) => covers(label, pin, PIN, PIN));
  // One corner tells whether a plot that is smaller than a name would vanish under it.
  const corners = plots.flatMap(({ id, polygon: [corner] }) =>
    corner ? { id, ...toScreen(frame, corner) } : [],
  );
  const liesOnNoOther = (label: Label) =>
    !corners.some((corner) => corner.id !== label.plotId && covers(label, corner)) &&
    [-1 / 3, 0, 1 / 3].every((along) => {
      const upperEdge = { x: label.x + along * label.width, y: label.y - LABEL_HEIGHT / 2 };
      const under = plotAt(plots, { ...toPlace(frame, upperEdge), accuracyM: null });
      return !under || under.id === label.plotId;
    });

  function add(name: Pick<Label, 'id' | 'kind' | 'plotId' | 'text'>, places: readonly LatLng[]) {
    if (labels.length >= MOST_LABELS) return;
    const isPlot = name.kind === 'plot';
    const width = Math.min(LABEL_WIDTH, (name.text.length + 3) * LETTER_WIDTH);
    const free = (isPlot ? NAME_LIFTS : [0])
      .flatMap((lift) =>
        places.map((place) => {
          const { x, y } = clearOfEdges(frame, toScreen(frame, place), isPlot ? width / 2 : 0);
          return { ...name, place: toPlace(frame, { x, y }), width, lift, x, y: y - lift };
        }),
      )
      .filter(isFree)
      .sort((a, b) => Number(isUnderControls(a)) - Number(isUnderControls(b)));
    const label = isPlot
      ? (free.find((one) => hidesNoPin(one) && liesOnNoOther(one)) ??
        free.find(liesOnNoOther) ??
        free[0])
      : free.find(hidesNoPin);
    if (label) labels.push(label);
  }

  for (const { id, name, polygon } of plots) {
    add({ id, kind: 'plot', plotId: id, text: name }, middlesOf(polygon));
  }
  for (const { id, plotId, label, path } of hoses) {
    add({ id, kind: 'hose', plotId, text: label }, placesOn(frame, path));
  }
  return labels;
}
