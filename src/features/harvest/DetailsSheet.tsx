import * as v from 'valibot';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { focusFaultyClock } from '@/components/form/ClockInput';
import { MomentField } from '@/components/form/DateFields';
import { useHeldSave } from '@/components/form/heldSaves';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { DECLARATIONS } from '@/domain/tables';
import { PlotField } from '@/parts/farm';
import { PhotosField } from '@/parts/photos';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { SAME_VISIT_MS, type Details } from './find';
import { SpeciesField } from './SpeciesField';
import { useTimeCheck } from './useTimeCheck';

const { fields } = DECLARATIONS.harvests;
const TYPED = v.object({
  species: fields.species.schema,
  count: fields.count.schema,
  tree: fields.tree.schema,
  notes: fields.notes.schema,
});

interface Props {
  details: Details;
  /** What the clock and the position give, where nothing is set by hand. */
  automatic: { time: number; plotId: string | null };
  mayUseClock: boolean;
  locked?: boolean;
  onDone: (details: Partial<Details>) => void;
  /** Told at once, since the phone may close the app behind its camera. */
  onPhotos?: (photos: string[] | null) => void;
  onClose: () => void;
}

/** Works on a copy, which only Done hands back. */
export function DetailsSheet(props: Props) {
  const { details, automatic, mayUseClock, locked, onDone, onPhotos, onClose } = props;
  const t = useT();
  const { timeZone } = useFarm();
  const timeCheck = useTimeCheck();
  const { species, dogId, count, inNest, tree, notes, time, plot, isTotal } = details;
  const { photos = null } = details;
  const form = useFormValues({ photos, species, dogId, count, inNest, tree, notes, time, plot });
  const { values, change } = form;
  const backdated = values.time !== null && Math.abs(values.time - automatic.time) > SAME_VISIT_MS;
  const dogs = useRows('dogs')
    .filter(({ id, active }) => active || id === values.dogId || backdated)
    .sort(byName);

  async function done() {
    const typed = !focusFaultyClock() && form.check(TYPED, values, { count: 'count' });
    if (!typed || !(await timeCheck.passes(values.time, time))) return;
    onDone({ ...values, count: String(typed.count ?? '') });
  }

  function cancel() {
    if (values.photos !== form.opened.photos) onPhotos?.(form.opened.photos);
    onClose();
  }

  const doneWithPhotos = useHeldSave(done);

  return (
    <Sheet
      title={t('harvest.details')}
      onClose={cancel}
      dock={<Button label={t('common.done')} onPress={doneWithPhotos} />}
    >
      <Page>
        <PhotosField
          value={values.photos}
          onChange={(paths) => {
            change({ photos: paths });
            onPhotos?.(paths);
          }}
        />
        <NumberField kind="count" label={t('finds.count')} optional {...form.field('count')} />
        {!isTotal && (
          <Chip
            role="checkbox"
            icon={values.inNest ? 'check' : 'shovel'}
            label={t('finds.inNest')}
            selected={values.inNest}
            onPress={() => change({ inNest: !values.inNest })}
          />
        )}
        <SpeciesField {...form.field('species')} />
        {locked ? (
          <Notice message={t('bags.locked')} />
        ) : (
          <>
            <SelectField
              label={t('common.dog')}
              optional
              options={[
                { value: null, label: t('harvest.noDog') },
                ...dogs.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              {...form.field('dogId')}
            />
            <PlotField
              value={values.plot ? values.plot.id : backdated ? null : automatic.plotId}
              onChange={(id) => change({ plot: { id } })}
            />
            <MomentField
              value={values.time ?? automatic.time}
              timeZone={timeZone}
              onChange={(instant) => change({ time: instant })}
            />
            <Notice tone="danger" message={timeCheck.problemOf(values.time, time)} />
            {mayUseClock && values.time !== null && (
              <>
                <Notice message={t(backdated ? 'harvest.backdated' : 'finds.timeForOne')} />
                <Button
                  kind="outline"
                  icon="clock"
                  label={t('harvest.useNow')}
                  onPress={() => change({ time: null })}
                />
              </>
            )}
            {!isTotal && <TextField label={t('harvest.tree')} optional {...form.field('tree')} />}
          </>
        )}
        <TextField label={t('common.notes')} optional multiline {...form.field('notes')} />
      </Page>
    </Sheet>
  );
}
