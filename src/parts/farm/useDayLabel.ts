import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { addDays, yearOf, type Day } from '@/domain/calendar';
import { useToday } from '@/stores/farm';

/** "Today", "Yesterday" or the date: in full for a heading, short within a row. */
export function useDayLabel(): (day: Day, length?: 'long' | 'short') => string {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  return (day, length = 'long') => {
    if (day === today) return t('common.today');
    if (day === addDays(today, -1)) return t('common.yesterday');
    return format.day(day, length === 'short' && yearOf(day) !== yearOf(today) ? 'medium' : length);
  };
}
