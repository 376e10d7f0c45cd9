import { useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { inputBox } from '@/components/form/Field';
import { useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

import { catchDigits } from './catchDigits';
import type { FindForm } from './useFindForm';

interface Props {
  form: FindForm;
  tall: boolean;
  onEnter: () => void;
}

export function WeightField({ form, tall, onEnter }: Props) {
  const t = useT();
  const field = useRef<TextInput>(null);
  const { id, weight } = form.find;
  useAnnouncement(weight);
  useEffect(() => {
    field.current?.focus();
    return field.current ? catchDigits(field.current) : undefined;
  }, [id]);

  return (
    <View className={inputBox(form.error)}>
      <Text variant="strong" tone="muted">
        {t('harvest.weight')}
      </Text>
      <TextInput
        ref={field}
        aria-label={t('harvest.weight')}
        value={weight}
        onChangeText={(typed) => form.typeWeight(() => typed)}
        onSubmitEditing={onEnter}
        blurOnSubmit={false}
        autoComplete="off"
        // The keypad stands in for the phone's keyboard.
        inputMode="none"
        maxFontSizeMultiplier={1}
        className={`min-w-0 flex-1 p-0 text-right font-strong text-ink web:outline-none ${tall ? 'h-20 text-[56px]' : 'h-[54px] text-[42px]'}`}
      />
      <Text variant="large" tone="muted">
        g
      </Text>
    </View>
  );
}
