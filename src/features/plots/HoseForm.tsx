import { useLocalSearchParams } from 'expo-router';
import equal from 'fast-deep-equal';

import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { lengthM, strayPoint, withoutRepeats } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Hose, type Plot } from '@/domain/rows';
import { Absent, Allowed, useDeleteWithUndo, useKeptForm } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { Lands, Lines, useFarmOutline } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRow, useRows } from '@/stores/rows';

import { ShapeForm } from './ShapeForm';

const formOf = (hose: Hose | undefined) => ({
  path: hose?.path ?? [],
  label: hose?.label ?? '',
  dripperSpacingCm: String(hose?.dripperSpacingCm ?? ''),
});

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
  const form = useKeptForm({
    kind: 'hose',
    edits: hose?.id,
    about: { plotId: plot.id },
    fresh: () => formOf(hose),
  });
  const { id } = form;
  const farm = useFarmOutline();
  const hasBoundary = plot.polygon.length > 0;
  const { path } = form.values;
  const others = useRows('hoses')
    .filter((other) => other.plotId === plot.id && other.id !== id)
    .map((other) => other.path);

  function pathProblem() {
    if (withoutRepeats(path).length < 2) return { text: t('problems.tooFewPoints') };
    // A hose that a redrawn boundary has left outside can still be renamed.
    if (equal(path, hose?.path) || !hasBoundary) return undefined;
    const at = strayPoint(path, plot.polygon);
    return at && { text: t('plots.hoses.outside', { name: plot.name }), at };
  }

  async function save() {
    const input = { ...form.values, plotId: plot.id };
    const values = form.check(SCHEMAS.hoses, input, { dripperSpacingCm: 'count' });
    if (!values) return false;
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
        around: hasBoundary ? plot.polygon : [...path, ...farm],
        draw: (frame, points) => (
          <>
            <Lands frame={frame} kind="plot" lands={[plot]} />
            <Lines frame={frame} kind="otherHose" lines={others} />
            <Lines frame={frame} kind="hose" lines={[points]} />
          </>
        ),
      }}
      title={title}
      form={form}
      isSaved={Boolean(hose)}
      onSave={save}
      onDelete={
        hose && (() => deleteHose(id, { title: t('common.deleteNamed', { name: hose.label }) }))
      }
    >
      <Notice tone="warning" message={plot.deletedAt !== null && t('plots.isDeleted')} />
      <TextField label={t('plots.hoses.label')} {...form.field('label')} />
      <NumberField
        label={t('plots.hoses.spacing')}
        optional
        unit="cm"
        kind="count"
        {...form.field('dripperSpacingCm')}
      />
      <HistoryLink table="hoses" id={editing?.row.id} />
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
