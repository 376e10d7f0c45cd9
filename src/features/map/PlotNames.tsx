import { Text } from '@/components/Text';
import type { LatLng } from '@/domain/geometry';
import type { Plot } from '@/domain/rows';
import { isInside, Marker, toScreen, type Frame } from '@/parts/map';

const BOX = { width: 132, height: 48 };
/** Names of plots narrower than this would only cover each other. */
const MIN_PLOT_WIDTH = 40;
const LINE_HEIGHT = 20;
const LETTER_WIDTH = 7;

/** The middle of the northernmost side, where a name hides few pins. */
function northSide(corners: readonly LatLng[]): LatLng {
  return corners
    .map((corner, index) => {
      const previous = corners.at(index - 1) ?? corner;
      return { lat: (corner.lat + previous.lat) / 2, lng: (corner.lng + previous.lng) / 2 };
    })
    .reduce((best, middle) => (middle.lat > best.lat ? middle : best));
}

/** The names that there is room for. */
function placeNames(frame: Frame, plots: readonly Plot[]) {
  const names: { plot: Plot; place: LatLng; x: number; y: number; width: number }[] = [];
  for (const plot of plots) {
    const xs = plot.polygon.map((corner) => toScreen(frame, corner).x);
    const place = northSide(plot.polygon);
    const { x, y } = toScreen(frame, place);
    const width = Math.min(BOX.width, (plot.name.length + 2) * LETTER_WIDTH);
    const covers = names.some(
      (other) =>
        Math.abs(other.x - x) < (other.width + width) / 2 && Math.abs(other.y - y) < LINE_HEIGHT,
    );
    if (Math.max(...xs) - Math.min(...xs) >= MIN_PLOT_WIDTH && isInside(frame, { x, y }) && !covers)
      names.push({ plot, place, x, y, width });
  }
  return names;
}

/** A name opens its plot even where pins leave no bare ground to tap. */
export function plotNamedAt(frame: Frame, plots: readonly Plot[], place: LatLng) {
  const touch = toScreen(frame, place);
  return placeNames(frame, plots).find(
    ({ x, y, width }) =>
      Math.abs(touch.x - x) < width / 2 && Math.abs(touch.y - y) < LINE_HEIGHT * 0.7,
  )?.plot;
}

export function PlotNames({ frame, plots }: { frame: Frame; plots: readonly Plot[] }) {
  return placeNames(frame, plots).map(({ plot, place }) => (
    <Marker key={plot.id} place={place} size={BOX}>
      <Text
        variant="caption"
        tone="ink"
        numberOfLines={1}
        className="rounded-chip border border-line bg-card px-1.5"
      >
        {plot.name}
      </Text>
    </Marker>
  ));
}
