import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { Day } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import { TabScreen } from '@/features/farm-parts';
import { useSyncRefresh } from '@/features/sync-status';
import { useFarm, useToday } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { mergeDays } from './days';
import { FilterBar } from './FilterBar';
import { applyFilters, isFiltered, NO_FILTERS, type Filters } from './filters';
import { listItems, type ListItem } from './listItems';
import { MonthCalendar } from './MonthCalendar';
import { NotebookItem } from './NotebookItem';
import { NotebookMenu } from './NotebookMenu';
import { NothingShown } from './NothingShown';
import { SearchBox } from './SearchBox';
import { SumsLine } from './SumsLine';
import { useNames } from './useNames';
import { useNotebookView } from './useNotebookView';
import { useRevealSaved } from './useRevealSaved';

const CONTENT = { paddingBottom: 16 };
// Holding the visible rows still would leave a new entry hidden above them.
const FREE_POSITION = { disabled: true };

export function NotebookScreen() {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const { role } = useFarm();
  const names = useNames();
  const list = useRef<FlashListRef<ListItem>>(null);
  const { filters, changeFilters, calendarDay, showCalendar } = useNotebookView();
  const [searching, setSearching] = useState(false);
  const [openDays, setOpenDays] = useState<readonly Day[]>([]);

  const everything = mergeDays(useDays('harvests'), useDays('activities'));
  // The calendar chooses the dates itself.
  const active = calendarDay ? { ...filters, range: null } : filters;
  const matching = applyFilters(everything, active, names);
  const shown = calendarDay ? matching.filter(({ day }) => day === calendarDay) : matching;
  const items = listItems(shown, openDays);

  const expectSave = useRevealSaved(list, items, () => {
    changeFilters(NO_FILTERS);
    showCalendar(null);
  });

  const scrollToTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  function filter(change: Partial<Filters>) {
    changeFilters(change);
    scrollToTop();
  }
  const clear = isFiltered(active) ? () => filter(NO_FILTERS) : undefined;

  function toggleSearch() {
    if (searching) filter({ query: '' });
    setSearching(!searching);
  }
  function toggleCalendar() {
    showCalendar(calendarDay ? null : today);
    scrollToTop();
  }
  const toggleDay = (day: Day) =>
    setOpenDays((open) =>
      open.includes(day) ? open.filter((one) => one !== day) : [...open, day],
    );

  const otherDay = calendarDay !== today && calendarDay;
  function addActivity() {
    expectSave();
    router.push({ pathname: '/activities/choose', params: otherDay ? { day: otherDay } : {} });
  }

  return (
    <TabScreen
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
            onPress={toggleCalendar}
          />
          <NotebookMenu days={shown} names={names} />
        </>
      }
      dock={
        canCreate(role, 'activities') && (
          <Button
            label={
              otherDay
                ? t('notebook.addActivityOn', { day: format.day(otherDay, 'short') })
                : t('notebook.addActivity')
            }
            onPress={addActivity}
          />
        )
      }
    >
      {searching && <SearchBox query={filters.query} onChange={(query) => filter({ query })} />}
      <FilterBar filters={filters} withDates={!calendarDay} onChange={filter} />
      <SumsLine days={shown} onClear={clear} />
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <NotebookItem item={item} onToggle={toggleDay} />}
        ListHeaderComponent={
          calendarDay && (
            <MonthCalendar days={matching} chosen={calendarDay} onChoose={showCalendar} />
          )
        }
        ListEmptyComponent={<NothingShown underCalendar={calendarDay !== null} onClear={clear} />}
        maintainVisibleContentPosition={FREE_POSITION}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        refreshControl={useSyncRefresh()}
      />
    </TabScreen>
  );
}
