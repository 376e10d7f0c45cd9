import { useState } from 'react';

import { Button } from '@/components/Button';
import { focusFaultyClock } from '@/components/form/ClockInput';
import { MomentField } from '@/components/form/DateFields';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { now } from '@/core/clock';
import { useT } from '@/core/i18n';
import { problemText } from '@/core/problemText';
import { byName } from '@/domain/geometry';
import { SPECIES, speciesKeyOf } from '@/domain/species';
import { PlotField } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { atPresent, atTime } from './find';
import { checkFind, isInFuture } from './useFindCheck';
import type { FindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

interface Props {
  form: FindForm;
  isNew: boolean;
  openedAt: number;
  onClose: () => void;
}

export function DetailsSheet({ form, isNew, openedAt, onClose }: Props) {
  const t = useT();
  const words = useFindWords();
  const { timeZone } = useFarm();
  const { find, change } = form;
  const dogs = useRows('dogs')
    .filter(({ id, active }) => active || id === find.dogId)
    .sort(byName);
  // Not derived, or the field would vanish when what is typed into it spells a listed name.
  const [listed, setListed] = useState(speciesKeyOf(find.species) !== undefined);
  const { problems } = checkFind(find);
  return (
    <Sheet
      title={t('harvest.details')}
      onClose={onClose}
      dock={<Button label={t('common.done')} onPress={() => focusFaultyClock() || onClose()} />}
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
          onChange={(species) => {
            if (listed || species) change({ species });
            setListed(species !== '');
          }}
        />
        {!listed && (
          <TextField
            label={t('harvest.speciesName')}
            autoFocus={find.species === ''}
            value={find.species}
            error={find.species ? problemText(t, problems?.species) : undefined}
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
        <PlotField value={form.plotId} onChange={(id) => change({ plot: { id, chosen: true } })} />
        <MomentField
          value={find.occurredAt ?? openedAt}
          timeZone={timeZone}
          onChange={(instant) => form.update((current) => atTime(current, instant))}
        />
        <Notice tone="danger" message={isInFuture(find) && t('harvest.future')} />
        {isNew && find.dated && (
          <>
            <Notice message={t('harvest.backdated')} />
            <Button
              kind="outline"
              icon="clock"
              label={t('harvest.useNow')}
              onPress={() => form.update((current) => atPresent(current, now()))}
            />
          </>
        )}
        <TextField
          label={t('harvest.tree')}
          optional
          value={find.tree}
          error={problemText(t, problems?.tree)}
          onChange={(tree) => change({ tree })}
        />
        <TextField
          label={t('common.notes')}
          optional
          multiline
          value={find.notes}
          error={problemText(t, problems?.notes)}
          onChange={(notes) => change({ notes })}
        />
      </Page>
    </Sheet>
  );
}
