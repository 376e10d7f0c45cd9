import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { problemTexts } from '@/core/problemText';
import type { Editing } from '@/db/repository';
import { contains, lengthM } from '@/domain/geometry';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Plot } from '@/domain/rows';
import { Absent, Allowed, useDeleteWithUndo } from '@/features/farm-parts';
import { newId } from '@/services/ids';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRow } from '@/stores/rows';

import { optionalCount } from './optionalCount';
import { ShapeField } from './ShapeField';

interface Props {
  title: string;
  plot: Plot;
  editing?: Editing<'hoses'>;
}

function HoseForm({ title, plot, editing }: Props) {
  const t = useT();
  const format = useFormat();
  const hoses = useRepository('hoses');
  const deleteHose = useDeleteWithUndo('hoses');
  const hose = editing?.row;
  const [id] = useState(() => hose?.id ?? newId());
  const isDeleted = Boolean(useRow('hoses', id)?.deletedAt);
  const form = useFormValues({
    path: hose?.path ?? [],
    label: hose?.label ?? '',
    dripperSpacingCm: String(hose?.dripperSpacingCm ?? ''),
  });
  const { path } = form.values;

  async function save() {
    const spacing = optionalCount(form.values.dripperSpacingCm, format.decimalMark);
    const { values, problems } = checkForm(SCHEMAS.hoses, {
      ...form.values,
      plotId: plot.id,
      dripperSpacingCm: spacing.value,
    });
    if (!values || spacing.problem) {
      form.setErrors(problemTexts(t, { dripperSpacingCm: spacing.problem, ...problems }));
      return false;
    }
    return editing ? editing.save(values) : hoses.create({ ...values, id });
  }

  async function remove() {
    if (await deleteHose(id, { title: t('plots.deleteTitle', { name: hose?.label ?? '' }) }))
      goBack();
  }

  return (
    <FormScreen
      title={title}
      changed={form.changed && !isDeleted}
      onSave={save}
      actions={
        hose && (
          <IconButton
            icon="trash"
            colour="danger"
            label={t('plots.hoses.delete')}
            onPress={remove}
          />
        )
      }
    >
      <TextField label={t('plots.hoses.label')} {...form.field('label')} />
      <ShapeField
        kind="hose"
        outlines={[plot.polygon]}
        measure={format.metres(lengthM(path))}
        {...form.field('path')}
      />
      {/* Only a warning: a hose's feed often starts beyond the boundary. */}
      <Notice
        tone="warning"
        message={
          path.some((point) => !contains(plot.polygon, point)) &&
          t('plots.hoses.outside', { name: plot.name })
        }
      />
      <TextField
        label={t('plots.hoses.spacing')}
        optional
        unit="cm"
        inputMode="numeric"
        {...form.field('dripperSpacingCm')}
      />
    </FormScreen>
  );
}

export function NewHoseScreen() {
  const title = useT()('plots.hoses.add');
  const plot = useRow('plots', useLocalSearchParams<{ plot: string }>().plot);
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      {plot ? <HoseForm title={title} plot={plot} /> : <Absent title={title} />}
    </Allowed>
  );
}

export function EditHoseScreen() {
  const title = useT()('plots.hoses.edit');
  const editing = useEditing('hoses', useLocalSearchParams<{ id: string }>().id);
  const plot = useRow('plots', editing?.row.plotId);
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      {editing && plot ? (
        <HoseForm title={title} plot={plot} editing={editing} />
      ) : (
        <Absent title={title} />
      )}
    </Allowed>
  );
}
