import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import type { Progress } from '@/services/transfer';

export function ProgressBar({ stage, share }: Progress) {
  const t = useT();
  const { brand } = usePalette();
  const label = t(`importing.stages.${stage}`);
  const percent = Math.round(share * 100);
  return (
    <View className="min-h-14 justify-center gap-2">
      <View className="flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={brand} />
        <Text variant="secondary" className="shrink">
          {label}
        </Text>
      </View>
      {/* How long reading takes is not known beforehand. */}
      {stage !== 'reading' && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
          className="h-2 overflow-hidden rounded-chip bg-line"
        >
          <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
        </View>
      )}
    </View>
  );
}
