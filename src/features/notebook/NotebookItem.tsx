import { View } from 'react-native';

import { Heading } from '@/components/Group';
import type { Day } from '@/domain/calendar';
import { ActivityRow } from '@/features/activities';
import { useDayLabel } from '@/features/farm-parts';
import { FindRow, FindsSummaryRow } from '@/features/harvest';

import type { ListItem } from './listItems';

function DayHeading({ day }: { day: Day }) {
  const dayLabel = useDayLabel();
  return (
    <View className="pt-2">
      <Heading>{dayLabel(day)}</Heading>
    </View>
  );
}

export function NotebookItem({ item, onToggle }: { item: ListItem; onToggle: (day: Day) => void }) {
  return (
    <View className={`pr-4 pt-2 ${item.kind === 'find' && item.folded ? 'pl-8' : 'pl-4'}`}>
      {item.kind === 'heading' && <DayHeading day={item.day} />}
      {item.kind === 'activity' && <ActivityRow activity={item.activity} />}
      {item.kind === 'find' && <FindRow find={item.find} />}
      {item.kind === 'fold' && (
        <FindsSummaryRow
          finds={item.finds}
          expanded={item.open}
          onPress={() => onToggle(item.day)}
        />
      )}
    </View>
  );
}
