import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { NumberKind } from '@/domain/numbers';

import { Chip } from '../Chip';
import { Text } from '../Text';
import { TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'inputMode' | 'multiline'> {
  kind: NumberKind;
}

/** A number as it is typed. One that can be read in two ways offers both. */
export function NumberField({ kind, ...input }: Props) {
  const t = useT();
  const typed = useFormat().read(input.value, kind);
  const whole = kind === 'count' || kind === 'grams';
  return (
    <View>
      <TextField {...input} inputMode={whole ? 'numeric' : 'decimal'} />
      {typed.problem === 'ambiguousNumber' && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary">{t('input.whichNumber')}</Text>
          {typed.readings.map((reading) => (
            <Chip key={reading} label={reading} onPress={() => input.onChange(reading)} />
          ))}
        </View>
      )}
    </View>
  );
}
