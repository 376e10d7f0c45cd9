import { G, Path } from 'react-native-svg';

import { usePalette } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';

import { toScreen, type Frame } from './projection';

const STYLES = {
  plot: { colour: 'brand', width: 2, closed: true, tint: 0.14 },
  hose: { colour: 'second', width: 1.5, closed: false, tint: 0 },
  // What lies around the shape being drawn.
  otherPlot: { colour: 'edge', width: 1.5, closed: true, tint: 0.14 },
  otherHose: { colour: 'edge', width: 1, closed: false, tint: 0 },
} as const;

interface Props {
  frame: Frame;
  lines: readonly (readonly LatLng[])[];
  kind: keyof typeof STYLES;
}

/** Each line has a casing, so that it shows on imagery of any colour. */
export function Lines({ frame, lines, kind }: Props) {
  const palette = usePalette();
  const { colour, width, closed, tint } = STYLES[kind];
  const paths = lines
    .filter((line) => line.length > 1)
    .map((line) => {
      const points = line.map((place) => toScreen(frame, place));
      const steps = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
      return `M${steps.join('L')}${closed ? 'Z' : ''}`;
    });
  if (paths.length === 0) return null;
  const d = paths.join('');
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      {/* Apart, since within one path overlapping plots can cancel each other's fill. */}
      {tint > 0 &&
        paths.map((path, index) => (
          <Path key={index} d={path} fill={palette[colour]} fillOpacity={tint} />
        ))}
      <Path d={d} stroke={palette.card} strokeWidth={width + 2} />
      <Path d={d} testID={`${kind}-lines`} stroke={palette[colour]} strokeWidth={width} />
    </G>
  );
}
