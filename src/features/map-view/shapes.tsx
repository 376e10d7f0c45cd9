import { Path } from 'react-native-svg';

import { usePalette, type Colour } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';

import { isInside, toScreen, type Frame, type Point } from './projection';

const PIN_RADIUS = 7;

export const circlePath = ({ x, y }: Point, r: number) =>
  `M${(x - r).toFixed(1)} ${y.toFixed(1)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

function linePath(frame: Frame, places: readonly LatLng[]) {
  const points = places.map((place) => toScreen(frame, place));
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

interface LinesProps {
  frame: Frame;
  lines: readonly (readonly LatLng[])[];
  kind: 'plot' | 'hose';
}

/** Each line has a casing, so that it shows on imagery of any colour. */
export function Lines({ frame, lines, kind }: LinesProps) {
  const palette = usePalette();
  const isPlot = kind === 'plot';
  const d = lines
    .filter((line) => line.length > 1)
    .map((line) => linePath(frame, line) + (isPlot ? 'Z' : ''))
    .join('');
  if (!d) return null;
  return (
    <>
      <Path d={d} fill="none" stroke={palette.card} strokeWidth={4.5} strokeLinejoin="round" />
      <Path
        d={d}
        testID={`${kind}-lines`}
        fill={isPlot ? palette.brand : 'none'}
        fillOpacity={0.14}
        stroke={isPlot ? palette.brand : palette.second}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}

interface PinsProps {
  frame: Frame;
  places: readonly LatLng[];
  colour: Colour;
}

/** One path however many there are, since a season has thousands. */
export function Pins({ frame, places, colour }: PinsProps) {
  const palette = usePalette();
  const d = places
    .map((place) => toScreen(frame, place))
    .filter((point) => isInside(frame, point))
    .map((point) => circlePath(point, PIN_RADIUS))
    .join('');
  if (!d) return null;
  return (
    <Path
      d={d}
      testID={`${colour}-pins`}
      fill={palette[colour]}
      stroke={palette.card}
      strokeWidth={2}
    />
  );
}
