import { useLocalSearchParams } from 'expo-router';

import { DayField } from '@/components/form/DateFields';
import { Field } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Dog, type Values } from '@/domain/rows';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { PhotosField } from '@/parts/photos';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository } from '@/stores/rows';

interface Props {
  title: string;
  dog?: Dog;
  store: (values: Values<'dogs'>, id: string) => Promise<void>;
}

function DogForm({ title, dog, store }: Props) {
  const t = useT();
  const { role } = useFarm();
  const today = useToday();
  const form = useKeptForm({
    kind: 'dog',
    edits: dog?.id,
    fresh: () => ({
      name: dog?.name ?? '',
      photoUrl: dog?.photoUrl ?? null,
      breed: dog?.breed ?? '',
      chipId: dog?.chipId ?? '',
      birthDate: dog?.birthDate ?? null,
      active: dog?.active ?? true,
    }),
  });
  const { photoUrl } = form.values;

  async function save() {
    const values = form.check(SCHEMAS.dogs, { ...dog, ...form.values });
    if (!values) return false;
    if (values.birthDate && values.birthDate > today) {
      form.setErrors({ birthDate: t('dogs.bornInFuture') });
      return false;
    }
    return store(values, form.id);
  }

  return (
    <Allowed when={manages(role)} title={title}>
      <FormScreen title={title} form={form} onSave={save}>
        <TextField label={t('common.name')} autoFocus={!dog} {...form.field('name')} />
        <PhotosField
          single
          value={photoUrl ? [photoUrl] : null}
          onChange={(paths) => form.change({ photoUrl: paths?.[0] ?? null })}
        />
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
