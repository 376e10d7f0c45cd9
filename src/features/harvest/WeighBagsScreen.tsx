import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { buzzSaved } from '@/core/haptics';
import { useT } from '@/core/i18n';
import { useDraftShelf, useDrafts } from '@/stores/drafts';
import { useRepository } from '@/stores/rows';

import { BAG, type Find } from './find';
import { FindFields } from './FindFields';
import { useFindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

interface Props {
  bag: Find & { label: string };
  left: number;
  onSkip: () => void;
}

function Weighing({ bag, left, onSkip }: Props) {
  const t = useT();
  const words = useFindWords();
  const form = useFindForm(() => bag);
  const harvests = useRepository('harvests');
  const shelf = useDraftShelf(BAG);
  const { run, failure } = useAction();
  useLeaveGuard(form.find.weight !== bag.weight);

  async function save() {
    const values = await form.validated();
    if (!values) return;
    await harvests.create({ ...values, id: bag.id });
    buzzSaved();
  }
  async function discard() {
    if (
      await confirm({
        title: t('harvest.discardBag'),
        action: t('common.discard'),
        destructive: true,
      })
    ) {
      await shelf.remove(bag.id);
    }
  }

  return (
    <Screen
      kind="modal"
      title={t('harvest.bag', { label: bag.label })}
      actions={<IconButton icon="trash" label={t('common.discard')} onPress={() => run(discard)} />}
      dock={
        <View className="flex-row gap-2">
          <Button
            kind="secondary"
            className="flex-1"
            label={t('harvest.skip')}
            disabled={left < 2}
            onPress={onSkip}
          />
          <Button className="flex-[2]" label={t('harvest.saveAndNext')} onPress={() => run(save)} />
        </View>
      }
    >
      <FindFields
        form={form}
        failure={failure}
        onEnter={() => void run(save)}
        status={
          <Text variant="label">{`${words.when(bag.occurredAt ?? 0)} · ${t('harvest.toWeigh', { count: left })}`}</Text>
        }
      />
    </Screen>
  );
}

export function WeighBagsScreen() {
  const t = useT();
  const bags = useDrafts(BAG)
    .map(({ value }) => value)
    .sort((a, b) => a.number - b.number);
  const [after, setAfter] = useState(0);
  const bag = bags.find(({ number }) => number > after) ?? bags[0];
  if (bag)
    return (
      <Weighing key={bag.id} bag={bag} left={bags.length} onSkip={() => setAfter(bag.number)} />
    );
  return (
    <Screen kind="modal" title={t('harvest.weighLater')}>
      <EmptyState icon="scale" message={t('harvest.allWeighed')} />
    </Screen>
  );
}
