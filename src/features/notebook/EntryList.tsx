import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { LONG_LIST } from '@/components/longList';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { IncompleteNotice } from '@/parts/farm';
import { useSyncRefresh } from '@/parts/sync';

import { listItems, type ListItem } from './listItems';
import { MonthCalendar } from './MonthCalendar';
import { DayHeading, NotebookItem } from './NotebookItem';
import { NothingShown } from './NothingShown';
import { Sums } from './Sums';
import type { NotebookView } from './useNotebookView';
import { useRevealSaved } from './useRevealSaved';

/** Lets the last row scroll clear of a toast. */
const CONTENT = { ...LONG_LIST.contentContainerStyle, paddingBottom: 64 };

interface Props {
  view: NotebookView;
  vocabulary: Vocabulary;
  /** Given while a filter is on. */
  onClear: (() => void) | undefined;
}

/** The entries day by day, or those of one day under the calendar. */
export function EntryList({ view, vocabulary, onClear }: Props) {
  const { calendarDay, shown, depth, openDays, justSaved, toggleDay } = view;
  const list = useRef<FlashListRef<ListItem>>(null);
  // The calendar heads its day itself.
  const items = listItems(shown.slice(0, depth), openDays).slice(calendarDay ? 1 : 0);
  const onLoad = useRevealSaved(list, items, justSaved);

  const header = (
    <>
      {calendarDay && (
        <MonthCalendar
          days={view.matching}
          withToday={!view.applied.range}
          chosen={calendarDay}
          onChoose={(picked) => view.show({ picked })}
        />
      )}
      <View className="px-4 pt-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {calendarDay && (
            <View className="max-w-full">
              <DayHeading day={calendarDay} />
            </View>
          )}
          {shown.length > 0 && <Sums days={shown} vocabulary={vocabulary} />}
        </View>
        <IncompleteNotice />
      </View>
    </>
  );

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <NotebookItem
          item={item}
          justSaved={justSaved?.ids.includes(item.key) ?? false}
          onToggle={toggleDay}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NothingShown underCalendar={calendarDay !== null} onClear={onClear} />}
      onLoad={onLoad}
      onEndReached={view.deepen}
      {...LONG_LIST}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={useSyncRefresh()}
    />
  );
}
