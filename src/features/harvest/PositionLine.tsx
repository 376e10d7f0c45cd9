import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { ask, confirm } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { PinPicker } from '@/parts/map';
import { openLocationSettings } from '@/services/location';
import { useRow } from '@/stores/rows';

import { FactRow } from './FactRow';
import { isBackdated, isGood } from './find';
import { NearbyButton } from './NearbyButton';
import type { FindForm } from './useFindForm';
import { listed, useFindWords } from './useFindWords';

/** Phones that are allowed only approximate location report a kilometre or more. */
const APPROXIMATE_M = 1000;

function stateOf({ find, at, position, gps }: FindForm) {
  if (find.awaits?.fix === 'next') return position ? 'capturing' : 'searching';
  if (find.source === 'none') return find.returned ? undefined : 'none';
  if (find.source === 'gps' && isBackdated(find, at)) return 'otherTime';
  if (!position) return find.heldAt === null || find.awaits ? 'searching' : 'missed';
  // The settings are to blame only while the phone still gives nothing better.
  const best = Math.min(position.accuracyM ?? 0, gps.shown?.accuracyM ?? 0);
  if (best >= APPROXIMATE_M) return 'approximate';
  if (!isGood(position)) return 'weak';
  if (find.source === 'given') return undefined;
  return find.heldAt === null ? 'following' : 'held';
}

const NEEDS_A_FIX = ['searching', 'capturing', 'missed'];
const WARNINGS = ['approximate', 'weak', 'missed', 'otherTime'];

export function PositionLine({ form, locked = false }: { form: FindForm; locked?: boolean }) {
  const t = useT();
  const words = useFindWords();
  const plot = useRow('plots', form.plotId);
  const [pinning, setPinning] = useState(false);
  const { find, position, gps, send } = form;
  const state = stateOf(form);
  const fault = NEEDS_A_FIX.includes(state ?? '') && gps.problem !== 'searching' && gps.problem;
  const searching = state === 'searching' || state === 'capturing';
  const fact = fault
    ? t(`phone.location.${fault}`)
    : searching
      ? t('harvest.searching')
      : words.position(position);

  /** A find that has come back was dug elsewhere, more likely than not. */
  const mayMove = async (action: string) =>
    !find.returned ||
    !position ||
    confirm({ title: t('finds.moveTitle'), message: t('finds.moveMessage'), action });

  async function capture() {
    if (await mayMove(t('finds.moveHere'))) send({ type: 'capture' });
  }

  async function choose() {
    const remedy = fault || (state === 'approximate' && 'denied');
    const settings = remedy && remedy !== 'failed' && openLocationSettings?.bind(null, remedy);
    const chosen = await ask<(() => unknown) | undefined>({
      title: t('harvest.position'),
      message: remedy ? t(`phone.remedy.${remedy}`) : undefined,
      answers: [
        ...(settings ? [{ label: t('harvest.openSettings'), value: settings }] : []),
        { label: t('map.dropPin'), value: () => setPinning(true) },
        { label: t('harvest.noLocation'), value: () => send({ type: 'noLocation' }) },
        { label: t('common.cancel'), value: undefined, kind: 'quiet' },
      ],
    });
    chosen?.();
  }

  return (
    <View className="flex-row items-center border-b border-line">
      <FactRow
        icon={position ? 'map-pin' : 'map-pin-off'}
        name={t('harvest.position')}
        fact={listed(fact, plot?.name)}
        hint={state && !locked ? t(`harvest.positionHints.${fault ? 'denied' : state}`) : undefined}
        warns={Boolean(fault) || WARNINGS.includes(state ?? '')}
        onPress={locked ? undefined : () => void choose()}
      />
      {!locked && (
        <View className="border-l border-line">
          <IconButton
            icon="locate-fixed"
            colour="brand"
            label={t('harvest.capture')}
            onPress={capture}
          />
        </View>
      )}
      {!locked && <NearbyButton />}
      {pinning && (
        <PinPicker
          start={position}
          onClose={() => setPinning(false)}
          onPick={(point) => {
            setPinning(false);
            send({ type: 'pin', point });
          }}
        />
      )}
    </View>
  );
}
