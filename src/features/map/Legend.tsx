import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import { GRADES } from '@/domain/rows';
import { pinPath } from '@/parts/map';

import { BAND_OPACITY, BANDS } from './Heat';

const KEY = 14;
const MIDDLE = [{ x: KEY / 2, y: KEY / 2 }];

export function Legend({ count, heat }: { count: number; heat: boolean }) {
  const t = useT();
  const palette = usePalette();
  const rampWidth = BANDS.length * KEY;
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {GRADES.map((grade) => (
          <View key={grade} className="flex-row items-center gap-1">
            <Svg aria-hidden width={KEY} height={KEY}>
              <Path d={pinPath(grade, MIDDLE, 5.5)} fill={palette[grade]} />
            </Svg>
            <Text variant="caption" tone="ink">
              {t(`common.grades.${grade}`)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Text variant="caption">{t('map.pins', { count })}</Text>
        {heat && (
          <View className="flex-row items-center gap-1">
            <Text variant="caption">{t('map.sparse')}</Text>
            <Svg aria-hidden width={rampWidth} height={8}>
              {BANDS.map((share, index) => (
                <Rect
                  key={share}
                  x={index * KEY}
                  width={rampWidth}
                  height={8}
                  fill={palette.danger}
                  fillOpacity={BAND_OPACITY}
                />
              ))}
            </Svg>
            <Text variant="caption">{t('map.dense')}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
