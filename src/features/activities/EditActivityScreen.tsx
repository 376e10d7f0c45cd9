import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/FormScreen';
import { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { Absent, Allowed } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { inputsOf, readForm, type ActivityFormValues } from './formValues';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';

function EditActivityForm({ type, editing }: { type: TypeInfo; editing: Editing<'activities'> }) {
  const t = useT();
  const format = useFormat();
  const { row } = editing;
  const form = useFormValues<ActivityFormValues>(() => ({
    ...inputsOf(row.values, format.decimalMark),
    occurredAt: row.occurredAt,
    plotIds: row.plotId ? [row.plotId] : [],
    notes: row.notes ?? '',
  }));

  async function save() {
    const { values, errors, valid } = readForm(type, form.values, t, format);
    form.setErrors(errors);
    if (!valid) return false;
    const { plotIds, occurredAt, notes } = form.values;
    return editing.save({ values, occurredAt, notes, plotId: plotIds[0] ?? null });
  }

  return (
    <FormScreen title={type.name} changed={form.changed} onSave={save}>
      <ActivityFields type={type} form={form} isNew={false} />
    </FormScreen>
  );
}

export function EditActivityScreen() {
  const t = useT();
  const farm = useFarm();
  const editing = useEditing('activities', useLocalSearchParams<{ id: string }>().id);
  const type = useActivityTypes().get(editing?.row.typeId ?? '');
  if (!editing || !type) return <Absent title={t('activities.title')} />;
  return (
    <Allowed when={canChange(farm, 'activities', editing.row)} title={type.name}>
      <EditActivityForm type={type} editing={editing} />
    </Allowed>
  );
}
