import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import type { Band } from '@/parts/map';

const COLOURS = ['heat1', 'heat2', 'heat3', 'heat4', 'heat5'] as const;

export function Heat({ bands }: { bands: readonly Band[] }) {
  const palette = usePalette();
  if (bands.length === 0) return null;
  return (
    <G testID="heat" opacity={0.8} fillRule="evenodd">
      {COLOURS.map((colour, band) => (
        <Path key={colour} d={bands[band]?.outline ?? ''} fill={palette[colour]} />
      ))}
    </G>
  );
}

/** Each colour stands over the density at which it starts. */
export function HeatLegend({ bands }: { bands: readonly Band[] }) {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  if (bands.length === 0) return null;
  return (
    <View pointerEvents="none" className="absolute bottom-12 left-2 rounded-chip bg-card px-2 py-1">
      <Text variant="caption">{t('map.heatUnit')}</Text>
      <View className="flex-row">
        {COLOURS.map((colour, band) => (
          <View key={colour} className="min-w-7">
            <View className="h-2" style={{ backgroundColor: palette[colour] }} />
            <Text variant="caption" tone="ink" className="pr-1.5">
              {format.number(bands[band]?.kgPerHectare ?? 0, 4)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
