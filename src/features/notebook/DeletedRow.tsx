import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EntryRow } from '@/components/EntryRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf } from '@/domain/calendar';
import { canChange } from '@/domain/roles';
import type { Activity, Harvest } from '@/domain/rows';
import { useActivityTypes } from '@/features/activities';
import { useDayLabel } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useRepository, useRow } from '@/stores/rows';

function useLook(entry: Harvest | Activity) {
  const t = useT();
  const format = useFormat();
  const types = useActivityTypes();
  if ('weightG' in entry) {
    const values = [t(`common.grades.${entry.grade}`)];
    return { icon: 'truffle' as const, title: format.grams(entry.weightG), values };
  }
  const type = types.get(entry.typeId);
  const values = (type?.fields ?? []).flatMap(({ key, label, unit }) => {
    const value = entry.values[key];
    return typeof value === 'number' ? `${format.number(value)} ${unit ?? label}` : (value ?? []);
  });
  return { icon: type?.icon ?? 'shapes', title: type?.name ?? '', values };
}

export function DeletedRow({ entry }: { entry: Harvest | Activity }) {
  const t = useT();
  const farm = useFarm();
  const dayLabel = useDayLabel();
  const table = 'weightG' in entry ? 'harvests' : 'activities';
  const repository = useRepository(table);
  const plot = useRow('plots', entry.plotId);
  const { icon, title, values } = useLook(entry);
  const { run, busy, failure } = useAction();

  const when = (instant: number) => dayLabel(dayOf(instant, farm.timeZone), 'short');
  const restore = () =>
    run(() => repository.restore(entry.id).then(() => showToast(t('notebook.deleted.restored'))));

  return (
    <View className="px-4 pb-2">
      <EntryRow
        icon={icon}
        iconColour="muted"
        title={title}
        aside={when(entry.occurredAt)}
        chips={[...values.slice(0, 3), plot?.name]}
        notes={entry.notes}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" className="flex-1">
            {t('notebook.deleted.on', { day: when(entry.deletedAt ?? entry.updatedAt) })}
          </Text>
          {canChange(farm, table, entry) && (
            <Button
              kind="outline"
              label={t('notebook.deleted.restore')}
              disabled={busy}
              onPress={restore}
            />
          )}
        </View>
        <Notice tone="danger" message={failure} />
      </EntryRow>
    </View>
  );
}
