import { useLocalSearchParams } from 'expo-router';

import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemText, problemTexts } from '@/core/problemText';
import { draftKind } from '@/db/drafts';
import type { Editing } from '@/db/repository';
import { distinctCorners, polygonProblem } from '@/domain/geometry';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Plot } from '@/domain/rows';
import { Absent, Allowed, useKeptForm } from '@/parts/farm';
import { isCamera, Lines, type Camera } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRows } from '@/stores/rows';

import { optionalCount } from './optionalCount';
import { ShapeForm } from './ShapeForm';
import { useAreaText } from './useAreaText';
import { useAssignFinds } from './useAssignFinds';

const formOf = (plot: Plot | undefined) => ({
  polygon: plot?.polygon ?? [],
  name: plot?.name ?? '',
  treeCount: String(plot?.treeCount ?? ''),
  plantingYear: String(plot?.plantingYear ?? ''),
});

const PLOT_DRAFT = draftKind<{ form: ReturnType<typeof formOf> }>('plot');

interface Props {
  title: string;
  editing?: Editing<'plots'>;
  start?: Camera | undefined;
}

function PlotForm({ title, editing, start }: Props) {
  const t = useT();
  const { decimalMark } = useFormat();
  const areaText = useAreaText();
  const plots = useRepository('plots');
  const offerToAssign = useAssignFinds();
  const plot = editing?.row;
  const draft = useKeptForm({
    kind: PLOT_DRAFT,
    about: plot ? null : {},
    resumes: () => true,
    fresh: () => formOf(plot),
  });
  const { form } = draft;
  const id = plot?.id ?? draft.id;
  const others = useRows('plots')
    .filter((other) => other.id !== id)
    .map(({ polygon }) => polygon);
  const { polygon } = form.values;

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
    <ShapeForm
      title={title}
      draft={draft}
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
      <TextField
        label={t('plots.treeCount')}
        optional
        inputMode="numeric"
        {...form.field('treeCount')}
      />
      <TextField
        label={t('plots.plantingYear')}
        hint={t('plots.yearHint')}
        optional
        inputMode="numeric"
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
