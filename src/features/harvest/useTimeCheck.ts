import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { useDoubts } from '@/parts/farm';
import { useFarm } from '@/stores/farm';

const CLOCK_SLACK_MS = 3_600_000;

/** For a time as it is set by hand. One that is left as it was `before` is not questioned. */
export function useTimeCheck() {
  const t = useT();
  const doubts = useDoubts();
  const { timeZone } = useFarm();
  const problemOf = (time: number | null, before: number | null) =>
    time !== before && (time ?? 0) > now() + CLOCK_SLACK_MS ? t('harvest.future') : undefined;
  return {
    problemOf,
    async passes(time: number | null, before: number | null): Promise<boolean> {
      if (time === null) return true;
      if (problemOf(time, before)) return false;
      const earlier = before === null ? null : dayOf(before, timeZone);
      return confirmUnlikely(doubts.day(dayOf(time, timeZone), earlier));
    },
  };
}
