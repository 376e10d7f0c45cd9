import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import type { Plot } from '@/domain/rows';
import { useFarm } from '@/stores/farm';
import { useRows, useRowsById } from '@/stores/rows';

import { useAreaText } from './useAreaText';

/** The way to a plot for those who cannot tap a shape on the map. */
export function PlotListScreen() {
  const t = useT();
  const areaText = useAreaText();
  const mayEdit = manages(useFarm().role);
  const hoses = useRows('hoses');
  const all = [...useRowsById('plots').values()].sort(byName);
  const hosesOf = (plot: Plot) => hoses.filter(({ plotId }) => plotId === plot.id);
  const plots = all.filter(({ deletedAt }) => deletedAt === null);
  // A hose may have been drawn there on a phone that did not know of the deletion.
  const deleted = all.filter((plot) => plot.deletedAt !== null && hosesOf(plot).length > 0);

  const row = (plot: Plot) => (
    <EntryRow
      key={plot.id}
      icon="land-plot"
      title={plot.name}
      aside={plot.polygon.length > 0 ? areaText(plot) : t('plots.noBoundary')}
      chips={plot.deletedAt === null ? [plot.reference] : hosesOf(plot).map(({ label }) => label)}
      onPress={() => router.push({ pathname: '/plots/[id]', params: { id: plot.id } })}
    />
  );
  return (
    <Screen
      title={t('plots.title')}
      dock={mayEdit && <Button label={t('plots.draw')} onPress={() => router.push('/plots/new')} />}
    >
      <Page>
        {plots.length === 0 && <EmptyState icon="land-plot" message={t('plots.empty')} />}
        {mayEdit && (
          <Button
            kind="outline"
            label={t('importing.bringIn')}
            onPress={() => router.push('/import/new?into=plots')}
          />
        )}
        {plots.map(row)}
        {deleted.length > 0 && <Heading>{t('plots.deletedWithHoses')}</Heading>}
        {deleted.map(row)}
      </Page>
    </Screen>
  );
}
