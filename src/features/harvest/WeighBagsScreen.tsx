import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { canCreate } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';

import { FindScreen } from './FindScreen';
import { StatusStrip, type Status } from './StatusStrip';
import { useBags, type Bag } from './useBags';
import { useWeighing } from './useWeighing';

function AllWeighed({ status }: { status?: Status | undefined }) {
  const t = useT();
  const { run, failure } = useAction();
  return (
    <Screen
      kind="modal"
      title={t('harvest.bags')}
      dock={<Button label={t('common.done')} onPress={goBack} />}
    >
      <View className="gap-2 px-4 pt-2">
        {status && <StatusStrip status={status} run={run} />}
        <Notice tone="danger" message={failure} />
      </View>
      <EmptyState icon="scale" message={t('harvest.allWeighed')} />
    </Screen>
  );
}

function Weighing({ first }: { first: Bag }) {
  const t = useT();
  const { bag, count, form, receipt, changed, save, skip, discard } = useWeighing(first);
  const status = receipt && {
    ...receipt,
    action: receipt.undo && { label: t('common.undo'), act: receipt.undo },
  };
  if (!bag) return <AllWeighed status={status} />;
  return (
    <FindScreen
      title={t('harvest.bag', { label: bag.label })}
      tally={<Text variant="secondary">{t('harvest.toWeigh', { count })}</Text>}
      form={form}
      changed={changed}
      status={
        status ?? { icon: 'scale', title: t('harvest.weighBag'), detail: t('harvest.keepsPlace') }
      }
      main={{ label: t('harvest.saveAndNext'), act: save }}
      side={count > 1 ? { label: t('harvest.skip'), act: skip } : undefined}
      trash={{ label: t('common.discard'), act: discard }}
    />
  );
}

export function WeighBagsScreen() {
  const t = useT();
  const bags = useBags();
  const [first] = useState(() => bags.inOrder()[0]);
  return (
    <Allowed when={canCreate(useFarm().role, 'harvests')} title={t('harvest.bags')}>
      {first ? <Weighing first={first} /> : <AllWeighed />}
    </Allowed>
  );
}
