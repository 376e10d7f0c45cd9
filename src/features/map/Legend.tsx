import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import { GRADES } from '@/domain/rows';

export function Legend({ count }: { count: number }) {
  const t = useT();
  const palette = usePalette();
  return (
    <View className="items-center gap-0.5">
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {GRADES.map((grade) => (
          <View key={grade} className="flex-row items-center gap-1.5">
            <View className="size-3 rounded-full" style={{ backgroundColor: palette[grade] }} />
            <Text variant="caption" tone="ink">
              {t(`common.grades.${grade}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">{t('map.pins', { count })}</Text>
    </View>
  );
}
