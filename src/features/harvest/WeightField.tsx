import { useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { inputBox } from '@/components/form/Field';
import { useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

import { catchDigits } from './catchDigits';
import { useRoom } from './KeypadLayout';
import type { FindForm } from './useFindForm';

interface Props {
  form: FindForm;
  /** The label of the bag that is on the scale. */
  bag?: string | null | undefined;
  onEnter: () => void;
}

export function WeightField({ form, bag, onEnter }: Props) {
  const t = useT();
  const format = useFormat();
  const tall = useRoom() === 'tall';
  const field = useRef<TextInput>(null);
  const { id, weight, isTotal } = form.find;
  const label = t(isTotal ? 'finds.totalWeight' : 'harvest.weight');
  useAnnouncement(weight);
  useEffect(() => {
    field.current?.focus();
    return field.current ? catchDigits(field.current) : undefined;
  }, [id]);

  return (
    <View testID="weight" className={inputBox(form.error)}>
      <View className={bag ? 'max-w-[50%]' : 'max-w-[40%]'}>
        <Text
          variant={bag ? 'large' : 'strong'}
          tone={bag ? 'brand' : 'muted'}
          numberOfLines={bag ? 1 : 2}
          maxFontSizeMultiplier={1.3}
        >
          {bag || label}
        </Text>
        {isTotal && /^\d+$/.test(weight) && (
          <Text variant="caption">{format.kilograms(Number(weight))}</Text>
        )}
      </View>
      <TextInput
        ref={field}
        aria-label={label}
        value={weight}
        onChangeText={(typed) => form.send({ type: 'typed', weight: typed })}
        onSubmitEditing={onEnter}
        blurOnSubmit={false}
        autoComplete="off"
        // The keypad stands in for the phone's keyboard.
        inputMode="none"
        maxFontSizeMultiplier={1}
        className={`min-w-0 flex-1 p-0 text-right font-strong text-ink web:outline-none ${tall ? 'h-20' : 'h-[54px]'} ${weight.length > 5 ? 'text-[32px]' : tall ? 'text-[56px]' : 'text-[42px]'}`}
      />
      <Text variant="large" tone="muted" maxFontSizeMultiplier={1.3}>
        g
      </Text>
    </View>
  );
}
