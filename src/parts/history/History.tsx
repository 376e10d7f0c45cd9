import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Loading } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast, toastFailure } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { compareParts, type Difference } from '@/core/compare';
import { instantText } from '@/core/describe';
import { useT } from '@/core/i18n';
import type { Fields } from '@/domain/edits';
import { canChange } from '@/domain/roles';
import type { Table } from '@/domain/rows';
import type { EntryHistory } from '@/domain/wire';
import { useAuthorName, useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { useIsUnsent, useRepository, useRow, useStoredRow } from '@/stores/rows';
import { useWording } from '@/stores/useWording';
import { useWorkspace } from '@/stores/workspace';

import { eventsOf, type HistoryEvent } from './events';
import { Moment } from './Moment';
import { Outline } from './Outline';

function Change({ change }: { change: Difference }) {
  const {
    key: field,
    label,
    versions: [from, to],
  } = change;
  if (!from.shape?.length || !to.shape?.length)
    return <Text selectable>{`${label} ${from.text} → ${to.text}`}</Text>;
  const closed = field === 'polygon';
  return (
    <View>
      <Text>{label}</Text>
      <View className="flex-row items-center gap-2">
        <Outline shape={from.shape} other={to.shape} closed={closed} label={from.text} />
        <Text>→</Text>
        <Outline shape={to.shape} other={from.shape} closed={closed} label={to.text} />
      </View>
    </View>
  );
}

interface EventProps {
  table: Table;
  event: HistoryEvent;
  onPutBack: ((parts: Fields) => unknown) | undefined;
}

function Event({ table, event, onPutBack }: EventProps) {
  const wording = useWording();
  const authorName = useAuthorName();
  const { t } = wording;
  const { at, by, applied, before, after, row, recoverable } = event;
  const deletion = 'deletedAt' in after && (after.deletedAt ? 'deleted' : 'restored');
  const changes = compareParts(wording, table, row, [before, after]).filter(
    ({ key }) => key !== 'deletedAt',
  );
  return (
    <Moment
      icon={deletion === 'deleted' ? 'trash' : deletion ? 'rotate-ccw' : 'pencil'}
      caption={`${instantText(wording, at)} · ${authorName(by)}`}
      faint={!applied}
    >
      {deletion && (applied || changes.length === 0) && <Text>{t(`history.${deletion}`)}</Text>}
      {!deletion && changes.length === 0 && <Text>{t('history.edited')}</Text>}
      {changes.map((change) => (
        <Change key={change.key} change={change} />
      ))}
      {!applied && (
        <Text variant="secondary" tone="warning">
          {t('history.lost')}
        </Text>
      )}
      {recoverable && onPutBack && (
        <Button
          kind="outline"
          icon="undo-2"
          label={t(applied ? 'history.putBack' : 'history.useLost')}
          onPress={() => onPutBack(recoverable)}
        />
      )}
    </Moment>
  );
}

/** Who changed an entry, and when. It is asked for each time, and never stored on the device. */
export function History({ table, id, bare }: { table: Table; id: string; bare?: boolean }) {
  const t = useT();
  const wording = useWording();
  const farm = useFarm();
  const authorName = useAuthorName();
  const { api } = useWorkspace();
  const repository = useRepository(table);
  const row = useRow(table, id);
  const unsent = useIsUnsent([{ id }]);
  const online = usePresence((presence) => presence.online);
  const { run } = useAction();
  const stored = useStoredRow(table, id);
  const { data, isFetching } = useQuery({
    // A change that lost leaves the row as it was, so being sent asks again too.
    queryKey: ['history', farm.id, id, stored?.updatedAt, unsent],
    queryFn: () => api<EntryHistory>('GET', `/farms/${farm.id}/history/${table}/${id}`),
    enabled: online && stored !== undefined,
    placeholderData: (earlier) => earlier,
    gcTime: 0,
    meta: { stored: false },
  });
  if (!row || !stored) return bare ? <Notice message={t('common.unsent')} /> : null;

  const putBack = (parts: Fields) =>
    run(() =>
      repository.putBack(id, parts).then(() => showToast(t('history.wasPutBack')), toastFailure),
    );
  const mayPutBack = canChange(farm, table, row) && row.deletedAt === null && !unsent;
  return (
    <View className="gap-3">
      {!bare && <Heading>{t('history.title')}</Heading>}
      {!data && (isFetching ? <Loading /> : <Notice message={t('history.needsServer')} />)}
      {data && (
        <View role="list">
          {eventsOf(table, stored, data.steps).map((event) => (
            <Event
              key={event.key}
              table={table}
              event={event}
              onPutBack={mayPutBack ? putBack : undefined}
            />
          ))}
          <Moment
            icon="plus"
            caption={`${instantText(wording, Date.parse(data.created.at))} · ${authorName(data.created.by)}`}
            last
          >
            <Text>{t('history.created')}</Text>
          </Moment>
        </View>
      )}
      <Notice message={data?.more && t('history.more')} />
    </View>
  );
}
