import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { useDrafts } from '@/stores/drafts';
import { useFarm } from '@/stores/farm';

import { BAG } from './useBags';

export function BagsToWeigh() {
  const t = useT();
  const count = useDrafts(BAG).length;
  const allowed = canCreate(useFarm().role, 'harvests');
  if (count === 0) return null;
  return (
    <EntryRow
      icon="scale"
      iconColour="warning"
      title={t('harvest.toWeigh', { count })}
      notes={t(allowed ? 'harvest.bagsHint' : 'harvest.bagsLocked')}
      onPress={allowed ? () => router.push('/finds/weigh') : undefined}
    />
  );
}
