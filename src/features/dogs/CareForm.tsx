import { useLocalSearchParams } from 'expo-router';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { DayField } from '@/components/form/DateFields';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { CARE_KINDS, SCHEMAS, type CareEvent, type Values } from '@/domain/rows';
import { Absent, Allowed, useDeleteWithUndo, useDoubts, useKeptForm } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository, useRow } from '@/stores/rows';

interface Props {
  title: string;
  dogId: string;
  event?: CareEvent;
  store: (values: Values<'careEvents'>, id: string) => Promise<void>;
}

function CareForm({ title, dogId, event, store }: Props) {
  const t = useT();
  const { role } = useFarm();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo('careEvents');
  const doubts = useDoubts();
  const form = useKeptForm({
    kind: 'care',
    edits: event?.id,
    about: { dogId },
    fresh: () => ({
      kind: event?.kind ?? 'vaccination',
      date: event?.date ?? today,
      product: event?.product ?? '',
      notes: event?.notes ?? '',
      nextDueDate: event?.nextDueDate ?? null,
    }),
  });

  async function save() {
    const values = form.check(SCHEMAS.careEvents, { ...form.values, dogId });
    if (!values) return false;
    if (values.nextDueDate && values.nextDueDate < values.date) {
      form.setErrors({ nextDueDate: t('dogs.dueBeforeDate') });
      return false;
    }
    return (await confirmUnlikely(doubts.day(values.date, event?.date))) && store(values, form.id);
  }

  return (
    <Allowed when={manages(role)} title={title}>
      <FormScreen
        title={title}
        form={form}
        onSave={save}
        onDelete={event && (() => deleteWithUndo(event.id, { title: t('dogs.deleteCareTitle') }))}
      >
        <Segments
          label={t('common.kind')}
          options={CARE_KINDS.map((value) => ({ value, label: t(`dogs.kinds.${value}`) }))}
          {...form.field('kind')}
        />
        <DayField
          label={t('common.date')}
          value={form.values.date}
          onChange={(date) => date && form.change({ date })}
        />
        <TextField label={t('dogs.product')} optional {...form.field('product')} />
        <DayField label={t('dogs.nextDue')} optional {...form.field('nextDueDate')} />
        <TextField label={t('common.notes')} optional multiline {...form.field('notes')} />
        <HistoryLink table="careEvents" id={event?.id} />
      </FormScreen>
    </Allowed>
  );
}

export function NewCareScreen() {
  const t = useT();
  const dog = useRow('dogs', useLocalSearchParams<{ dogId: string }>().dogId);
  const events = useRepository('careEvents');
  if (!dog || dog.deletedAt !== null) return <Absent title={t('dogs.addCare')} />;
  return (
    <CareForm
      title={t('dogs.addCare')}
      dogId={dog.id}
      store={(values, id) => events.create({ ...values, id })}
    />
  );
}

export function EditCareScreen() {
  const t = useT();
  const editing = useEditing('careEvents', useLocalSearchParams<{ id: string }>().id);
  if (!editing) return <Absent title={t('dogs.editCare')} />;
  return (
    <CareForm
      title={t('dogs.editCare')}
      dogId={editing.row.dogId}
      event={editing.row}
      store={(values) => editing.save(values)}
    />
  );
}
