import { router, useLocalSearchParams } from 'expo-router';

import { Button, IconButton } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { fieldLabel } from '@/core/describe';
import { describeValues } from '@/core/describeValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { dayOf } from '@/domain/calendar';
import { canChange, canCreate } from '@/domain/roles';
import { Absent, useDeleteWithUndo } from '@/parts/farm';
import { History } from '@/parts/history';
import { PhotoStrip, UnsentPhotoNotice } from '@/parts/photos';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useIsUnsent, useRow } from '@/stores/rows';

import { useActivityTypes } from './useActivityTypes';

export function ActivityScreen() {
  const t = useT();
  const format = useFormat();
  const farm = useFarm();
  const authorName = useAuthorName();
  const deleteWithUndo = useDeleteWithUndo('activities');
  const { id } = useLocalSearchParams<{ id: string }>();
  const activity = useRow('activities', id);
  const plot = useRow('plots', activity?.plotId);
  const type = useActivityTypes().get(activity?.typeId ?? '');
  const unsent = useIsUnsent([{ id }]);
  if (activity?.deletedAt !== null || !type) return <Absent title={t('activities.title')} />;

  const mayChange = canChange(farm, 'activities', activity);
  const values = describeValues(type, activity.values, t, format);
  const edit = () => router.push({ pathname: '/activities/[id]/edit', params: { id } });
  const logAgain = () =>
    router.push({ pathname: '/activities/new', params: { type: type.id, copy: id } });
  const remove = async () => {
    if (await deleteWithUndo(id, { title: t('activities.deleteTitle') })) goBack();
  };

  return (
    <Screen
      title={type.name}
      actions={
        mayChange && (
          <>
            <IconButton icon="pencil" label={t('common.edit')} onPress={edit} />
            <IconButton icon="trash" label={t('common.delete')} onPress={remove} />
          </>
        )
      }
      dock={
        type.offered &&
        canCreate(farm.role, 'activities') && (
          <Button icon="copy" label={t('activities.logAgain')} onPress={logAgain} />
        )
      }
    >
      <Page>
        <PhotoStrip paths={activity.photos} />
        <UnsentPhotoNotice paths={activity.photos} />
        {values.length > 0 && (
          <Group>
            {values.map(({ key, label, text }) => (
              <GroupRow key={key} label={label} value={text} />
            ))}
          </Group>
        )}
        <Group>
          <GroupRow
            label={t('common.date')}
            value={format.day(dayOf(activity.occurredAt, farm.timeZone), 'long')}
          />
          <GroupRow
            label={t('common.time')}
            value={format.time(activity.occurredAt, farm.timeZone)}
          />
          <GroupRow label={t('common.plot')} value={plot?.name ?? t('common.noPlot')} />
          {activity.tree ? <GroupRow label={fieldLabel(t, 'tree')} value={activity.tree} /> : null}
          <GroupRow label={t('common.author')} value={authorName(activity.createdBy)} />
        </Group>
        {activity.notes ? (
          <Group caption={t('common.notes')}>
            <Text selectable className="px-4 py-3">
              {activity.notes}
            </Text>
          </Group>
        ) : null}
        <Notice message={unsent && t('common.unsent')} />
        <History table="activities" id={id} />
      </Page>
    </Screen>
  );
}
