import { dayOf } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';

import { placeOf, timeOf } from './find';
import type { Stored } from './runState';

/** A find that was stored this long after its time would be taken for a fresh one. */
const NOTICEABLE_MS = 2 * 60_000;

/** What the user would not expect of a find that has just been stored. */
export function odditiesOf({ find, at }: Stored, timeZone: string) {
  const time = timeOf(find, at);
  const position = placeOf(find, { at, here: null });
  const sameDay = dayOf(time, timeZone) === dayOf(at, timeZone);
  const found = {
    otherDay: !sameDay,
    otherTime: sameDay && Math.abs(time - at) > NOTICEABLE_MS,
    noPosition: !position && !find.isTotal,
    weakFix: (position?.accuracyM ?? 0) > LIMITS.warnAccuracyM,
  };
  return (Object.keys(found) as (keyof typeof found)[]).filter((oddity) => found[oddity]);
}
