import { router, useLocalSearchParams } from 'expo-router';

import { BelowTheFold } from '@/components/BelowTheFold';
import { Button, IconButton } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { toastFailure } from '@/components/Toast';
import { describeRow } from '@/core/describe';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { manages } from '@/domain/roles';
import type { Plot } from '@/domain/rows';
import { Absent, useDeleteWithUndo } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { Lands, Lines, StillMap } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useRow, useRows } from '@/stores/rows';
import { useWording } from '@/stores/useWording';

import { PlotHarvest } from './PlotHarvest';
import { PlotHoses } from './PlotHoses';
import { useAreaText } from './useAreaText';
import { useMoveOffers } from './useMoveOffers';
import { useRestorePlot } from './useRestorePlot';

/** For an offer that was put off, and for entries that have arrived since. */
function FiledElsewhere({ plot }: { plot: Plot }) {
  const t = useT();
  const moves = useMoveOffers();
  const offers = moves.offersFor(plot);
  if (offers.length === 0) return null;
  return (
    <Button
      kind="outline"
      label={t('plots.filedElsewhere')}
      onPress={() => moves.make(offers).catch(toastFailure)}
    />
  );
}

/** A deleted plot keeps its page, so that its hoses stay within reach. */
export function PlotScreen() {
  const wording = useWording();
  const { t } = wording;
  const areaText = useAreaText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plot = useRow('plots', id);
  const isManager = manages(useFarm().role);
  const restore = useRestorePlot();
  const deletePlot = useDeleteWithUndo('plots');
  const moves = useMoveOffers();
  const others = useRows('plots').filter((other) => other.id !== id);
  const hoses = useRows('hoses').filter(({ plotId }) => plotId === id);
  if (!plot) return <Absent title={t('common.plot')} />;

  const { name, polygon } = plot;
  const isDeleted = plot.deletedAt !== null;
  const mayEdit = isManager && !isDeleted;
  const facts = [
    ...(polygon.length > 0 ? [{ key: 'area', label: t('plots.area'), text: areaText(plot) }] : []),
    ...describeRow(wording, 'plots', { ...plot }).filter(
      ({ key }) => key !== 'name' && key !== 'polygon',
    ),
  ];
  const edit = (params: { draw?: string }) =>
    router.push({ pathname: '/plots/[id]/edit', params: { id, ...params } });

  async function remove() {
    const labels = hoses.map(({ label }) => label).join(', ');
    const withIt = labels && t('plots.hoses.goWithIt', { count: hoses.length, labels });
    const message = `${withIt} ${t('plots.deleteMessage')}`.trim();
    if (!(await deletePlot(id, { title: t('common.deleteNamed', { name }), message }))) return;
    await moves
      .make(others.flatMap((other) => moves.offersFor(other, { deleted: id })))
      .catch(toastFailure);
    goBack();
  }

  return (
    <Screen
      title={name}
      actions={
        mayEdit && <IconButton icon="pencil" label={t('plots.edit')} onPress={() => edit({})} />
      }
      dock={
        isManager &&
        isDeleted && (
          <Button
            icon="rotate-ccw"
            label={t('plots.restore')}
            onPress={() => restore(plot).catch(toastFailure)}
          />
        )
      }
    >
      <Page>
        <Notice tone="warning" message={isDeleted && t('plots.isDeleted')} />
        <Notice message={polygon.length === 0 && t('plots.noBoundary')} />
        {polygon.length === 0 && mayEdit && (
          <Button
            kind="outline"
            icon="pencil"
            label={t('plots.drawBoundary')}
            onPress={() => edit({ draw: 'first' })}
          />
        )}
        {polygon.length > 0 && (
          <StillMap
            label={t('plots.shapes.plot')}
            fit={polygon}
            draw={(frame) => (
              <>
                <Lands frame={frame} kind="plot" lands={[plot]} />
                <Lines frame={frame} kind="hose" lines={hoses.map(({ path }) => path)} />
              </>
            )}
          />
        )}
        {facts.length > 0 && (
          <Group>
            {facts.map(({ key, label, text }) => (
              <GroupRow key={key} label={label} value={text} />
            ))}
          </Group>
        )}
        <PlotHarvest plot={plot} />
        <PlotHoses plotId={id} hoses={hoses} mayAdd={mayEdit} />
        <BelowTheFold>{mayEdit && <FiledElsewhere plot={plot} />}</BelowTheFold>
        {mayEdit && (
          <Button kind="danger" icon="trash" label={t('plots.delete')} onPress={remove} />
        )}
        <HistoryLink table="plots" id={id} />
      </Page>
    </Screen>
  );
}
