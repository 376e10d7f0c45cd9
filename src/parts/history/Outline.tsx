import Svg, { Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';

const SIDE = 96;
const MARGIN = 6;

interface Props {
  shape: readonly LatLng[];
  /** The other version, drawn dashed. It shares the frame, so that the two can be compared. */
  other: readonly LatLng[];
  closed: boolean;
  label: string;
}

export function Outline({ shape, other, closed, label }: Props) {
  const palette = usePalette();
  const all = [...shape, ...other];
  const squeeze = Math.cos(((all[0]?.lat ?? 0) * Math.PI) / 180);
  const [xs, ys] = [all.map(({ lng }) => lng * squeeze), all.map(({ lat }) => -lat)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const span = Math.max(Math.max(...xs) - left, Math.max(...ys) - top) || 1;
  const scaled = (offset: number) => MARGIN + (offset / span) * (SIDE - 2 * MARGIN);
  const pointsOf = (corners: readonly LatLng[]) =>
    corners
      .map(({ lat, lng }) => `${scaled(lng * squeeze - left)},${scaled(-lat - top)}`)
      .join(' ');
  const Line = closed ? Polygon : Polyline;
  return (
    <Svg width={SIDE} height={SIDE} role="img" aria-label={label}>
      <Line points={pointsOf(other)} fill="none" stroke={palette.edge} strokeDasharray="3 3" />
      <Line points={pointsOf(shape)} fill="none" stroke={palette.brand} strokeWidth={2} />
    </Svg>
  );
}
