import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/FormScreen';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { ACTIVITY_DRAFT, inputsOf, type ActivityFormValues } from './formValues';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';
import { useCheckedForm } from './useCheckedForm';

function EditActivityForm({ type, editing }: { type: TypeInfo; editing: Editing<'activities'> }) {
  const format = useFormat();
  const { row } = editing;
  const form = useKeptForm({
    kind: ACTIVITY_DRAFT.name,
    edits: row.id,
    fresh: (): ActivityFormValues => ({
      ...inputsOf(row.values, format.decimalMark),
      occurredAt: row.occurredAt,
      plotIds: row.plotId ? [row.plotId] : [],
      notes: row.notes ?? '',
    }),
  });
  const { check, fault } = useCheckedForm(type, form);

  async function save() {
    const values = check();
    if (!values) return false;
    const { plotIds, occurredAt, notes } = form.values;
    return editing.save({ values, occurredAt, notes, plotId: plotIds[0] ?? null });
  }

  return (
    <FormScreen title={type.name} form={form} onSave={save}>
      <ActivityFields type={type} form={form} fault={fault} isNew={false} />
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
