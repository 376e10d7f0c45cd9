import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { BackStep } from '@/components/BackStep';
import { Button, IconButton } from '@/components/Button';
import { useSideways } from '@/components/useSideways';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { isFiltered, NO_FILTERS } from '@/core/notebook/filters';
import type { Day } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import { TabScreen } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';

import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { ModeSwitch } from './ModeSwitch';
import { NotebookMenu } from './NotebookMenu';
import { SearchBox } from './SearchBox';
import { Summary } from './Summary';
import { useVocabulary } from './useNotebook';
import { useNotebookView } from './useNotebookView';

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
  const { role } = useFarm();
  const focused = useIsFocused();
  const sideways = useSideways();
  const vocabulary = useVocabulary();
  const view = useNotebookView(vocabulary);
  const { mode, filters, searching, summarised, show } = view;

  const search = (query: string) => ({ filters: { ...filters, query } });
  const clear = isFiltered(filters)
    ? () => show({ filters: NO_FILTERS, searching: false })
    : undefined;

  const showSummary = () => show({ mode: 'summary', filters: summarised ?? filters });

  function toggleSearch() {
    if (searching) return show({ ...search(''), searching: false });
    show({ searching: true, mode: mode === 'calendar' ? 'list' : mode });
  }

  const controls = (
    <View className={sideways ? '-mx-4' : ''}>
      <ModeSwitch
        mode={mode}
        onChange={(picked) => (picked === 'summary' ? showSummary() : show({ mode: picked }))}
      />
      {searching && <SearchBox query={filters.query} onChange={(query) => show(search(query))} />}
    </View>
  );
  const add = mode !== 'summary' && canCreate(role, 'activities') && (
    <AddActivityButton day={view.calendarDay} />
  );
  // Other entries get a new list, which starts at its top.
  const listKey = JSON.stringify([mode, view.applied]);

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
          <NotebookMenu filters={filters} />
        </>
      }
      dock={
        // On its side a phone has no height to spare, so the controls go beside the entries.
        sideways ? (
          <>
            {controls}
            {add}
          </>
        ) : (
          add
        )
      }
    >
      {summarised && focused && <BackStep onBack={showSummary} />}
      <View className="border-b border-line">
        {!sideways && controls}
        <FilterBar
          filters={filters}
          vocabulary={vocabulary}
          everyDay={view.everyDay}
          onChange={(changes) => show({ filters: { ...filters, ...changes } })}
          onClear={clear}
        />
      </View>
      {mode === 'summary' ? (
        <Summary key={listKey} view={view} vocabulary={vocabulary} onClear={clear} />
      ) : (
        <EntryList key={listKey} view={view} vocabulary={vocabulary} onClear={clear} />
      )}
    </TabScreen>
  );
}
