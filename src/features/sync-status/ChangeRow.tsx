import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { problemText } from '@/core/problemText';
import type { PendingChange } from '@/db/queue';
import { useWorkspace } from '@/stores/workspace';

import { useChangeWords } from './useChangeWords';

const EDIT_ROUTES = {
  plots: '/plots/[id]/edit',
  hoses: '/hoses/[id]/edit',
  activityTypes: '/types/[id]/edit',
  dogs: '/dogs/[id]/edit',
  activities: '/activities/[id]/edit',
  digs: '/finds/[id]/edit',
  harvests: '/finds/[id]/edit',
  careEvents: '/care/[id]/edit',
  transactions: '/accounting/[id]/edit',
} as const;

/** No correction gets round these. */
const FINAL = [
  'forbidden',
  'notYourEntry',
  'notMember',
  'memberRemoved',
  'farmDeleted',
  'missingRow',
];

function Remedies({ change }: { change: PendingChange }) {
  const t = useT();
  const { local, syncNow } = useWorkspace();
  const { queue } = local;
  const { state, op, table, payload, farmId, lastError } = change;
  const correctable =
    state === 'refused' &&
    op !== 'delete' &&
    !FINAL.includes(lastError?.code ?? '') &&
    local.viewOf(farmId);

  async function discard() {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardMessage') };
    if (await confirm({ ...question, action: t('common.discard'), destructive: true })) {
      await queue.discard(payload.id);
    }
  }
  // Its later edits were refused along with it.
  const related = () => queue.forRow(payload.id).filter((other) => other.state !== 'conflict');

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {correctable && (
        <Button
          kind="outline"
          label={t('sync.correct')}
          onPress={() => router.push({ pathname: EDIT_ROUTES[table], params: { id: payload.id } })}
        />
      )}
      <Button
        kind="outline"
        label={t('common.retry')}
        onPress={() => queue.retry(related()).then(syncNow, toastFailure)}
      />
      <Button
        kind="danger"
        label={t('common.discard')}
        onPress={() => discard().catch(toastFailure)}
      />
    </View>
  );
}

export function ChangeRow({ change, troubled }: { change: PendingChange; troubled: boolean }) {
  const t = useT();
  const words = useChangeWords();
  const { state, op, payload, lastError } = change;
  const reason = state === 'waiting' ? t('sync.flagged') : problemText(t, lastError?.code);
  const details = [
    t(`sync.ops.${op}`),
    ...words.elsewhere(change),
    ...words.values(change, payload),
  ];
  return (
    <View className="gap-1 rounded-control border border-line bg-card p-3">
      <Text variant="strong">{words.subject(change)}</Text>
      <Text variant="secondary">{details.join(' · ')}</Text>
      {troubled && <Notice tone="warning" message={reason} />}
      {troubled && state !== 'conflict' && <Remedies change={change} />}
    </View>
  );
}
