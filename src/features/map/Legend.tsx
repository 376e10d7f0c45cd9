import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useT, type Translate } from '@/core/i18n';
import { GRADES } from '@/domain/rows';
import { MarkIcon, MARKS, type Cell, type Mark } from '@/parts/map';

export const markLabel = (t: Translate, mark: Mark): string =>
  mark === 'spoiled' ? t('map.spoiled') : t(`common.grades.${mark}`);

/** The four grades, and the other marks when the map has any. */
export function Legend({ finds, shown }: { finds: Cell; shown: boolean }) {
  const t = useT();
  const countOf = (mark: Mark) => (shown ? (finds.counts[MARKS.indexOf(mark)] ?? 0) : 0);
  const marks = MARKS.filter((mark, rank) => rank < GRADES.length || countOf(mark) > 0);
  const spoiled = countOf('spoiled');
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-0.5">
      {marks.map((mark) => (
        <View key={mark} className="flex-row items-center gap-1">
          <MarkIcon mark={mark} size={14} />
          <Text variant="caption" tone="ink">
            {mark === 'spoiled'
              ? t('common.labelled', { label: markLabel(t, mark), value: String(spoiled) })
              : markLabel(t, mark)}
          </Text>
        </View>
      ))}
      <Text variant="caption" aria-live="polite">
        {t('map.pins', { count: shown ? finds.size - spoiled : 0 })}
      </Text>
    </View>
  );
}
