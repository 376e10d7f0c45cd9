import { Circle, Path } from 'react-native-svg';

import { usePalette, type Colour } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';
import { GRADES, type Grade } from '@/domain/rows';

import { FULL_RADIUS, pinPath, placePins } from './pinShapes';
import { toScreen, type Frame } from './projection';

const CASING = 1.3;

interface PinsProps {
  frame: Frame;
  finds: readonly (LatLng & { grade: Grade | null })[];
}

/** Two paths a grade, a casing and a fill, since a season has thousands of finds. */
export function Pins({ frame, finds }: PinsProps) {
  const palette = usePalette();
  const { radius, pins } = placePins(frame, finds);
  const grades = GRADES.map((grade) => ({
    grade,
    centres: pins.filter(({ find }) => find.grade === grade),
  })).filter(({ centres }) => centres.length > 0);
  return (
    <>
      {grades.map(({ grade, centres }) => (
        <Path key={grade} d={pinPath(grade, centres, radius * CASING)} fill={palette.card} />
      ))}
      {grades.map(({ grade, centres }) => (
        <Path
          key={grade}
          testID={`${grade}-pins`}
          d={pinPath(grade, centres, radius)}
          fill={palette[grade]}
        />
      ))}
    </>
  );
}

export function Pin({ frame, place, colour }: { frame: Frame; place: LatLng; colour: Colour }) {
  const palette = usePalette();
  const { x, y } = toScreen(frame, place);
  return (
    <Circle
      cx={x}
      cy={y}
      r={FULL_RADIUS + 1}
      fill={palette[colour]}
      stroke={palette.card}
      strokeWidth={2}
    />
  );
}
