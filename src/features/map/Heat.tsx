import { Path } from 'react-native-svg';

import { usePalette } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';
import { circlePath, isInside, toScreen, type Frame } from '@/features/map-view';

const CELL = 28;
/** Shares of the fullest cell. The bands overlap, so denser ground comes out darker. */
const BANDS = [0, 0.25, 0.5, 0.75];

function countInCells(frame: Frame, places: readonly LatLng[]) {
  const cells = new Map<string, { sumX: number; sumY: number; count: number }>();
  // The grid is tied to the ground, so that panning does not regroup the finds.
  const origin = toScreen(frame, { lat: 0, lng: 0 });
  for (const place of places) {
    const { x, y } = toScreen(frame, place);
    if (!isInside(frame, { x, y })) continue;
    const key = `${Math.floor((x - origin.x) / CELL)} ${Math.floor((y - origin.y) / CELL)}`;
    const { sumX, sumY, count } = cells.get(key) ?? { sumX: 0, sumY: 0, count: 0 };
    cells.set(key, { sumX: sumX + x, sumY: sumY + y, count: count + 1 });
  }
  return [...cells.values()].map(({ sumX, sumY, count }) => ({
    x: sumX / count,
    y: sumY / count,
    count,
  }));
}

export function Heat({ frame, places }: { frame: Frame; places: readonly LatLng[] }) {
  const { danger } = usePalette();
  const cells = countInCells(frame, places);
  if (cells.length === 0) return null;
  const most = Math.max(...cells.map(({ count }) => count));
  return BANDS.map((share) => (
    <Path
      key={share}
      fill={danger}
      fillOpacity={0.2}
      d={cells
        .filter(({ count }) => count > share * most)
        .map((cell) => circlePath(cell, CELL * (1 - share / 2)))
        .join('')}
    />
  ));
}
