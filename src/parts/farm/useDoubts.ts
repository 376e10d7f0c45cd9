import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { daysBetween, yearOf, type Day } from '@/domain/calendar';
import { useToday } from '@/stores/farm';

const DAYS_AHEAD = 31;
const ENTRY_YEARS = 15;
const PLANTATION_YEARS = 100;

/** Messages for `confirmUnlikely`. A value that an edit leaves as it was `before` raises none. */
export function useDoubts() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  return {
    day(day: Day, before?: Day | null) {
      if (day === before) return undefined;
      const shown = format.day(day);
      if (daysBetween(today, day) > DAYS_AHEAD) return t('input.farAhead', { day: shown });
      const longAgo = yearOf(today) - yearOf(day) > ENTRY_YEARS;
      return longAgo ? t('input.longAgo', { day: shown, years: ENTRY_YEARS }) : undefined;
    },
    plantingYear(year: number | null, before?: number | null) {
      if (year === null || year === before) return undefined;
      // A plot may be drawn in the winter before it is planted.
      if (year > yearOf(today) + 1) return t('input.yearAhead', { year: String(year) });
      const longAgo = yearOf(today) - year > PLANTATION_YEARS;
      return longAgo
        ? t('input.yearLongAgo', { year: String(year), years: PLANTATION_YEARS })
        : undefined;
    },
  };
}
