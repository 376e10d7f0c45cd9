import { useLocalSearchParams } from 'expo-router';

import { DayField } from '@/components/form/DateFields';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Dog, type Values } from '@/domain/rows';
import { Absent, Allowed } from '@/features/farm-parts';
import { newId } from '@/services/ids';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository } from '@/stores/rows';

interface Props {
  title: string;
  dog?: Dog;
  store: (values: Values<'dogs'>) => Promise<void>;
}

function DogForm({ title, dog, store }: Props) {
  const t = useT();
  const { role } = useFarm();
  const form = useFormValues({
    name: dog?.name ?? '',
    breed: dog?.breed ?? '',
    chipId: dog?.chipId ?? '',
    birthDate: dog?.birthDate ?? null,
    active: dog?.active ?? true,
  });

  async function save() {
    const { values, problems } = checkForm(SCHEMAS.dogs, { ...dog, ...form.values });
    if (!problems) return store(values);
    form.setErrors(problemTexts(t, problems));
    return false;
  }

  return (
    <Allowed when={manages(role)} title={title}>
      <FormScreen title={title} changed={form.changed} onSave={save}>
        <TextField label={t('dogs.name')} autoFocus={!dog} {...form.field('name')} />
        <TextField label={t('dogs.breed')} optional {...form.field('breed')} />
        <DayField label={t('dogs.birthDate')} optional {...form.field('birthDate')} />
        <TextField
          label={t('dogs.chipId')}
          optional
          autoCorrect={false}
          {...form.field('chipId')}
        />
        {dog && (
          <Segments
            label={t('dogs.status')}
            options={[
              { value: true, label: t('dogs.active') },
              { value: false, label: t('dogs.inactive') },
            ]}
            {...form.field('active')}
          />
        )}
      </FormScreen>
    </Allowed>
  );
}

export function NewDogScreen() {
  const t = useT();
  const dogs = useRepository('dogs');
  return (
    <DogForm title={t('dogs.add')} store={(values) => dogs.create({ ...values, id: newId() })} />
  );
}

export function EditDogScreen() {
  const t = useT();
  const editing = useEditing('dogs', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('dogs.edit')} />;
  return (
    <DogForm title={t('dogs.edit')} dog={editing.row} store={(values) => editing.save(values)} />
  );
}
