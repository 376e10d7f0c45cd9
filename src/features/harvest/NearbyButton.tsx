import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { useT } from '@/core/i18n';
import { useSeason } from '@/parts/farm';
import { useDays } from '@/stores/rows';

/** Takes no room on a farm in its first season. */
export function NearbyButton() {
  const t = useT();
  const oldest = useDays('harvests').at(-1);
  const { range } = useSeason([]);
  if (!oldest || oldest.day >= range.from) return null;
  return (
    <View className="border-l border-line">
      <IconButton
        icon="map"
        colour="brand"
        label={t('map.nearby.title')}
        onPress={() => router.push('/nearby')}
      />
    </View>
  );
}
