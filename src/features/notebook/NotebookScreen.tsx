import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { LONG_LIST } from '@/components/longList';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Day } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import { IncompleteNotice, TabScreen } from '@/parts/farm';
import { useSyncRefresh } from '@/parts/sync';
import { useFarm, useToday } from '@/stores/farm';

import { FilterBar } from './FilterBar';
import { NO_FILTERS } from './filters';
import type { ListItem } from './listItems';
import { MonthCalendar } from './MonthCalendar';
import { DayHeading, NotebookItem } from './NotebookItem';
import { NotebookMenu } from './NotebookMenu';
import { NothingShown } from './NothingShown';
import { SearchBox } from './SearchBox';
import { SumsLine } from './SumsLine';
import { useNames } from './useNames';
import { useNotebookView } from './useNotebookView';
import { useRevealSaved } from './useRevealSaved';

/** Lets the last row scroll clear of a toast. */
const CONTENT = { ...LONG_LIST.contentContainerStyle, paddingBottom: 64 };

function AddActivityButton({ day }: { day: Day | null }) {
  const t = useT();
  const format = useFormat();
  const otherDay = day !== useToday() && day;
  const params = otherDay ? { day: otherDay } : {};
  return (
    <Button
      label={
        otherDay
          ? t('activities.addOn', { day: format.day(otherDay, 'short') })
          : t('activities.add')
      }
      onPress={() => router.push({ pathname: '/activities/choose', params })}
    />
  );
}

export function NotebookScreen() {
  const t = useT();
  const today = useToday();
  const { role } = useFarm();
  const names = useNames();
  const list = useRef<FlashListRef<ListItem>>(null);
  const view = useNotebookView(names);
  const { filters, searching, calendarDay, shown, items, justSaved, toggleDay } = view;
  const onLoad = useRevealSaved(list, items, justSaved);

  const show: typeof view.change = (changes) => {
    view.change(changes);
    list.current?.scrollToTop();
  };
  const search = (query: string) => ({ filters: { ...filters, query } });
  const clear = view.filtered ? () => show({ filters: NO_FILTERS, searching: false }) : undefined;

  function toggleSearch() {
    if (searching) return show({ ...search(''), searching: false });
    show({ searching: true, calendarDay: null });
  }

  const header = (
    <>
      {calendarDay && (
        <MonthCalendar
          marked={view.matching}
          everyDay={view.everyDay}
          chosen={calendarDay}
          onChoose={(day) => view.change({ calendarDay: day })}
        />
      )}
      <View className="px-4 pt-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {calendarDay && <DayHeading day={calendarDay} />}
          {shown.length > 0 && <SumsLine days={shown} oneType={filters.typeId !== null} />}
        </View>
        <IncompleteNotice />
      </View>
    </>
  );

  return (
    <TabScreen
      crowded
      title={t('common.tabs.log')}
      actions={
        <>
          <IconButton
            icon={searching ? 'x' : 'search'}
            label={t(searching ? 'notebook.closeSearch' : 'common.search')}
            onPress={toggleSearch}
          />
          <IconButton
            icon={calendarDay ? 'notebook-text' : 'calendar-days'}
            label={t(calendarDay ? 'notebook.calendar.hide' : 'notebook.calendar.show')}
            onPress={() => show({ calendarDay: calendarDay ? null : today })}
          />
          <NotebookMenu days={shown} names={names} />
        </>
      }
      dock={canCreate(role, 'activities') && <AddActivityButton day={calendarDay} />}
    >
      {searching && <SearchBox query={filters.query} onChange={(query) => show(search(query))} />}
      <FilterBar
        filters={filters}
        withDates={!calendarDay}
        onChange={(changes) => show({ filters: { ...filters, ...changes } })}
        onClear={clear}
      />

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
        ListEmptyComponent={<NothingShown underCalendar={calendarDay !== null} onClear={clear} />}
        onLoad={onLoad}
        onEndReached={view.deepen}
        {...LONG_LIST}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        refreshControl={useSyncRefresh()}
      />
    </TabScreen>
  );
}
