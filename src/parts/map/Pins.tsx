import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { usePalette, type Colour } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';

import { radiusOf, type Cluster } from './clusters';
import { circlePath, colourOf, PIN_RADIUS, pinPath } from './pinShapes';
import { toScreen, type Frame, type Point } from './projection';
import { MARKS, type Mark } from './spots';

const CASING = 1.3;
const BADGE_RADIUS = 4.5;

interface MarksProps {
  pins: readonly (Point & { rank: number })[];
  radius?: number;
  name?: string;
}

/** Two paths for each mark, a casing and a fill, however many pins there are. */
export function Marks({ pins, radius = PIN_RADIUS, name = 'pins' }: MarksProps) {
  const palette = usePalette();
  return MARKS.map((mark, rank) => {
    const centres = pins.filter((pin) => pin.rank === rank);
    if (centres.length === 0) return null;
    return (
      <G key={mark}>
        <Path d={pinPath(mark, centres, radius * CASING)} fill={palette.card} />
        <Path
          testID={`${mark}-${name}`}
          d={pinPath(mark, centres, radius)}
          fill={palette[colourOf(mark)]}
        />
      </G>
    );
  });
}

function shoulderOf(cluster: Cluster) {
  const offset = radiusOf(cluster) * 0.8;
  return { x: cluster.x + offset, y: cluster.y - offset, rank: cluster.rank };
}

/** A count wears the mark of its best find on its shoulder. */
export function Pins({ clusters }: { clusters: readonly Cluster[] }) {
  const palette = usePalette();
  const counts = clusters.filter(({ count }) => count > 1);
  return (
    <>
      {counts.length > 0 && (
        <G testID="counts" fontSize={11} fontFamily="Inter_600SemiBold" textAnchor="middle">
          <Path
            d={counts.map((cluster) => circlePath(cluster, radiusOf(cluster))).join('')}
            fill={palette.card}
            stroke={palette.edge}
          />
          {counts.map(({ x, y, count }, index) => (
            <Text key={index} x={x} y={y + 4} fill={palette.ink}>
              {count}
            </Text>
          ))}
        </G>
      )}
      <Marks pins={counts.map(shoulderOf)} radius={BADGE_RADIUS} name="counts" />
      <Marks pins={clusters.filter(({ count }) => count === 1)} />
    </>
  );
}

/** For a legend or a row. */
export function MarkIcon({ mark, size }: { mark: Mark; size: number }) {
  const middle = [{ x: size / 2, y: size / 2 }];
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path d={pinPath(mark, middle, size * 0.39)} fill={usePalette()[colourOf(mark)]} />
    </Svg>
  );
}

interface SpotProps {
  frame: Frame;
  place: LatLng;
  colour: Colour;
}

export function Pin({ frame, place, colour }: SpotProps) {
  const palette = usePalette();
  const { x, y } = toScreen(frame, place);
  const look = { fill: palette[colour], stroke: palette.card, strokeWidth: 2 };
  return <Circle testID="pin" cx={x} cy={y} r={PIN_RADIUS + 1} {...look} />;
}

/** Draws the eye to a place, and is wide enough to show round a pin or a corner. */
export function Halo({ frame, place, colour }: SpotProps) {
  const palette = usePalette();
  const { x, y } = toScreen(frame, place);
  const ring = { cx: x, cy: y, r: 20, fill: 'none' };
  return (
    <>
      <Circle {...ring} stroke={palette.card} strokeWidth={6} />
      <Circle {...ring} testID="halo" stroke={palette[colour]} strokeWidth={3} />
    </>
  );
}
