import { View } from 'react-native';

import { Heading } from '@/components/Group';
import type { Day } from '@/domain/calendar';
import { ActivityRow } from '@/features/activities';
import { useDayLabel } from '@/parts/farm';
import { DigRow, FindRow, FindsSummaryRow } from '@/features/harvest';

import type { ListItem } from './listItems';

export function DayHeading({ day }: { day: Day }) {
  const dayLabel = useDayLabel();
  return <Heading>{dayLabel(day)}</Heading>;
}

interface Props {
  item: ListItem;
  justSaved: boolean;
  onToggle: (day: Day) => void;
}

export function NotebookItem({ item, justSaved, onToggle }: Props) {
  if (item.kind === 'heading') {
    return (
      <View className="px-4 pt-4">
        <DayHeading day={item.day} />
      </View>
    );
  }
  return (
    <View className={`pr-4 pt-2 ${'folded' in item && item.folded ? 'pl-8' : 'pl-4'}`}>
      {item.kind === 'activity' && <ActivityRow activity={item.activity} />}
      {item.kind === 'find' && <FindRow find={item.find} />}
      {item.kind === 'spoiled' && <DigRow dig={item.dig} />}
      {item.kind === 'fold' && (
        <FindsSummaryRow
          finds={item.finds}
          expanded={item.open}
          onPress={() => onToggle(item.day)}
        />
      )}
      {justSaved && (
        <View
          pointerEvents="none"
          className="absolute inset-x-4 bottom-0 top-2 rounded-control border-2 border-brand"
        />
      )}
    </View>
  );
}
