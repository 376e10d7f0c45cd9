import { useLocalSearchParams } from 'expo-router';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { ask } from '@/components/Dialog';
import { DayField } from '@/components/form/DateFields';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { CARE_KINDS, SCHEMAS, type CareEvent, type Values } from '@/domain/rows';
import { Absent, Allowed, useDeleteWithUndo, useDoubts, useKeptForm } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository, useRow, useRows } from '@/stores/rows';

import { dueAgain, dueItems } from './care';

interface Props {
  title: string;
  dogId: string;
  event?: CareEvent;
  /** The reminder whose Done opened the form. */
  settles?: string | undefined;
  store: (values: Values<'careEvents'>, id: string) => Promise<void>;
}

function CareForm({ title, dogId, event, settles, store }: Props) {
  const t = useT();
  const { role } = useFarm();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo('careEvents');
  const doubts = useDoubts();
  const format = useFormat();
  const open = dueItems(useRows('careEvents'), today).filter((due) => due.dogId === dogId);
  const done = open.find(({ id }) => id === settles);
  const form = useKeptForm({
    kind: 'care',
    edits: event?.id,
    about: { dogId, settles },
    fresh: () => ({
      kind: (event ?? done)?.kind ?? 'vaccination',
      date: event?.date ?? today,
      product: (event ?? done)?.product ?? '',
      notes: (event ?? done)?.notes ?? '',
      nextDueDate: done ? dueAgain(done, today) : (event?.nextDueDate ?? null),
    }),
  });

  /** Resolves to undefined when the user backs out of the question. */
  async function settledBy({ kind, date }: Values<'careEvents'>) {
    if (event) return event.settlesId;
    if (done?.kind === kind) return done.id;
    const ofKind = open.filter((due) => due.kind === kind && due.date <= date);
    if (ofKind.length === 0) return null;
    return ask<string | null>({
      title: t('dogs.settlesTitle'),
      answers: [
        ...ofKind.map(({ id, product, nextDueDate }) => ({
          value: id,
          label: `${product ?? t(`dogs.kinds.${kind}`)} · ${t('dogs.dueOn', { date: format.day(nextDueDate) })}`,
        })),
        { value: null, label: t('dogs.settlesNone') },
      ],
    });
  }

  async function save() {
    const values = form.check(SCHEMAS.careEvents, { ...form.values, dogId });
    if (!values) return false;
    if (values.nextDueDate && values.nextDueDate < values.date) {
      form.setErrors({ nextDueDate: t('dogs.dueBeforeDate') });
      return false;
    }
    if (!(await confirmUnlikely(doubts.day(values.date, event?.date)))) return false;
    const settlesId = await settledBy(values);
    if (settlesId === undefined) return false;
    // A new due date is a new reminder.
    const dismissed = event?.nextDueDate === values.nextDueDate ? event.dismissed : false;
    return store({ ...values, settlesId, dismissed }, form.id);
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
        <Notice message={form.values.date > today && t('dogs.datedAhead')} />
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
  const { dogId, settles } = useLocalSearchParams<{ dogId: string; settles?: string }>();
  const dog = useRow('dogs', dogId);
  const events = useRepository('careEvents');
  if (!dog || dog.deletedAt !== null) return <Absent title={t('dogs.addCare')} />;
  return (
    <CareForm
      title={t('dogs.addCare')}
      dogId={dog.id}
      settles={settles}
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
