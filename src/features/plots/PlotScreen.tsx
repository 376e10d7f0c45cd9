import { router, useLocalSearchParams } from 'expo-router';

import { Button, IconButton } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { manages } from '@/domain/roles';
import { daysWithin, gramsOf } from '@/domain/totals';
import { Absent, IncompleteNotice, useDeleteWithUndo, useSeason } from '@/parts/farm';
import { Lines, StillMap } from '@/parts/map';
import { useFarm } from '@/stores/farm';
import { useDays, useRow, useRows } from '@/stores/rows';

import { PlotHoses } from './PlotHoses';
import { useAreaText } from './useAreaText';

export function PlotScreen() {
  const t = useT();
  const format = useFormat();
  const areaText = useAreaText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plot = useRow('plots', id);
  const mayEdit = manages(useFarm().role);
  const deletePlot = useDeleteWithUndo('plots');
  const hoses = useRows('hoses').filter(({ plotId }) => plotId === id);
  const days = useDays('harvests');
  const season = useSeason([]);
  if (!plot || plot.deletedAt !== null) return <Absent title={t('common.plot')} />;

  const { name, polygon, treeCount, plantingYear } = plot;
  const finds = daysWithin(days, season.range).flatMap(({ rows }) =>
    rows.filter(({ plotId }) => plotId === id),
  );
  const remove = async () => {
    const question = {
      title: t('common.deleteNamed', { name }),
      message: t('plots.deleteMessage'),
    };
    if (await deletePlot(id, question)) goBack();
  };

  return (
    <Screen
      title={name}
      actions={
        mayEdit && (
          <IconButton
            icon="pencil"
            label={t('plots.edit')}
            onPress={() => router.push({ pathname: '/plots/[id]/edit', params: { id } })}
          />
        )
      }
    >
      <Page>
        <StillMap
          label={t('plots.shapes.plot')}
          fit={polygon}
          draw={(frame) => (
            <>
              <Lines frame={frame} kind="plot" lines={[polygon]} />
              <Lines frame={frame} kind="hose" lines={hoses.map(({ path }) => path)} />
            </>
          )}
        />
        <Group>
          <GroupRow label={t('plots.area')} value={areaText(polygon)} />
          {treeCount !== null && (
            <GroupRow label={t('plots.treeCount')} value={format.number(treeCount)} />
          )}
          {plantingYear !== null && (
            <GroupRow label={t('plots.plantingYear')} value={String(plantingYear)} />
          )}
          <GroupRow
            label={t('plots.harvest', { season: season.label })}
            value={`${t('common.finds', { count: finds.length })} · ${format.kilograms(gramsOf(finds))}`}
          />
          <GroupRow
            icon="notebook-text"
            label={t('plots.entries')}
            onPress={() => router.dismissTo({ pathname: '/log', params: { plot: id } })}
          />
        </Group>
        <IncompleteNotice />
        <PlotHoses plotId={id} hoses={hoses} />
        {mayEdit && (
          <Button kind="danger" icon="trash" label={t('plots.delete')} onPress={remove} />
        )}
      </Page>
    </Screen>
  );
}
