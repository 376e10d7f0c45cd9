import { useLocalSearchParams } from 'expo-router';

import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemText, problemTexts } from '@/core/problemText';
import { draftKind } from '@/db/drafts';
import type { Editing } from '@/db/repository';
import { lengthM, strayPoint, withoutRepeats } from '@/domain/geometry';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Hose, type Plot } from '@/domain/rows';
import { Absent, Allowed, useDeleteWithUndo, useKeptForm } from '@/parts/farm';
import { Lines } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRow, useRows } from '@/stores/rows';

import { optionalCount } from './optionalCount';
import { ShapeForm } from './ShapeForm';

const formOf = (hose: Hose | undefined) => ({
  path: hose?.path ?? [],
  label: hose?.label ?? '',
  dripperSpacingCm: String(hose?.dripperSpacingCm ?? ''),
});

const HOSE_DRAFT = draftKind<{ plotId: string; form: ReturnType<typeof formOf> }>('hose');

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
  const draft = useKeptForm({
    kind: HOSE_DRAFT,
    about: hose ? null : { plotId: plot.id },
    resumes: ({ plotId }) => plotId === plot.id,
    fresh: () => formOf(hose),
  });
  const { form } = draft;
  const id = hose?.id ?? draft.id;
  const { path } = form.values;
  const others = useRows('hoses')
    .filter((other) => other.plotId === plot.id && other.id !== id)
    .map((other) => other.path);

  function pathProblem() {
    if (withoutRepeats(path).length < 2) return problemText(t, 'tooFewPoints');
    // A hose that a redrawn boundary has left outside can still be renamed.
    if (path === hose?.path || !strayPoint(path, plot.polygon)) return undefined;
    return t('plots.hoses.outside', { name: plot.name });
  }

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

  return (
    <ShapeForm
      shape={{
        kind: 'hose',
        points: path,
        onChange: (points) => form.change({ path: points }),
        measure: (points) => format.metres(lengthM(points)),
        problem: pathProblem(),
        around: plot.polygon,
        surroundings: (frame) => (
          <>
            <Lines frame={frame} kind="plot" lines={[plot.polygon]} />
            <Lines frame={frame} kind="otherHose" lines={others} />
          </>
        ),
      }}
      title={title}
      draft={draft}
      onSave={save}
      onDelete={
        hose && (() => deleteHose(id, { title: t('common.deleteNamed', { name: hose.label }) }))
      }
    >
      <TextField label={t('plots.hoses.label')} {...form.field('label')} />
      <TextField
        label={t('plots.hoses.spacing')}
        optional
        unit="cm"
        inputMode="numeric"
        {...form.field('dripperSpacingCm')}
      />
    </ShapeForm>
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
