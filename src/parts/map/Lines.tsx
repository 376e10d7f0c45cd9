import { G, Path } from 'react-native-svg';

import { usePalette } from '@/core/theme';
import { ringsOf, type Land, type LatLng } from '@/domain/geometry';

import { toScreen, type Frame } from './projection';

const STYLES = {
  plot: { colour: 'brand', width: 2 },
  hose: { colour: 'second', width: 1.5 },
  ticked: { colour: 'brand', width: 3 },
  way: { colour: 'danger', width: 2 },
  // What lies around the shape being drawn.
  otherPlot: { colour: 'edge', width: 1.5 },
  otherHose: { colour: 'edge', width: 1 },
} as const;

const TINT = 0.14;
const TICKED_TINT = 0.5;

type Kind = keyof typeof STYLES;
type Line = readonly LatLng[];

function pathOf(frame: Frame, lines: readonly Line[], end = ''): string {
  const step = (place: LatLng) => {
    const { x, y } = toScreen(frame, place);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines
    .map((line) => (line.length > 1 ? `M${line.map(step).join('L')}${end}` : ''))
    .join('');
}

/** With a casing, so that it shows on imagery of any colour. */
function Stroke({ path, kind }: { path: string; kind: Kind }) {
  const palette = usePalette();
  const { colour, width } = STYLES[kind];
  if (!path) return null;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={path} stroke={palette.card} strokeWidth={width + 2} />
      <Path d={path} testID={`${kind}-lines`} stroke={palette[colour]} strokeWidth={width} />
    </G>
  );
}

export function Lines(props: { frame: Frame; kind: Kind; lines: readonly Line[] }) {
  return <Stroke kind={props.kind} path={pathOf(props.frame, props.lines)} />;
}

/** Tinted, but for their holes. */
export function Lands(props: { frame: Frame; kind: Kind; lands: readonly Land[] }) {
  const { frame, kind, lands } = props;
  const fill = usePalette()[STYLES[kind].colour];
  const paths = lands.map((land) => pathOf(frame, ringsOf(land), 'Z')).filter(Boolean);
  return (
    <>
      {/* Apart, since within one path overlapping plots would cancel each other's fill. */}
      {paths.map((path, index) => (
        <Path
          key={index}
          d={path}
          fill={fill}
          fillOpacity={kind === 'ticked' ? TICKED_TINT : TINT}
          fillRule="evenodd"
        />
      ))}
      <Stroke kind={kind} path={paths.join('')} />
    </>
  );
}
