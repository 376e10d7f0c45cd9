import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { useAreaText } from './useAreaText';

/** The way to a plot for those who cannot tap a shape on the map. */
export function PlotListScreen() {
  const t = useT();
  const areaText = useAreaText();
  const mayEdit = manages(useFarm().role);
  const plots = [...useRows('plots')].sort(byName);
  return (
    <Screen
      title={t('plots.title')}
      dock={mayEdit && <Button label={t('plots.draw')} onPress={() => router.push('/plots/new')} />}
    >
      <Page>
        {plots.length === 0 && <EmptyState icon="land-plot" message={t('plots.empty')} />}
        {plots.map(({ id, name, polygon }) => (
          <EntryRow
            key={id}
            icon="land-plot"
            title={name}
            aside={areaText(polygon)}
            onPress={() => router.push({ pathname: '/plots/[id]', params: { id } })}
          />
        ))}
      </Page>
    </Screen>
  );
}
