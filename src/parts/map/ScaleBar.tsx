import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';

import { metresPerPixel, type Camera } from './projection';

const MAX_WIDTH = 96;

export function ScaleBar({ camera }: { camera: Camera }) {
  const format = useFormat();
  const perPixel = metresPerPixel(camera);
  const most = perPixel * MAX_WIDTH;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return (
    <View pointerEvents="none" className="absolute bottom-2 left-2 rounded-chip bg-card px-2 py-1">
      <Text variant="caption" tone="ink">
        {metres < 1000 ? `${format.number(metres)} m` : `${format.number(metres / 1000)} km`}
      </Text>
      <View className="h-1 border-x border-b border-ink" style={{ width: metres / perPixel }} />
    </View>
  );
}
