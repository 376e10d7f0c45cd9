import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

const ROWS = ['123', '456', '789'];
/** One more than any weight has, so that a slip is refused instead of cut short. */
const MAX_DIGITS = 5;
// The keys share the height that is left, and give some up before the form would scroll.
const ROW = 'min-h-12 grow basis-12 flex-row gap-1';
const KEY =
  'flex-1 items-center justify-center rounded-control border border-edge px-1 web:select-none';
const DIGIT = `${KEY} bg-card active:bg-soft`;
const COMMAND = `${KEY} bg-soft active:opacity-70`;

interface Props {
  onType: (next: (weight: string) => string) => void;
  /** Takes the place beside the zero. */
  corner: { label: string; onPress: () => void } | undefined;
}

export function Keypad({ onType, corner }: Props) {
  const t = useT();
  const key = (digit: string) => (
    <Tappable
      repeats
      key={digit}
      role="button"
      className={DIGIT}
      onPress={() => onType((weight) => (weight + digit).slice(0, MAX_DIGITS))}
    >
      <Text variant="large">{digit}</Text>
    </Tappable>
  );
  return (
    <View className="max-h-[400px] grow gap-1">
      {ROWS.map((row) => (
        <View key={row} className={ROW}>
          {[...row].map(key)}
        </View>
      ))}
      <View className={ROW}>
        {corner ? (
          <Tappable role="button" className={COMMAND} onPress={corner.onPress}>
            <Text variant="label" tone="brand" className="text-center">
              {corner.label}
            </Text>
          </Tappable>
        ) : (
          <View className={`${KEY} opacity-0`} />
        )}
        {key('0')}
        <Tappable
          repeats
          role="button"
          aria-label={t('harvest.erase')}
          className={COMMAND}
          onPress={() => onType((weight) => weight.slice(0, -1))}
        >
          <Icon name="delete" size={26} />
        </Tappable>
      </View>
    </View>
  );
}
