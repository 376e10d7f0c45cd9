import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { SubmitContext } from '@/components/form/formContexts';
import { Heading } from '@/components/Group';
import { LONG_LIST } from '@/components/longList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import type { Dig } from '@/domain/rows';
import { useDayLabel } from '@/parts/farm';
import { useSyncRefresh } from '@/parts/sync';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useFarmStatus } from '@/stores/rows';

import { basketsOf, withLabel } from './bagOrder';
import { DigRow } from './DigRow';
import { useOpenBags } from './useBags';
import { listed } from './useFindWords';

/** The farm's open bags, whoever dug them. */
export function BagsScreen() {
  const t = useT();
  const dayLabel = useDayLabel();
  const authorName = useAuthorName();
  const { role, timeZone } = useFarm();
  const open = useOpenBags();
  const loading = useFarmStatus() === 'loading';
  const [typed, setTyped] = useState('');
  /** Null until the user starts to choose bags for one weighing. */
  const [ticked, setTicked] = useState<string[] | null>(null);
  const weighs = canCreate(role, 'harvests');
  const baskets = basketsOf(withLabel(open, typed), timeZone);
  const shown = baskets.flatMap(({ bags }) => bags);
  const together = open.filter(({ id }) => ticked?.includes(id));

  function weigh(bags: readonly Dig[]) {
    setTyped('');
    setTicked(null);
    router.push({ pathname: '/finds/scale', params: { bags: bags.map(({ id }) => id).join() } });
  }

  function choose(bag: Dig) {
    if (!ticked) return weigh([bag]);
    setTyped('');
    setTicked(ticked.includes(bag.id) ? ticked.filter((id) => id !== bag.id) : [...ticked, bag.id]);
  }

  const dock = ticked ? (
    <>
      <Button kind="secondary" label={t('common.cancel')} onPress={() => setTicked(null)} />
      <Button
        className="flex-1"
        label={t('bags.weighTogether', { count: together.length })}
        disabled={together.length === 0}
        onPress={() => weigh(together)}
      />
    </>
  ) : (
    <>
      {open.length > 1 && (
        <Button
          kind="secondary"
          className="flex-1"
          label={t('bags.several')}
          onPress={() => setTicked([])}
        />
      )}
      <Button
        className="flex-1"
        label={t('bags.inOrder')}
        disabled={shown.length === 0}
        onPress={() => weigh(shown.slice(0, 1))}
      />
    </>
  );

  return (
    <Screen
      title={t('harvest.bags')}
      dock={weighs && open.length > 0 && <View className="flex-row gap-2">{dock}</View>}
    >
      {open.length > 0 && (
        <View className="gap-2 px-4 pt-3">
          <SubmitContext value={() => weighs && shown.length === 1 && shown.forEach(choose)}>
            <TextField
              label={t('bags.find')}
              value={typed}
              onChange={setTyped}
              autoCapitalize="characters"
              autoCorrect={false}
              submits
            />
          </SubmitContext>
          <Notice message={weighs ? ticked && t('bags.severalHint') : t('bags.othersWeigh')} />
        </View>
      )}
      <FlashList
        // The list's layouts must not outlive a search that shortens it.
        key={typed}
        data={baskets.flatMap((basket) => [basket, ...basket.bags])}
        extraData={ticked}
        keyExtractor={(item) => ('bags' in item ? item.day + item.digger : item.id)}
        getItemType={(item) => ('bags' in item ? 'basket' : 'bag')}
        {...LONG_LIST}
        keyboardShouldPersistTaps="handled"
        refreshControl={useSyncRefresh()}
        ListEmptyComponent={
          loading ? (
            <Loading />
          ) : (
            <EmptyState
              icon="scale"
              message={
                open.length > 0 ? t('bags.noSuchBag', { label: typed }) : t('harvest.allWeighed')
              }
            />
          )
        }
        renderItem={({ item }) => (
          <View className={`px-4 pb-2 ${'bags' in item ? 'pt-3' : ''}`}>
            {'bags' in item ? (
              <Heading aside={t('bags.count', { count: item.bags.length })}>
                {listed(authorName(item.digger), dayLabel(item.day, 'short'))}
              </Heading>
            ) : (
              <DigRow
                dig={item}
                ticked={ticked?.includes(item.id)}
                onPress={weighs ? () => choose(item) : undefined}
              />
            )}
          </View>
        )}
      />
    </Screen>
  );
}
