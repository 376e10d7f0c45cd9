import { use } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/core/theme';

import { Text } from '../Text';
import { Field, inputBox, type FieldProps } from './Field';
import { SubmitContext } from './formContexts';
import { useAutoFocus } from './useAutoFocus';

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
>;

interface Props extends FieldProps, InputOptions {
  value: string;
  onChange: (text: string) => void;
  unit?: string | undefined;
  /** Enter saves the form; for a form of one field. */
  submits?: boolean;
}

export function TextField(props: Props) {
  const { label, optional, hint, error, value, onChange, unit, submits, ...options } = props;
  const { muted } = usePalette();
  const focus = useAutoFocus(props.autoFocus === true);
  const submit = use(SubmitContext);
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <View className={inputBox(error)}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submits ? submit : undefined}
          placeholderTextColor={muted}
          textAlignVertical={options.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-[16px] text-ink web:outline-none ${options.multiline ? 'min-h-24' : ''}`}
          {...options}
          {...focus}
        />
        {unit ? <Text tone="muted">{unit}</Text> : null}
      </View>
    </Field>
  );
}
