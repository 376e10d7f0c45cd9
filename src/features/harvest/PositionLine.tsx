import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { ask } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { LIMITS } from '@/domain/limits';
import { PinPicker } from '@/features/map-view';
import { useRow } from '@/stores/rows';

import type { FindForm } from './useFindForm';
import { useFindWords } from './useFindWords';

export function PositionLine({ form }: { form: FindForm }) {
  const t = useT();
  const words = useFindWords();
  const plot = useRow('plots', form.plotId);
  const [pinning, setPinning] = useState(false);
  const { position, denied, find, change } = form;
  const waiting = !position && find.source === 'gps';
  const state = waiting
    ? t(denied ? 'harvest.denied' : 'harvest.searching')
    : words.position(position);
  const tone =
    (waiting && denied) || (position?.accuracyM ?? 0) > LIMITS.warnAccuracyM ? 'warning' : 'ink';

  async function choose() {
    const chosen = await ask<() => void>({
      title: t('harvest.position'),
      answers: [
        { label: t('harvest.dropPin'), value: () => setPinning(true) },
        { label: t('harvest.noLocation'), value: () => change({ source: 'none', position: null }) },
        { label: t('common.cancel'), value: () => undefined, kind: 'quiet' },
      ],
    });
    chosen?.();
  }

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => void choose()}
        className="min-h-12 flex-1 flex-row items-center gap-2 active:opacity-70"
      >
        <Icon name={position ? 'map-pin' : 'map-pin-off'} size={20} colour={tone} />
        <Text variant="secondary" tone={tone} className="shrink">
          {plot ? `${state} · ${plot.name}` : state}
        </Text>
        <Icon name="chevron-down" size={16} colour="muted" />
      </Pressable>
      <IconButton
        icon="locate-fixed"
        colour="brand"
        label={t('harvest.capture')}
        onPress={form.capture}
      />
      {pinning && (
        <PinPicker
          start={position}
          onClose={() => setPinning(false)}
          onPick={({ lat, lng }) => {
            setPinning(false);
            change({ source: 'fixed', position: { lat, lng, accuracyM: null } });
          }}
        />
      )}
    </View>
  );
}
