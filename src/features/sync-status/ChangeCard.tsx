import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { compareParts } from '@/core/compare';
import { describeRow, entryTitle } from '@/core/describe';
import { problemText } from '@/core/problemText';
import { pick } from '@/domain/edits';
import type { ProblemCode } from '@/domain/problems';
import { declarationOf, REFERENCES, type Table } from '@/domain/rows';
import { useWorkspace } from '@/stores/workspace';

import { Card } from './Card';
import type { QueuedEntry } from './entries';
import { useEntry } from './useEntry';

const EDIT_ROUTES = {
  plots: '/plots/[id]/edit',
  hoses: '/hoses/[id]/edit',
  activityTypes: '/types/[id]/edit',
  dogs: '/dogs/[id]/edit',
  activities: '/activities/[id]/edit',
  digs: '/digs/[id]',
  harvests: '/finds/[id]/edit',
  careEvents: '/care/[id]/edit',
  transactions: '/accounting/[id]/edit',
} as const satisfies Partial<Record<Table, string>>;

/** No correction gets round these. */
const FINAL: (ProblemCode | undefined)[] = [
  ...(['forbidden', 'notYourEntry', 'notMember', 'memberRemoved', 'farmDeleted'] as const),
  ...(['missingRow', 'alreadyWeighed'] as const),
];

const MOST_DEPENDANTS_NAMED = 5;

function Remedies({ entry }: { entry: QueuedEntry }) {
  const { farm, wording, table, id, isNew, stored, typed } = useEntry(entry);
  const { t } = wording;
  const { local, syncNow } = useWorkspace();
  const { queue } = local;
  const [{ state, lastError }] = entry.changes;
  const isGone = stored.deletedAt !== null && typed.deletedAt !== null;
  const pathname = table in EDIT_ROUTES && EDIT_ROUTES[table];
  const correctable = state === 'refused' && !typed.deletedAt && !FINAL.includes(lastError?.code);

  async function discard() {
    const dependants = queue
      .list()
      .filter(
        (other) =>
          isNew &&
          REFERENCES[other.table].some(([column]) => [other.payload[column]].flat().includes(id)),
      )
      .map((other) =>
        entryTitle(wording, other.table, {
          ...wording.rowOf(other.table, other.payload.id),
          ...other.payload,
        }),
      );
    const message = [
      t('sync.discardMessage'),
      ...(dependants.length > 0 ? [t('sync.dependants', { count: dependants.length })] : []),
      ...dependants.slice(0, MOST_DEPENDANTS_NAMED),
    ].join('\n');
    const question = { title: t('sync.discardTitle'), message, action: t('common.discard') };
    if (await confirm({ ...question, destructive: true })) await queue.discard(id);
  }

  return (
    <>
      {correctable && pathname && local.viewOf(farm.id) && (
        <Button
          kind="outline"
          label={t('sync.correct')}
          onPress={() => router.push({ pathname, params: { id } })}
        />
      )}
      {!isGone && (
        <Button
          kind="outline"
          label={t('common.retry')}
          onPress={() => queue.retry(queue.troubledOf(id)).then(syncNow, toastFailure)}
        />
      )}
      <Button
        kind="danger"
        label={t('common.discard')}
        onPress={() => discard().catch(toastFailure)}
      />
    </>
  );
}

/** An entry that the server does not have yet, as it now stands on this device. */
export function ChangeCard({ entry }: { entry: QueuedEntry }) {
  const { farm, wording, table, isNew, stored, typed, title } = useEntry(entry);
  const { t } = wording;
  const { changes } = entry;
  const edited = [...new Set(changes.flatMap(({ payload }) => Object.keys(payload)))];
  const earlier = Object.assign({}, ...changes.map(({ base }) => base).reverse()) as object;
  const details = isNew
    ? describeRow(wording, table, typed)
        .filter(({ key }) => !declarationOf(table).knownBy.includes(key))
        .map(({ label, text }) => t('common.labelled', { label, value: text }))
    : compareParts(wording, table, typed, [
        pick({ ...stored, ...earlier }, edited),
        pick(typed, edited),
      ]).map(({ label, versions: [from, to] }) => `${label} ${from.text} → ${to.text}`);
  const op = changes.at(-1)?.op === 'delete' ? 'delete' : isNew ? 'insert' : 'update';
  const refusal = changes.find(({ state }) => state === 'refused')?.lastError?.code;
  const troubled = entry.state === 'troubled';
  return (
    <Card
      title={title}
      caption={[t(`sync.ops.${op}`), farm.name].filter(Boolean).join(' · ')}
      actions={troubled && <Remedies entry={entry} />}
    >
      {details.length > 0 && (
        <Text variant="secondary" selectable>
          {details.join(' · ')}
        </Text>
      )}
      <Notice tone="warning" message={troubled && (problemText(t, refusal) ?? t('sync.flagged'))} />
      <Notice
        message={
          troubled &&
          op === 'update' &&
          Boolean(stored.deletedAt && typed.deletedAt) &&
          t('sync.deletedSince')
        }
      />
    </Card>
  );
}
