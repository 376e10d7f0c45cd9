import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Text } from '@/components/Text';
import { showToast, toastFailure } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { canChange } from '@/domain/roles';
import type { Activity, Harvest } from '@/domain/rows';
import { useActivityLook } from '@/features/activities';
import { useDayLabel } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';

interface Props extends ComponentProps<typeof EntryRow> {
  table: 'harvests' | 'activities';
  entry: Harvest | Activity;
}

function RestorableRow({ table, entry, ...look }: Props) {
  const t = useT();
  const farm = useFarm();
  const dayLabel = useDayLabel();
  const repository = useRepository(table);
  const { run } = useAction();

  const when = (instant: number) => dayLabel(dayOf(instant, farm.timeZone), 'short');
  const restore = () =>
    repository
      .restore(entry.id)
      .then(() => showToast(t('notebook.deleted.restored')), toastFailure);

  return (
    <View className="px-4 pb-2">
      <EntryRow {...look} iconColour="muted" aside={when(entry.occurredAt)} notes={entry.notes}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary" className="max-w-full">
            {t('notebook.deleted.on', { day: when(entry.deletedAt ?? entry.updatedAt) })}
          </Text>
          {canChange(farm, table, entry) && (
            <Button
              kind="outline"
              label={t('notebook.deleted.restore')}
              onPress={() => run(restore)}
            />
          )}
        </View>
      </EntryRow>
    </View>
  );
}

export function DeletedActivityRow({ activity }: { activity: Activity }) {
  return <RestorableRow table="activities" entry={activity} {...useActivityLook(activity)} />;
}

export function DeletedFindRow({ find }: { find: Harvest }) {
  const t = useT();
  const format = useFormat();
  const plot = useRow('plots', find.plotId);
  return (
    <RestorableRow
      table="harvests"
      entry={find}
      icon="truffle"
      title={format.grams(find.weightG)}
      chips={[t(`common.grades.${find.grade ?? 'none'}`), plot?.name, find.tree]}
    />
  );
}
