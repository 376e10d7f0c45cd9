import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useFarmStatus, useRepository } from '@/stores/rows';
import { useLive } from '@/stores/useLive';

import { bagAfter, basketsOf } from './bagOrder';
import { StatusStrip, type Status } from './StatusStrip';
import { useOpenBags } from './useBags';
import { Weighing, type Weighed } from './Weighing';

function NoBag({ status }: { status: Status | undefined }) {
  const t = useT();
  const { run, failure } = useAction();
  return (
    <Screen
      kind="modal"
      title={t('harvest.bags')}
      dock={<Button label={t('common.done')} onPress={() => router.dismissTo('/harvest')} />}
    >
      <View className="gap-2 px-4 pt-2">
        {status && <StatusStrip status={status} run={run} />}
        <Notice tone="danger" message={failure} />
      </View>
      {useFarmStatus() === 'loading' ? (
        <Loading />
      ) : (
        <EmptyState icon="scale" message={t('harvest.allWeighed')} />
      )}
    </Screen>
  );
}

/** Goes from bag to bag. The address names those on the scale, so a reload stays with them. */
function Scale() {
  const t = useT();
  const { view, timeZone } = useFarm();
  const harvests = useRepository('harvests');
  const ids = useLocalSearchParams<{ bags?: string }>().bags ?? '';
  const order = basketsOf(useOpenBags(), timeZone).flatMap(({ bags }) => bags);
  const [last, setLast] = useState<Weighed & { undone?: true }>();
  const digs = view.table('digs');
  const known = useLive(digs, () => ids.split(',').every((id) => digs.get(id)));
  const bags = known ? ids.split(',').flatMap((id) => digs.get(id) ?? []) : [];
  const [first] = bags;
  const loading = useFarmStatus() === 'loading';

  async function undo({ finds, bagIds }: Weighed) {
    await harvests.undo(...finds);
    setLast(last && { ...last, undone: true });
    router.setParams({ bags: bagIds });
  }

  const status: Status | undefined = last?.undone
    ? undefined
    : last && { ...last.status, action: { label: t('common.undo'), act: () => undo(last) } };
  if (loading || (!first && order.length === 0)) return <NoBag status={status} />;
  if (!first) return <Redirect href="/finds/weigh" />;
  return (
    <Weighing
      key={ids}
      bags={[first, ...bags.slice(1)]}
      open={order}
      typed={last?.undone && last.bagIds === ids ? last.typed : undefined}
      last={status}
      onNext={(weighed) => {
        if (weighed || last?.undone) setLast(weighed);
        router.setParams({ bags: bagAfter(order, bags)?.id ?? '' });
      }}
    />
  );
}

export function ScaleScreen() {
  const t = useT();
  return (
    <Allowed when={canCreate(useFarm().role, 'harvests')} title={t('harvest.bags')}>
      <Scale />
    </Allowed>
  );
}
