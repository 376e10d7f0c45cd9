import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { PinPicker } from '@/parts/map';
import { openLocationSettings } from '@/services/location';
import { useRow } from '@/stores/rows';

import { FactRow } from './FactRow';
import { withoutLocation, withPin } from './find';
import type { FindForm } from './useFindForm';
import { listed, useFindWords } from './useFindWords';

/** Phones that are allowed only approximate location report a kilometre or more. */
const APPROXIMATE_M = 1000;

function stateOf({ find, position, denied }: FindForm) {
  const following = find.occurredAt === null;
  const accuracyM = position?.accuracyM ?? 0;
  if (find.source === 'gps' && (!position || (find.capturing && !following))) {
    if (denied) return 'denied';
    return position ? 'capturing' : 'searching';
  }
  if (find.source === 'none') return 'none';
  if (find.source === 'gps' && accuracyM >= APPROXIMATE_M) return 'approximate';
  if (accuracyM > LIMITS.warnAccuracyM) return 'weak';
  if (find.source === 'fixed' || !position) return undefined;
  return following ? 'following' : 'held';
}

export function PositionLine({ form }: { form: FindForm }) {
  const t = useT();
  const words = useFindWords();
  const plot = useRow('plots', form.plotId);
  const [pinning, setPinning] = useState(false);
  const { position, update } = form;
  const state = stateOf(form);
  const searching = state === 'searching' || state === 'capturing';
  const needsSettings = state === 'denied' || state === 'approximate';
  const fact =
    state === 'denied'
      ? t('harvest.denied')
      : searching
        ? t('harvest.searching')
        : words.position(position);

  async function choose() {
    const settings = needsSettings && openLocationSettings;
    const chosen = await ask<(() => unknown) | undefined>({
      title: t('harvest.position'),
      message: needsSettings ? t('harvest.allowLocation') : undefined,
      answers: [
        ...(settings ? [{ label: t('harvest.openSettings'), value: settings }] : []),
        { label: t('map.dropPin'), value: () => setPinning(true) },
        { label: t('harvest.noLocation'), value: () => update(withoutLocation) },
        { label: t('common.cancel'), value: undefined, kind: 'quiet' },
      ],
    });
    chosen?.();
  }

  return (
    <View className="flex-row items-center">
      <FactRow
        icon={position ? 'map-pin' : 'map-pin-off'}
        name={t('harvest.position')}
        fact={listed(fact, plot?.name)}
        hint={state && t(`harvest.positionHints.${state}`)}
        warns={needsSettings || state === 'weak'}
        onPress={() => void choose()}
      />
      <View className="border-l border-line">
        <IconButton
          icon="locate-fixed"
          colour="brand"
          label={t('harvest.capture')}
          onPress={form.capture}
        />
      </View>
      {pinning && (
        <PinPicker
          start={position}
          onClose={() => setPinning(false)}
          onPick={(point) => {
            setPinning(false);
            update((find) => withPin(find, point));
          }}
        />
      )}
    </View>
  );
}
