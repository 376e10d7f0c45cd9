import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { daysBetween, type Day } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { useToday } from '@/stores/farm';

export function DueText({ day, what }: { day: Day; what?: string }) {
  const t = useT();
  const format = useFormat();
  const left = daysBetween(useToday(), day);

  function words() {
    if (left < 0) return t('dogs.overdue', { count: -left });
    if (left === 0) return t('dogs.dueToday');
    return left <= LIMITS.dueSoonDays
      ? t('dogs.dueIn', { count: left })
      : t('dogs.dueOn', { date: format.day(day) });
  }

  return (
    <Text variant="secondary" tone={left < 0 ? 'danger' : 'muted'}>
      {what ? `${what} · ${words()}` : words()}
    </Text>
  );
}
