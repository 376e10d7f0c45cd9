import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

const ROWS = ['123', '456', '789'];
// The keys share the height that is left, and give some up before the form would scroll.
const ROW = 'grow flex-row gap-1';
const KEY =
  'min-h-12 flex-1 items-center justify-center rounded-control border border-edge px-1 web:select-none';
const DIGIT = `${KEY} bg-card active:bg-soft`;
const COMMAND = `${KEY} bg-soft active:opacity-70`;

interface Props {
  onKey: (character: string) => void;
  onErase: () => void;
  /** Beside the zero: one more character, or a command. */
  corner: string | { label: string; onPress: () => void } | undefined;
}

export function Keypad({ onKey, onErase, corner }: Props) {
  const t = useT();
  // So that typing a digit does not draw the keys again.
  const type = useLatestCallback(onKey);
  const erase = useLatestCallback(onErase);
  const command = useLatestCallback(() => typeof corner === 'object' && corner.onPress());
  const commandLabel = typeof corner === 'object' && corner.label;
  const extraKey = typeof corner === 'string' && corner;
  const key = (character: string) => (
    <Tappable
      key={character}
      role="button"
      repeats
      className={DIGIT}
      onPress={() => type(character)}
    >
      <Text variant="large" maxFontSizeMultiplier={1.3}>
        {character}
      </Text>
    </Tappable>
  );
  return (
    <View testID="keypad" className="grow gap-1">
      {ROWS.map((row) => (
        <View key={row} className={ROW}>
          {[...row].map(key)}
        </View>
      ))}
      <View className={ROW}>
        {extraKey && key(extraKey)}
        {commandLabel && (
          <Tappable role="button" className={COMMAND} onPress={command}>
            <Text variant="label" tone="brand" maxFontSizeMultiplier={1.3} className="text-center">
              {commandLabel}
            </Text>
          </Tappable>
        )}
        {!extraKey && !commandLabel && <View className={`${KEY} opacity-0`} />}
        {key('0')}
        <Tappable
          role="button"
          repeats
          aria-label={t('harvest.erase')}
          className={COMMAND}
          onPress={erase}
        >
          <Icon name="delete" size={26} />
        </Tappable>
      </View>
    </View>
  );
}
