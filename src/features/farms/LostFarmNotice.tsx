import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { ApiError } from '@/services/api';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** Says why the farm that was open is no longer in the list, and where its unsent entries are. */
export function LostFarmNotice({ farmId }: { farmId: string }) {
  const t = useT();
  const { api, local } = useWorkspace();
  const { lost: name } = useLocalSearchParams<{ lost?: string }>();
  // The server gives the reason in refusing any call about the farm.
  const { error } = useQuery({
    queryKey: ['lostFarm', farmId],
    queryFn: () => api<unknown>('GET', `/farms/${farmId}/members`),
    gcTime: 0,
  });
  const kept = [useLive(local.queue, local.queue.list), useLive(local.drafts, local.drafts.list)];
  const refused = error instanceof ApiError && error.status === 403;
  return (
    <View className="gap-2 rounded-card border border-line bg-card p-3">
      {name ? <Text variant="strong">{name}</Text> : null}
      <Notice tone="danger" message={refused ? failureText(t, error) : t('farms.lost')} />
      {kept.flat().some((entry) => entry.farmId === farmId) && (
        <>
          <Text variant="secondary">{t('farms.unsentKept')}</Text>
          <Button
            kind="outline"
            label={t('farms.seeUnsent')}
            onPress={() => router.push('/sync')}
          />
        </>
      )}
    </View>
  );
}
