import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { compareParts, type Difference } from '@/core/compare';
import { useT } from '@/core/i18n';
import { joinParts, pick, type Fields } from '@/domain/edits';
import { canChange } from '@/domain/roles';
import { Outline } from '@/parts/history';
import { useAuthorName } from '@/stores/farm';
import { useRepository } from '@/stores/rows';
import { useWorkspace } from '@/stores/workspace';

import { Card } from './Card';
import type { QueuedEntry } from './entries';
import { useEntry } from './useEntry';

function Versions({ difference, loser }: { difference: Difference; loser: string }) {
  const t = useT();
  const { key, label, versions } = difference;
  return (
    <View className="gap-1 py-1">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View className="flex-row gap-2">
        {versions.map(({ text, shape }, side) => (
          <View
            key={side}
            className={`flex-1 rounded-chip p-2 ${side === 0 ? 'bg-soft' : 'border border-dashed border-edge'}`}
          >
            <Text variant="secondary">{side === 0 ? t('sync.conflict.kept') : loser}</Text>
            {shape ? (
              <Outline
                shape={shape}
                other={versions[1 - side]?.shape ?? []}
                closed={key === 'polygon'}
                label={text}
              />
            ) : (
              <Text selectable>{text}</Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Both versions of an entry that two people changed. It stays until its user has answered. */
export function ConflictCard({ entry }: { entry: QueuedEntry }) {
  const { farm, wording, table, id, stored, title } = useEntry(entry);
  const { t } = wording;
  const authorName = useAuthorName();
  const { queue } = useWorkspace().local;
  const repository = useRepository(table);
  const { run } = useAction();

  const conflicts = entry.changes.map(({ lastError }) => {
    const { losing = {}, oursLost = false, by } = lastError ?? {};
    const name = by ? authorName(by) : t('sync.conflict.someone');
    const kept = pick(stored, Object.keys(losing));
    const differences = compareParts(wording, table, stored, [
      kept,
      joinParts(table, kept, losing),
    ]);
    return { losing, oursLost, name, differences };
  });
  const dismiss = () => queue.remove(entry.changes.map(({ key }) => key));
  const preferLosing = async () => {
    await repository.putBack(
      id,
      conflicts.reduce<Fields>((all, { losing }) => joinParts(table, all, losing), {}),
    );
    await dismiss();
  };

  return (
    <Card
      title={title}
      caption={[t('sync.conflict.title'), farm.name].filter(Boolean).join(' · ')}
      actions={
        <>
          <Button
            kind="outline"
            label={t('sync.conflict.keep')}
            onPress={() => run(() => dismiss().catch(toastFailure))}
          />
          {canChange(farm, table, stored) && (
            <Button
              kind="outline"
              label={t('sync.conflict.useLosing')}
              onPress={() => run(() => preferLosing().catch(toastFailure))}
            />
          )}
        </>
      }
    >
      {conflicts.map(({ oursLost, name, differences }) => (
        <View key={String(oursLost)}>
          <Notice
            tone="warning"
            message={t(oursLost ? 'sync.conflict.oursLost' : 'sync.conflict.theirsLost', { name })}
          />
          {differences.map((difference) => (
            <Versions
              key={difference.key}
              difference={difference}
              loser={oursLost ? t('sync.conflict.yours') : name}
            />
          ))}
        </View>
      ))}
      <Text variant="secondary">{t('sync.conflict.inHistory')}</Text>
    </Card>
  );
}
