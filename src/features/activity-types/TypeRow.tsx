import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { GroupRow } from '@/components/Group';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import type { ActivityType } from '@/domain/rows';
import { useActivityTypes } from '@/features/activities';
import { useDeleteWithUndo } from '@/parts/farm';
import { useDays, useRepository } from '@/stores/rows';

export function TypeRow({ type }: { type: ActivityType }) {
  const t = useT();
  const { id, name } = type;
  const repository = useRepository('activityTypes');
  const deleteWithUndo = useDeleteWithUndo('activityTypes');
  const days = useDays('activities');
  const icon = useActivityTypes().get(id)?.icon ?? 'shapes';
  const setArchived = (archived: boolean) =>
    repository.update(type, { archived }).catch(toastFailure);

  async function remove() {
    const used = days.some(({ rows }) => rows.some(({ typeId }) => typeId === id));
    if (!used) return deleteWithUndo(id, { title: t('common.deleteNamed', { name }) });
    const agreed = await confirm({
      title: t('types.archiveTitle', { name }),
      message: t('types.archiveMessage'),
      action: t('types.archive'),
    });
    return agreed && setArchived(true);
  }

  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1">
        <GroupRow
          icon={icon}
          label={name}
          onPress={() => router.push({ pathname: '/types/[id]/edit', params: { id } })}
        />
      </View>
      {type.archived ? (
        <IconButton
          icon="rotate-ccw"
          label={t('types.bringBack', { name })}
          onPress={() => setArchived(false)}
        />
      ) : (
        <IconButton
          icon="trash"
          colour="danger"
          label={t('types.delete', { name })}
          onPress={remove}
        />
      )}
    </View>
  );
}
