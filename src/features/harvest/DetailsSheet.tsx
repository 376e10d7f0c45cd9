import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/DateFields';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { SPECIES, speciesKeyOf } from '@/domain/species';
import { PlotField } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { atTime } from './find';
import type { FindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

interface Props {
  form: FindForm;
  openedAt: number;
  onClose: () => void;
}

export function DetailsSheet({ form, openedAt, onClose }: Props) {
  const t = useT();
  const words = useFindWords();
  const { timeZone } = useFarm();
  const { find, change } = form;
  const dogs = useRows('dogs')
    .filter(({ id, active }) => active || id === find.dogId)
    .sort(byName);
  const listed = speciesKeyOf(find.species) !== undefined;
  return (
    <Sheet
      title={t('harvest.details')}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Page>
        <SelectField<string>
          label={t('harvest.species')}
          options={[
            ...Object.values(SPECIES).map((value) => ({
              value,
              label: words.species(value),
              detail: value,
            })),
            { value: '', label: t('harvest.otherSpecies') },
          ]}
          value={listed ? find.species : ''}
          onChange={(species) => change({ species })}
        />
        {!listed && (
          <TextField
            label={t('harvest.speciesName')}
            value={find.species}
            onChange={(species) => change({ species })}
          />
        )}
        <SelectField
          label={t('common.dog')}
          optional
          options={[
            { value: null, label: t('harvest.noDog') },
            ...dogs.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={find.dogId}
          onChange={(dogId) => change({ dogId })}
        />
        <PlotField value={form.plotId} onChange={(id) => change({ plot: { id } })} />
        <MomentField
          value={find.occurredAt ?? openedAt}
          timeZone={timeZone}
          onChange={(instant) => form.update((current) => atTime(current, instant))}
        />
        <TextField
          label={t('harvest.tree')}
          optional
          value={find.tree}
          onChange={(tree) => change({ tree })}
        />
        <TextField
          label={t('common.notes')}
          optional
          multiline
          value={find.notes}
          onChange={(notes) => change({ notes })}
        />
      </Page>
    </Sheet>
  );
}
