import { router } from 'expo-router';

import { GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';

import { useDisplayName } from './useDisplayName';

export function DisplayNameRow() {
  const t = useT();
  return (
    <GroupRow
      icon="user"
      label={t('account.displayName')}
      value={useDisplayName()}
      onPress={() => router.push('/profile/edit')}
    />
  );
}
