import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemTexts } from '@/core/problemText';
import type { Editing } from '@/db/repository';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS } from '@/domain/rows';
import { Absent, Allowed } from '@/features/farm-parts';
import { newId } from '@/services/ids';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRows } from '@/stores/rows';

import { optionalCount } from './optionalCount';
import { ShapeField } from './ShapeField';
import { useAreaText } from './useAreaText';
import { useAssignFinds } from './useAssignFinds';

function PlotForm({ title, editing }: { title: string; editing?: Editing<'plots'> }) {
  const t = useT();
  const { decimalMark } = useFormat();
  const areaText = useAreaText();
  const plots = useRepository('plots');
  const offerToAssign = useAssignFinds();
  const plot = editing?.row;
  const [id] = useState(() => plot?.id ?? newId());
  const others = useRows('plots').filter((other) => other.id !== id);
  const form = useFormValues({
    polygon: plot?.polygon ?? [],
    name: plot?.name ?? '',
    treeCount: String(plot?.treeCount ?? ''),
    plantingYear: String(plot?.plantingYear ?? ''),
  });

  async function save() {
    const trees = optionalCount(form.values.treeCount, decimalMark);
    const year = optionalCount(form.values.plantingYear, decimalMark);
    const { values, problems } = checkForm(SCHEMAS.plots, {
      ...form.values,
      treeCount: trees.value,
      plantingYear: year.value,
    });
    if (!values || trees.problem || year.problem) {
      form.setErrors(
        problemTexts(t, { treeCount: trees.problem, plantingYear: year.problem, ...problems }),
      );
      return false;
    }
    await (editing ? editing.save(values) : plots.create({ ...values, id }));
    return offerToAssign({ ...values, id });
  }

  return (
    <FormScreen title={title} changed={form.changed} onSave={save}>
      <TextField label={t('plots.name')} {...form.field('name')} />
      <ShapeField
        kind="plot"
        outlines={others.map(({ polygon }) => polygon)}
        measure={areaText(form.values.polygon)}
        {...form.field('polygon')}
      />
      <TextField
        label={t('plots.treeCount')}
        optional
        inputMode="numeric"
        {...form.field('treeCount')}
      />
      <TextField
        label={t('plots.plantingYear')}
        optional
        inputMode="numeric"
        {...form.field('plantingYear')}
      />
    </FormScreen>
  );
}

export function NewPlotScreen() {
  const title = useT()('plots.draw');
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      <PlotForm title={title} />
    </Allowed>
  );
}

export function EditPlotScreen() {
  const title = useT()('plots.edit');
  const editing = useEditing('plots', useLocalSearchParams<{ id: string }>().id);
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      {editing ? <PlotForm title={title} editing={editing} /> : <Absent title={title} />}
    </Allowed>
  );
}
