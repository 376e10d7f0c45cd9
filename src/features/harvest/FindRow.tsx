import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useT } from '@/core/i18n';
import type { Harvest } from '@/domain/rows';
import { totalOf } from '@/domain/totals';
import { useIsUnsent, useRow } from '@/stores/rows';

import { listed, useFindWords } from './useFindWords';

export function FindRow({ find, when }: { find: Harvest; when?: string }) {
  const t = useT();
  const words = useFindWords();
  const plot = useRow('plots', find.plotId);
  const dog = useRow('dogs', find.dogId);
  return (
    <EntryRow
      icon="truffle"
      iconColour={find.grade ?? 'muted'}
      title={listed(
        words.weight(find.weightG, find.isTotal),
        find.count !== null && `× ${find.count}`,
        find.isShared && t('bags.shared'),
      )}
      aside={when ?? words.time(find.occurredAt)}
      chips={[
        find.isSeasonTotal ? t('fields.labels.isSeasonTotal') : null,
        t(`common.grades.${find.grade ?? 'none'}`),
        plot?.name,
        dog?.name,
        find.tree,
      ]}
      notes={find.notes}
      unsent={useIsUnsent([find])}
      edited={find.editedAt !== null}
      onPress={() => router.push({ pathname: '/finds/[id]', params: { id: find.id } })}
    />
  );
}

interface SummaryProps {
  finds: readonly Harvest[];
  onPress: () => void;
  when?: string;
  expanded?: boolean;
}

/** A day's finds folded into one row. */
export function FindsSummaryRow({ finds, onPress, when, expanded }: SummaryProps) {
  const words = useFindWords();
  const unsent = useIsUnsent(finds);
  return (
    <EntryRow
      icon="truffle"
      title={words.total(totalOf(finds))}
      aside={when}
      unsent={unsent}
      edited={finds.some(({ editedAt }) => editedAt !== null)}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
