import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { BelowTheFold } from '@/components/BelowTheFold';
import { Button } from '@/components/Button';
import { DataTable } from '@/components/DataTable';
import { Segments } from '@/components/form/Segments';
import { Group as Rows } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { listsOf } from '@/core/notebook/days';
import { NONE } from '@/core/notebook/facets';
import { isFiltered } from '@/core/notebook/filters';
import { GROUPINGS, groupsOf, type Group } from '@/core/notebook/groups';
import { plotsBySeason, seasonsToDate } from '@/core/notebook/seasonTables';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { apartFromSeasonTotals, daysBySeason, gramsOf, hasFarmRain } from '@/domain/totals';
import { IncompleteNotice } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';

import { NothingShown } from './NothingShown';
import { OverallFigures } from './OverallFigures';
import { SummaryRow } from './SummaryRow';
import { Sums } from './Sums';
import type { NotebookView } from './useNotebookView';

/** As many as a tall phone shows. */
const IN_SIGHT = 4;
const FIRST_ROWS = 10;
const MORE_ROWS = 30;

interface Props {
  view: NotebookView;
  vocabulary: Vocabulary;
}

/** Where a row's figure is not what its heading suggests. */
function caveatOf({ view: { grouping, matching }, vocabulary: { t, format } }: Props) {
  if (grouping === 'plot')
    return hasFarmRain(listsOf(matching, 'activities')) && t('summary.farmRain');
  if (grouping !== 'week') return undefined;
  const { undatedGrams } = apartFromSeasonTotals(listsOf(matching, 'finds'));
  return undatedGrams > 0 && t('charts.undated', { weight: format.kilograms(undatedGrams) });
}

function Groups({ view, vocabulary }: Props) {
  const { matching, grouping, applied, filters, show } = view;
  const { seasonStartMonth } = useFarm();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const drawn = useDeferredValue(limit, IN_SIGHT);
  // A plot that gave nothing is an answer too, unless a filter is why it has nothing.
  const isWholeFarm =
    !isFiltered({ ...applied, range: null }) && matching.some(({ finds }) => finds.length > 0);
  const plotIds = [...vocabulary.plots.values()]
    .filter(({ deletedAt }) => isWholeFarm && !deletedAt)
    .map(({ id }) => id);
  const groups = groupsOf(matching, grouping, { range: applied.range, seasonStartMonth, plotIds });
  // The finds that name no tree would dwarf every tree.
  const compared = groups.filter((group, rank) => rank === 0 || group.filters.tree !== NONE);
  const most = compared.reduce((grams, { finds }) => Math.max(grams, gramsOf(finds)), 0);
  // A dog or a grade has no hectares of its own.
  const measured = grouping === 'plot' || grouping === 'season';
  const open = (group: Group) =>
    show({ mode: 'list', filters: { ...filters, ...group.filters }, summarised: filters });
  if (groups.length === 0) return <Text tone="muted">{vocabulary.t('summary.onlyFinds')}</Text>;
  return (
    <>
      <Rows>
        {groups.slice(0, drawn).map((group) => (
          <SummaryRow
            key={group.key}
            group={group}
            filters={measured ? applied : null}
            most={most}
            vocabulary={vocabulary}
            onOpen={open}
          />
        ))}
      </Rows>
      <Notice message={caveatOf({ view, vocabulary })} />
      {groups.length > limit && (
        <Button
          kind="outline"
          label={vocabulary.t('summary.more', {
            left: vocabulary.format.number(groups.length - limit),
          })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </>
  );
}

interface TablesProps {
  undated: NotebookView['undated'];
  isDated: boolean;
  vocabulary: Vocabulary;
}

function SeasonTables({ undated, isDated, vocabulary }: TablesProps) {
  const { t, format } = vocabulary;
  const today = useToday();
  const { seasonStartMonth } = useFarm();
  const days = listsOf(undated, 'finds');
  if (days.length === 0) return null;
  return (
    <>
      <DataTable
        caption={t('summary.plotBySeason')}
        {...plotsBySeason(days, seasonStartMonth, vocabulary)}
      />
      <DataTable
        caption={t('summary.sameDay', { day: format.day(today, 'short') })}
        {...seasonsToDate(days, today, seasonStartMonth, vocabulary)}
      />
      <Notice message={isDated && t('summary.everySeason')} />
    </>
  );
}

/** The filtered entries in figures. */
export function Summary({
  view,
  vocabulary,
  onClear,
}: Props & { onClear: (() => void) | undefined }) {
  const { t } = vocabulary;
  const { matching, grouping, applied, show } = view;
  const { seasonStartMonth } = useFarm();
  const seasons = daysBySeason(listsOf(matching, 'finds'), seasonStartMonth).length;
  return (
    <Page>
      <IncompleteNotice />
      {matching.length === 0 ? (
        <NothingShown underCalendar={false} onClear={onClear} />
      ) : (
        <>
          <Segments
            tight
            label={t('summary.groupBy')}
            options={GROUPINGS.map((value) => ({ value, label: t(`summary.by.${value}`) }))}
            value={grouping}
            onChange={(picked) => show({ grouping: picked })}
          />
          <View>
            <Sums days={matching} vocabulary={vocabulary} />
            {seasons > 1 && (
              <Text variant="secondary">{t('summary.severalSeasons', { count: seasons })}</Text>
            )}
          </View>
          <Groups key={grouping} view={view} vocabulary={vocabulary} />
          <BelowTheFold>
            <OverallFigures days={matching} filters={applied} vocabulary={vocabulary} />
          </BelowTheFold>
        </>
      )}
      <BelowTheFold>
        <SeasonTables
          undated={view.undated}
          isDated={applied.range !== null}
          vocabulary={vocabulary}
        />
      </BelowTheFold>
    </Page>
  );
}
