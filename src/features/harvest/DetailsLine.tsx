import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { useT } from '@/core/i18n';
import { useRow } from '@/stores/rows';

import { DetailsSheet } from './DetailsSheet';
import { FactRow } from './FactRow';
import { timeOf } from './find';
import { TreeSheet } from './TreeSheet';
import type { FindForm } from './useFindForm';
import { listed, useFindWords } from './useFindWords';

/** Enough of a note to recognise it, on one line. */
const GLIMPSE = 18;

const glimpse = (text: string) => {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  return letters.slice(0, GLIMPSE).join('') + (letters.length > GLIMPSE ? '…' : '');
};

interface Props {
  form: FindForm;
  /** Someone else's bag: its time, plot, dog and tree are not the weigher's to change. */
  locked?: boolean;
}

export function DetailsLine({ form, locked = false }: Props) {
  const t = useT();
  const words = useFindWords();
  const { find, run, plotId } = form;
  const { time, species, dogId, tree, notes, count, inNest, isTotal } = find;
  const dog = useRow('dogs', dogId);
  // Without a position line, nothing else names the plot.
  const plot = useRow('plots', isTotal || run.paper ? plotId : null);
  const [open, setOpen] = useState<'details' | 'tree'>();
  const close = () => setOpen(undefined);
  const typed = listed(
    time !== null && !run.paper && words.when(time),
    plot?.name,
    !isTotal && tree && t('trees.named', { tree: glimpse(tree) }),
    count && `× ${count}`,
    inNest && !isTotal && t('finds.inNest'),
    find.photos && t('fields.photos', { count: find.photos.length }),
    glimpse(notes),
  );
  return (
    <View className="flex-row items-center">
      <FactRow
        icon="truffle"
        name={t('harvest.details')}
        fact={words.species(species)}
        dog={dog?.name}
        hint={typed || t('harvest.detailsHint')}
        onPress={() => setOpen('details')}
      />
      {!locked && !isTotal && (
        <View className="border-l border-line">
          <IconButton
            icon="tree-deciduous"
            colour="brand"
            label={t('harvest.tree')}
            onPress={() => setOpen('tree')}
          />
        </View>
      )}
      {open === 'tree' && <TreeSheet form={form} onClose={close} />}
      {open === 'details' && (
        <DetailsSheet
          details={find}
          automatic={{ time: timeOf({ ...find, time: null }, form.at), plotId }}
          mayUseClock={!run.paper && (!find.returned || find.heldAt !== null)}
          locked={locked}
          onClose={close}
          onPhotos={(photos) => form.send({ type: 'edit', details: { photos } })}
          onDone={(details) => {
            form.send({ type: 'edit', details });
            close();
          }}
        />
      )}
    </View>
  );
}
