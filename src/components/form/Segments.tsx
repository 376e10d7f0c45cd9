import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string | undefined;
}

interface Props<Value> {
  /** Read out for the group; wrap it in a `Field` to show a label too. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Sits closer, for a screen that has no height for a second line. */
  tight?: boolean;
}

export function Segments<Value>({ label, options, value, onChange, tight }: Props<Value>) {
  const choose = useLatestCallback(onChange);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap ${tight ? 'gap-1' : 'gap-2'}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => choose(option.value)}
            className={`min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-control border ${tight ? 'px-1' : 'px-2'} active:opacity-70 ${chosen ? 'border-brand bg-brand' : 'border-edge bg-card'}`}
          >
            <Text variant="label" tone={chosen ? 'onbrand' : 'ink'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
