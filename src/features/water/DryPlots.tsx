import { router } from 'expo-router';

import { Group, GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import { drySpellText } from '@/core/notebook/waterText';
import { byName } from '@/domain/geometry';
import { driestFirst, hemisphereOf, isSummer } from '@/domain/totals';
import { useToday } from '@/stores/farm';
import { useDays, useRows } from '@/stores/rows';

const ON_HOME = 3;

/** The plots by the days since they last had water, the driest first. */
export function DryPlots({ onHome = false }: { onHome?: boolean }) {
  const t = useT();
  const today = useToday();
  const plots = driestFirst(useDays('activities'), [...useRows('plots')].sort(byName), today);
  // A farm that logs no water has not gone without.
  if (onHome && plots.every(({ last }) => !last)) return null;
  return (
    <Group caption={t(onHome ? 'water.longestDry' : 'water.sinceLast')}>
      {plots.slice(0, onHome ? ON_HOME : undefined).map(({ plot, last }) => (
        <GroupRow
          key={plot.id}
          icon="droplets"
          label={plot.name}
          value={drySpellText(last?.day, today, t)}
          onPress={() => router.push({ pathname: '/water', params: { plot: plot.id } })}
        />
      ))}
    </Group>
  );
}

export function DryPlotsInSummer() {
  const hemisphere = hemisphereOf(useRows('plots'));
  return isSummer(useToday(), hemisphere) ? <DryPlots onHome /> : null;
}
