import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useT } from '@/core/i18n';
import type { Dig } from '@/domain/rows';
import { useIsUnsent, useRow } from '@/stores/rows';

import { useFindWords } from './useFindWords';

interface Props {
  dig: Dig;
  /** Given while bags are being chosen. */
  ticked?: boolean | undefined;
  /** Shown instead of the time, where no day heading stands above the row. */
  when?: string;
  /** In place of opening the dig's page. */
  onPress?: (() => void) | undefined;
}

/** A bag, or a truffle that was rotten or unripe. */
export function DigRow({ dig, ticked, when, onPress }: Props) {
  const t = useT();
  const words = useFindWords();
  const plot = useRow('plots', dig.plotId);
  const dog = useRow('dogs', dig.dogId);
  return (
    <EntryRow
      icon={ticked ? 'check' : dig.condition ? 'x' : 'tag'}
      iconColour={dig.condition || ticked === false ? 'muted' : 'brand'}
      title={words.dig(dig)}
      aside={when ?? words.time(dig.occurredAt)}
      chips={[
        ticked ? t('bags.chosen') : null,
        plot?.name,
        dog?.name,
        dig.tree,
        dig.count ? `× ${dig.count}` : null,
      ]}
      notes={dig.notes}
      unsent={useIsUnsent([dig])}
      edited={dig.editedAt !== null}
      onPress={onPress ?? (() => router.push({ pathname: '/digs/[id]', params: { id: dig.id } }))}
    />
  );
}
