import { router } from 'expo-router';

import { EntryRow } from '@/components/EntryRow';
import { useT } from '@/core/i18n';
import { useDrafts } from '@/stores/drafts';

import { BAG } from './find';

export function BagsToWeigh() {
  const t = useT();
  const count = useDrafts(BAG).length;
  if (count === 0) return null;
  return (
    <EntryRow
      icon="scale"
      title={t('harvest.toWeigh', { count })}
      onPress={() => router.push('/finds/weigh')}
    />
  );
}
