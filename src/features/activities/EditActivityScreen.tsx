import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { fieldLabel } from '@/core/describe';
import { describeValues } from '@/core/describeValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { canChange } from '@/domain/roles';
import type { Activity } from '@/domain/rows';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useEditing, useRow } from '@/stores/rows';

import { ActivityFields } from './ActivityFields';
import { ChangeTypeButton, useTypeOptions } from './ChangeTypeButton';
import { ACTIVITY_DRAFT, inputsOf, type ActivityFormValues } from './formValues';
import { withoutWholeArea } from './severalPlots';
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
  const plot = useRow('plots', row.plotId);
  const form = useKeptForm({
    kind: ACTIVITY_DRAFT.name,
    edits: row.id,
    fresh: (): ActivityFormValues & { typeId: string } => ({
      ...inputsOf(withoutWholeArea(savedType, row.values, row.tree ? undefined : plot), format),
      typeId: row.typeId,
      occurredAt: row.occurredAt,
      plotIds: row.plotId ? [row.plotId] : [],
      shared: false,
      waterInput: waterInputFor(row.values, 'litres'),
      tree: row.tree ?? '',
      notes: row.notes ?? '',
      photos: row.photos,
    }),
  });
  const type = useActivityTypes().get(form.values.typeId) ?? savedType;
  const typeOptions = useTypeOptions();
  const activity = useActivityForm(type, form, row);
  const dropped = describeValues(savedType, row.values, t, format)
    .filter(({ key }) => !type.fields.some((field) => field.key === key))
    .map(({ chip }) => chip)
    .join(', ');

  // A refused entry may name a type or a plot that the server refused too.
  const lacks = (column: string, unchanged: boolean) =>
    unchanged && editing.dangling.includes(column);
  const lacksType = lacks('typeId', type.id === row.typeId);
  const lacksPlot = lacks('plotId', form.values.plotIds[0] === row.plotId);

  async function save() {
    if (lacksType || lacksPlot) return false;
    const [entry] = (await activity.entries()) ?? [];
    if (!entry) return false;
    // A later release may have given this type a field that the form does not show.
    const unshown = Object.entries(type.id === row.typeId ? row.values : {}).filter(
      ([key]) => !type.fields.some((field) => field.key === key),
    );
    return editing.save({ ...entry, values: { ...Object.fromEntries(unshown), ...entry.values } });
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
      {editing.dangling.includes('typeId') && (
        <SelectField
          label={fieldLabel(t, 'typeId')}
          options={typeOptions}
          value={type.id}
          error={lacksType ? t('activities.typeMissing') : undefined}
          onChange={changeType}
        />
      )}
      <Notice tone="warning" message={dropped && t('activities.dropped', { values: dropped })} />
      <ActivityFields
        activity={activity}
        mode="edit"
        plotError={lacksPlot ? t('activities.plotMissing') : undefined}
      />
    </FormScreen>
  );
}

/** Stands in for a type that this device lacks, so that what was typed can still be read. */
const standIn = ({ typeId, values }: Activity, name: string): TypeInfo => ({
  id: typeId,
  name,
  icon: 'shapes',
  fields: Object.keys(values).map((key) => ({ key, label: name, kind: 'text' })),
  offered: false,
  deleted: true,
});

export function EditActivityScreen() {
  const t = useT();
  const farm = useFarm();
  const editing = useEditing('activities', useLocalSearchParams<{ id: string }>().id);
  const known = useActivityTypes().get(editing?.row.typeId ?? '');
  const type = editing?.dangling.includes('typeId')
    ? standIn(editing.row, t('activities.title'))
    : known;
  if (!editing || !type) return <Absent title={t('activities.title')} />;
  return (
    <Allowed when={canChange(farm, 'activities', editing.row)} title={type.name}>
      <EditActivityForm savedType={type} editing={editing} />
    </Allowed>
  );
}
