import { useState } from 'react';
import { View } from 'react-native';

import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import { useRow } from '@/stores/rows';

import { DetailsSheet } from './DetailsSheet';
import { FactRow } from './FactRow';
import type { FindForm } from './useFindForm';
import { listed, useFindWords } from './useFindWords';

/** Enough of a note to recognise it, on one line. */
const GLIMPSE = 18;

const glimpse = (text: string) => {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  return letters.slice(0, GLIMPSE).join('') + (letters.length > GLIMPSE ? '…' : '');
};

export function DetailsLine({ form, isNew }: { form: FindForm; isNew: boolean }) {
  const t = useT();
  const words = useFindWords();
  const { dated, occurredAt, species, dogId, tree, notes } = form.find;
  const dog = useRow('dogs', dogId);
  const [openedAt, setOpenedAt] = useState<number>();
  const typed = listed(
    dated && occurredAt !== null && words.when(occurredAt),
    glimpse(tree),
    glimpse(notes),
  );
  return (
    <View className="flex-row border-t border-line">
      <FactRow
        icon="truffle"
        name={t('harvest.details')}
        fact={words.species(species)}
        dog={dog?.name}
        hint={typed || t('harvest.detailsHint')}
        onPress={() => setOpenedAt(now())}
      />
      {openedAt !== undefined && (
        <DetailsSheet
          form={form}
          isNew={isNew}
          openedAt={openedAt}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </View>
  );
}
