import { useLocalSearchParams } from 'expo-router';
import equal from 'fast-deep-equal';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { fieldLabel } from '@/core/describe';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Editing } from '@/db/repository';
import { crossingOf } from '@/domain/crossing';
import {
  distinctCorners,
  holesProblem,
  polygonProblem,
  strayPoint,
  type LatLng,
} from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { SCHEMAS, type Values } from '@/domain/rows';
import { Absent, Allowed, useDoubts, useKeptForm } from '@/parts/farm';
import { isCamera, Lands, Lines, useFarmOutline, type Camera } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRows } from '@/stores/rows';

import { namesake } from './moves';
import { ShapeForm } from './ShapeForm';
import { useAreaText } from './useAreaText';
import { useEarlierWork } from './useEarlierWork';
import { useMoveOffers } from './useMoveOffers';

const NUMBERS = {
  treeCount: 'count',
  plantingYear: 'count',
  flowLitresPerHour: 'decimal',
} as const;

interface Props {
  title: string;
  editing?: Editing<'plots'>;
  start?: Camera | undefined;
  drawFirst?: boolean;
}

function PlotForm({ title, editing, start, drawFirst = false }: Props) {
  const t = useT();
  const format = useFormat();
  const areaText = useAreaText();
  const plots = useRepository('plots');
  const moves = useMoveOffers();
  const doubts = useDoubts();
  const farm = useFarmOutline();
  const plot = editing?.row;
  const earlierWork = useEarlierWork();
  const form = useKeptForm({
    kind: 'plot',
    edits: plot?.id,
    fresh: () => ({
      polygon: plot?.polygon ?? [],
      name: plot?.name ?? '',
      treeCount: String(plot?.treeCount ?? ''),
      plantingYear: String(plot?.plantingYear ?? ''),
      reference: plot?.reference ?? '',
      hostSpecies: plot?.hostSpecies ?? '',
      flowLitresPerHour: plot?.flowLitresPerHour ? format.numberInput(plot.flowLitresPerHour) : '',
    }),
  });
  const { id } = form;
  const others = useRows('plots').filter((other) => other.id !== id);
  const hoses = useRows('hoses').filter(({ plotId }) => plotId === id);
  const corners = distinctCorners(form.values.polygon);
  const holes = plot?.holes ?? [];
  const isRedrawn = !equal(corners, plot?.polygon);

  /** With those of the plot's holes that still lie inside it. */
  const landOf = (polygon: readonly LatLng[]) => ({
    polygon,
    holes: holes.filter((hole) => polygon.length > 2 && !holesProblem({ polygon, holes: [hole] })),
  });

  function problem() {
    // A plot that came from a spreadsheet may go without a boundary.
    const code = isRedrawn ? polygonProblem(corners) : null;
    return code ? { text: t(`problems.${code}`), at: crossingOf([corners]) } : undefined;
  }

  function doubtsAbout(values: Values<'plots'>) {
    const { name, plantingYear, holes: kept } = values;
    const twin = namesake(name, others);
    const left = hoses.filter(({ path }) => isRedrawn && strayPoint(path, corners));
    const lost = holes.length - (kept?.length ?? 0);
    return [
      doubts.plantingYear(plantingYear, plot?.plantingYear),
      twin && name !== plot?.name && t('plots.sameName', { name: twin.name }),
      left.length > 0 &&
        t('plots.hoses.left', {
          count: left.length,
          labels: left.map(({ label }) => label).join(', '),
        }),
      lost > 0 && t('plots.holesLost', { count: lost }),
      plot && earlierWork.registerDoubt(plot, values),
    ];
  }

  async function save() {
    const kept = landOf(corners).holes;
    const input = { ...form.values, holes: kept.length > 0 ? kept : null };
    const values = form.check(SCHEMAS.plots, input, NUMBERS);
    if (!values || !(await confirmUnlikely(...doubtsAbout(values)))) return false;
    if (plot && !(await earlierWork.settleFlow(plot, values))) return false;
    await (editing ? editing.save(values) : plots.create({ ...values, id }));
    return isRedrawn ? moves.make(moves.offersFor({ ...values, id }, { before: plot })) : true;
  }

  return (
    <ShapeForm
      title={title}
      form={form}
      isSaved={Boolean(plot)}
      drawFirst={drawFirst}
      onSave={save}
      shape={{
        kind: 'plot',
        points: form.values.polygon,
        onChange: (polygon) => form.change({ polygon }),
        measure: (points) => areaText(landOf(points)),
        problem: problem(),
        around: farm,
        start,
        draw: (frame, points) => (
          <>
            <Lands frame={frame} kind="otherPlot" lands={others} />
            <Lines frame={frame} kind="otherHose" lines={hoses.map(({ path }) => path)} />
            <Lands frame={frame} kind="plot" lands={[landOf(points)]} />
          </>
        ),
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
      <TextField label={fieldLabel(t, 'hostSpecies')} optional {...form.field('hostSpecies')} />
      <TextField
        label={fieldLabel(t, 'reference')}
        hint={t('plots.referenceHint')}
        optional
        autoCorrect={false}
        {...form.field('reference')}
      />
      <NumberField
        label={fieldLabel(t, 'flowLitresPerHour')}
        hint={t('plots.flowHint')}
        optional
        unit="L/h"
        kind="decimal"
        {...form.field('flowLitresPerHour')}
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
  const { id, draw } = useLocalSearchParams<{ id: string; draw?: string }>();
  const editing = useEditing('plots', id);
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      {editing ? (
        <PlotForm title={title} editing={editing} drawFirst={Boolean(draw)} />
      ) : (
        <Absent title={title} />
      )}
    </Allowed>
  );
}
