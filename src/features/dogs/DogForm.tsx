import { useLocalSearchParams } from 'expo-router';

import { DayField } from '@/components/form/DateFields';
import { Field } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { UNSENT_PHOTO } from '@/db/photos';
import { photoPath } from '@/domain/photos';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Dog, type Values } from '@/domain/rows';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { newId } from '@/services/ids';
import { useDraftShelf } from '@/stores/drafts';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository } from '@/stores/rows';

import { PortraitPicker, type PhotoChoice } from './PortraitPicker';

interface Props {
  title: string;
  dog?: Dog;
  store: (values: Values<'dogs'>, id: string) => Promise<void>;
}

function DogForm({ title, dog, store }: Props) {
  const t = useT();
  const { id: farmId, role } = useFarm();
  const today = useToday();
  const unsentPhotos = useDraftShelf(UNSENT_PHOTO);
  const form = useKeptForm({
    kind: 'dog',
    edits: dog?.id,
    fresh: () => ({
      name: dog?.name ?? '',
      photo: undefined as PhotoChoice,
      breed: dog?.breed ?? '',
      chipId: dog?.chipId ?? '',
      birthDate: dog?.birthDate ?? null,
      active: dog?.active ?? true,
    }),
  });
  const dogId = form.id;

  /** The photo is stored first, so that a dog never names one that is nowhere. */
  async function storeWithPhoto(values: Values<'dogs'>, dataUri: string | null) {
    const replaced = unsentPhotos.read().filter(({ value }) => value.dogId === dogId);
    const photoId = newId();
    if (dataUri) await unsentPhotos.put(photoId, { dogId, dataUri });
    await store({ ...values, photoUrl: dataUri && photoPath(farmId, photoId) }, dogId);
    unsentPhotos.remove(...replaced.map(({ key }) => key)).catch(() => undefined);
  }

  async function save() {
    const { photo } = form.values;
    const values = form.check(SCHEMAS.dogs, { ...dog, ...form.values });
    if (!values) return false;
    if (values.birthDate && values.birthDate > today) {
      form.setErrors({ birthDate: t('dogs.bornInFuture') });
      return false;
    }
    return photo === undefined ? store(values, dogId) : storeWithPhoto(values, photo);
  }

  return (
    <Allowed when={manages(role)} title={title}>
      <FormScreen title={title} form={form} onSave={save}>
        <TextField label={t('common.name')} autoFocus={!dog} {...form.field('name')} />
        <PortraitPicker dog={dog} name={form.values.name} {...form.field('photo')} />
        <TextField label={t('dogs.breed')} optional {...form.field('breed')} />
        <DayField label={t('dogs.birthDate')} optional {...form.field('birthDate')} />
        <TextField
          label={t('dogs.chipId')}
          optional
          autoCorrect={false}
          {...form.field('chipId')}
        />
        {dog && (
          <Field label={t('dogs.status')} hint={t('dogs.inactiveHint')}>
            <Segments
              label={t('dogs.status')}
              options={[
                { value: true, label: t('dogs.active') },
                { value: false, label: t('dogs.inactive') },
              ]}
              {...form.field('active')}
            />
          </Field>
        )}
      </FormScreen>
    </Allowed>
  );
}

export function NewDogScreen() {
  const t = useT();
  const dogs = useRepository('dogs');
  return <DogForm title={t('dogs.add')} store={(values, id) => dogs.create({ ...values, id })} />;
}

export function EditDogScreen() {
  const t = useT();
  const editing = useEditing('dogs', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('dogs.edit')} />;
  return (
    <DogForm title={t('dogs.edit')} dog={editing.row} store={(values) => editing.save(values)} />
  );
}
