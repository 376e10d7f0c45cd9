import { useLocalSearchParams } from 'expo-router';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { problemText } from '@/core/problemText';
import type { Editing } from '@/db/repository';
import { distinctCorners, polygonProblem } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Plot } from '@/domain/rows';
import { Absent, Allowed, useDoubts, useKeptForm } from '@/parts/farm';
import { isCamera, Lines, type Camera } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRows } from '@/stores/rows';

import { ShapeForm } from './ShapeForm';
import { useAreaText } from './useAreaText';
import { useAssignFinds } from './useAssignFinds';

const formOf = (plot: Plot | undefined) => ({
  polygon: plot?.polygon ?? [],
  name: plot?.name ?? '',
  treeCount: String(plot?.treeCount ?? ''),
  plantingYear: String(plot?.plantingYear ?? ''),
});

interface Props {
  title: string;
  editing?: Editing<'plots'>;
  start?: Camera | undefined;
}

function PlotForm({ title, editing, start }: Props) {
  const t = useT();
  const areaText = useAreaText();
  const plots = useRepository('plots');
  const offerToAssign = useAssignFinds();
  const plot = editing?.row;
  const doubts = useDoubts();
  const form = useKeptForm({ kind: 'plot', edits: plot?.id, fresh: () => formOf(plot) });
  const { id } = form;
  const others = useRows('plots')
    .filter((other) => other.id !== id)
    .map(({ polygon }) => polygon);
  const { polygon } = form.values;

  async function save() {
    const values = form.check(SCHEMAS.plots, form.values, {
      treeCount: 'count',
      plantingYear: 'count',
    });
    if (!values) return false;
    const doubt = doubts.plantingYear(values.plantingYear, plot?.plantingYear);
    if (!(await confirmUnlikely(doubt))) return false;
    await (editing ? editing.save(values) : plots.create({ ...values, id }));
    return offerToAssign({ ...values, id });
  }

  return (
    <ShapeForm
      title={title}
      form={form}
      onSave={save}
      shape={{
        kind: 'plot',
        points: polygon,
        onChange: (points) => form.change({ polygon: points }),
        measure: areaText,
        problem: problemText(t, polygonProblem(distinctCorners(polygon))),
        around: others.flat(),
        start,
        surroundings: (frame) => <Lines frame={frame} kind="otherPlot" lines={others} />,
      }}
    >
      <TextField label={t('common.name')} {...form.field('name')} />
      <NumberField
        label={t('plots.treeCount')}
        optional
        kind="count"
        {...form.field('treeCount')}
      />
      <NumberField
        label={t('plots.plantingYear')}
        hint={t('plots.yearHint')}
        optional
        kind="count"
        {...form.field('plantingYear')}
      />
    </ShapeForm>
  );
}

export function NewPlotScreen() {
  const title = useT()('plots.draw');
  const view = useLocalSearchParams<Record<keyof Camera, string>>();
  const start = { x: Number(view.x), y: Number(view.y), scale: Number(view.scale) };
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      <PlotForm title={title} start={isCamera(start) ? start : undefined} />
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
