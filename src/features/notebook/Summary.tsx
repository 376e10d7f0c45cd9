import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DataTable } from '@/components/DataTable';
import { Segments } from '@/components/form/Segments';
import { Group as Rows } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { listsOf } from '@/core/notebook/days';
import { GROUPINGS, groupsOf, landOf } from '@/core/notebook/groups';
import { plotsBySeason, seasonsToDate } from '@/core/notebook/seasonTables';
import { sumsText } from '@/core/notebook/sumsText';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { daysBySeason, gramsOf } from '@/domain/totals';
import { IncompleteNotice } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';

import { NothingShown } from './NothingShown';
import { OverallFigures } from './OverallFigures';
import { SummaryRow } from './SummaryRow';
import type { NotebookView } from './useNotebookView';

const FIRST_ROWS = 10;
const MORE_ROWS = 30;

interface Props {
  view: NotebookView;
  vocabulary: Vocabulary;
}

function Groups({ view, vocabulary }: Props) {
  const { matching, grouping, applied, filters, show } = view;
  const { seasonStartMonth } = useFarm();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const groups = groupsOf(matching, grouping, { range: applied.range, seasonStartMonth });
  const most = groups.reduce((grams, { finds }) => Math.max(grams, gramsOf(finds)), 0);
  // A dog or a grade has no hectares of its own.
  const measured = grouping === 'plot' || grouping === 'season';
  if (groups.length === 0) return <Text tone="muted">{vocabulary.t('summary.onlyFinds')}</Text>;
  return (
    <>
      <Rows>
        {groups.slice(0, limit).map((group) => (
          <SummaryRow
            key={group.key}
            group={group}
            land={measured ? landOf({ ...applied, ...group.filters }, vocabulary.plots) : []}
            most={most}
            vocabulary={vocabulary}
            onPress={() => show({ mode: 'list', filters: { ...filters, ...group.filters } })}
          />
        ))}
      </Rows>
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

function SeasonTables({ view: { undated, applied }, vocabulary }: Props) {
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
      <Notice message={applied.range && t('summary.everySeason')} />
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
  // What lies below the first screenful is drawn right after it.
  const inFull = useDeferredValue(true, false);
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
            <Text variant="secondary" tone="ink">
              {sumsText(matching, vocabulary)}
            </Text>
            {seasons > 1 && (
              <Text variant="secondary">{t('summary.severalSeasons', { count: seasons })}</Text>
            )}
          </View>
          <Groups key={grouping} view={view} vocabulary={vocabulary} />
          {inFull && (
            <OverallFigures
              days={matching}
              land={landOf(applied, vocabulary.plots)}
              vocabulary={vocabulary}
            />
          )}
        </>
      )}
      {inFull && <SeasonTables view={view} vocabulary={vocabulary} />}
    </Page>
  );
}
