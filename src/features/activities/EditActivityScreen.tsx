import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { describeValues } from '@/core/describeValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { ChangeTypeButton } from './ChangeTypeButton';
import { ACTIVITY_DRAFT, inputsOf, type ActivityFormValues } from './formValues';
import { useActivityForm } from './useActivityForm';
import { useActivityTypes, type TypeInfo } from './useActivityTypes';
import { waterInputFor } from './water';

interface Props {
  savedType: TypeInfo;
  editing: Editing<'activities'>;
}

function EditActivityForm({ savedType, editing }: Props) {
  const t = useT();
  const format = useFormat();
  const { row } = editing;
  const form = useKeptForm({
    kind: ACTIVITY_DRAFT.name,
    edits: row.id,
    fresh: (): ActivityFormValues & { typeId: string } => ({
      ...inputsOf(row.values, format),
      typeId: row.typeId,
      occurredAt: row.occurredAt,
      plotIds: row.plotId ? [row.plotId] : [],
      shared: false,
      waterInput: waterInputFor(row.values, 'litres'),
      tree: row.tree ?? '',
      notes: row.notes ?? '',
    }),
  });
  const type = useActivityTypes().get(form.values.typeId) ?? savedType;
  const activity = useActivityForm(type, form, row);
  const dropped = describeValues(savedType, row.values, t, format)
    .filter(({ key }) => !type.fields.some((field) => field.key === key))
    .map(({ chip }) => chip)
    .join(', ');

  async function save() {
    const [entry] = (await activity.entries()) ?? [];
    return entry ? editing.save(entry) : false;
  }

  function changeType(typeId: string) {
    form.setErrors({});
    form.change({ typeId });
  }

  return (
    <FormScreen
      title={type.name}
      form={form}
      onSave={save}
      actions={<ChangeTypeButton typeId={type.id} onChange={changeType} />}
    >
      <Notice tone="warning" message={dropped && t('activities.dropped', { values: dropped })} />
      <ActivityFields activity={activity} mode="edit" />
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
      <EditActivityForm savedType={type} editing={editing} />
    </Allowed>
  );
}
