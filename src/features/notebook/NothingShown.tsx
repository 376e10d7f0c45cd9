import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { useFarmStatus } from '@/stores/rows';

interface Props {
  underCalendar: boolean;
  /** Given while a filter is on. */
  onClear: (() => void) | undefined;
}

export function NothingShown({ underCalendar, onClear }: Props) {
  const t = useT();
  if (useFarmStatus() === 'loading') return <Loading />;
  if (underCalendar) {
    return (
      <Text tone="muted" className="p-4 text-center">
        {t(onClear ? 'notebook.noMatch' : 'notebook.emptyDay')}
      </Text>
    );
  }
  if (!onClear) return <EmptyState icon="notebook-text" message={t('notebook.empty')} />;
  return (
    <EmptyState icon="search" message={t('notebook.noMatch')}>
      <Button kind="outline" label={t('notebook.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
