import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useT } from '@/core/i18n';

import { useBagSeries, useOpenBags } from './useBags';

export function BagsToWeigh() {
  const t = useT();
  const count = useOpenBags().length;
  useBagSeries();
  if (count === 0) return null;
  return (
    <EntryRow
      icon="scale"
      iconColour="warning"
      title={t('harvest.toWeigh', { count })}
      notes={t('bags.notInTotals')}
      onPress={() => router.push('/finds/weigh')}
    />
  );
}
