import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Harvest } from '@/domain/rows';
import { gramsOf } from '@/domain/totals';
import { useFarm } from '@/stores/farm';
import { useIsUnsent, useRow } from '@/stores/rows';

import { useFindWords } from './useFindWords';

export function FindRow({ find }: { find: Harvest }) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useFarm();
  const plot = useRow('plots', find.plotId);
  const dog = useRow('dogs', find.dogId);
  return (
    <EntryRow
      icon="truffle"
      iconColour={find.grade ?? 'muted'}
      title={format.grams(find.weightG)}
      aside={format.time(find.occurredAt, timeZone)}
      chips={[t(`common.grades.${find.grade ?? 'none'}`), plot?.name, dog?.name, find.tree]}
      notes={find.notes}
      unsent={useIsUnsent(find.id)}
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
  const unsent = useIsUnsent(...finds.map(({ id }) => id));
  return (
    <EntryRow
      icon="truffle"
      title={words.total({ count: finds.length, grams: gramsOf(finds) })}
      aside={when}
      unsent={unsent}
      expanded={expanded}
      onPress={onPress}
    />
  );
}
