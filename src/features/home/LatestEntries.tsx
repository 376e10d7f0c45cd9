import { router } from 'expo-router';
import { View } from 'react-native';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { useT } from '@/core/i18n';
import { ActivityRow } from '@/features/activities';
import { useDayLabel } from '@/parts/farm';
import { FindsSummaryRow } from '@/features/harvest';
import { useDays, useFarmStatus } from '@/stores/rows';

const SHOWN = 5;

export function LatestEntries() {
  const t = useT();
  const dayLabel = useDayLabel();
  const finds = useDays('harvests')
    .slice(0, SHOWN)
    .map(({ day, rows }) => ({ day, at: rows[0]?.occurredAt ?? 0, finds: rows }));
  const activities = useDays('activities')
    .slice(0, SHOWN)
    .flatMap(({ day, rows }) =>
      rows.map((activity) => ({ day, at: activity.occurredAt, activity })),
    );
  const latest = [...finds, ...activities].sort((a, b) => b.at - a.at).slice(0, SHOWN);

  if (useFarmStatus() === 'loading') return <Loading />;
  if (latest.length === 0) return <EmptyState icon="notebook-text" message={t('home.empty')} />;
  return (
    <View className="gap-2">
      <Heading>{t('home.latest')}</Heading>
      {latest.map((entry) =>
        'finds' in entry ? (
          <FindsSummaryRow
            key={entry.day}
            finds={entry.finds}
            when={dayLabel(entry.day, 'short')}
            onPress={() =>
              router.navigate({ pathname: '/log', params: { from: entry.day, to: entry.day } })
            }
          />
        ) : (
          <ActivityRow
            key={entry.activity.id}
            activity={entry.activity}
            when={dayLabel(entry.day, 'short')}
          />
        ),
      )}
    </View>
  );
}
