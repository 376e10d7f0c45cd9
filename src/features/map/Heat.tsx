import { G, Path } from 'react-native-svg';

import { usePalette } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';
import { circlePath, gridOf, isInside, toScreen, type Frame } from '@/parts/map';

const CELL = 14;
/** Shares of the fullest cell. The bands overlap, so denser ground comes out stronger. */
export const BANDS = [0, 0.15, 0.3, 0.5, 0.75];
export const BAND_OPACITY = 0.28;

function countInCells(frame: Frame, places: readonly LatLng[]) {
  const squareOf = gridOf(frame, CELL);
  const cells = new Map<number, { x: number; y: number; count: number }>();
  for (const place of places) {
    const point = toScreen(frame, place);
    if (!isInside(frame, point)) continue;
    const square = squareOf(point);
    const cell = cells.get(square) ?? { x: 0, y: 0, count: 0 };
    // A running mean, so that the spot lies on its finds and not on the grid.
    cell.count += 1;
    cell.x += (point.x - cell.x) / cell.count;
    cell.y += (point.y - cell.y) / cell.count;
    cells.set(square, cell);
  }
  return [...cells.values()];
}

export function Heat({ frame, places }: { frame: Frame; places: readonly LatLng[] }) {
  const { danger } = usePalette();
  const cells = countInCells(frame, places);
  if (cells.length === 0) return null;
  const most = cells.reduce((best, { count }) => Math.max(best, count), 0);
  // A lone find is never a hot spot, however little else is in view.
  const floorOf = (share: number) => share * Math.max(most, BANDS.length);
  return (
    <G testID="heat" fill={danger} fillOpacity={BAND_OPACITY}>
      {BANDS.map((share) => (
        <Path
          key={share}
          d={circlePath(
            cells.filter(({ count }) => count > floorOf(share)),
            CELL * (1 - share / 2),
          )}
        />
      ))}
    </G>
  );
}
