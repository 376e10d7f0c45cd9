import { use, useState } from 'react';
import { View } from 'react-native';

import { useT } from '@/core/i18n';
import { SchemeContext } from '@/core/theme';

import { Notice } from '../Notice';
import type { ClockInputProps } from './clockInputTypes';

const YEARS = { min: '1900-01-01', max: '2199-12-31' };

/** The form still holds the last whole value, such as the 3 typed on the way to 30 February. */
export function focusFaultyClock(): boolean {
  const faulty = document.querySelector<HTMLElement>(':is([type=date], [type=time]):invalid');
  // Leaving it is what shows its error.
  faulty?.blur();
  faulty?.focus();
  return faulty !== null;
}

export function ClockInput({ label, mode, value, onChange, onClear }: ClockInputProps) {
  const t = useT();
  const colorScheme = use(SchemeContext);
  // While a date is being typed it passes through values that are no date.
  const [typing, setTyping] = useState<{ text: string; over: string | null; left: boolean }>();
  if (typing && typing.over !== value) setTyping(undefined);

  function read({ value: text, validity }: HTMLInputElement, left: boolean) {
    setTyping(validity.valid ? undefined : { text, over: value, left });
    if (!validity.valid || text === (value ?? '')) return;
    if (text) onChange(text);
    else onClear?.();
  }

  const fault = mode === 'date' ? 'problems.invalidDate' : 'problems.required';
  return (
    <View className="gap-1.5">
      <input
        type={mode}
        aria-label={label}
        required={!onClear}
        {...(mode === 'date' && YEARS)}
        value={typing?.text ?? value ?? ''}
        onChange={({ target }) => read(target, false)}
        onBlur={({ target }) => read(target, true)}
        style={{ colorScheme }}
        className={`min-h-12 w-full min-w-0 rounded-control border border-solid bg-card px-3 font-regular text-[16px] text-ink ${typing?.left ? 'border-danger' : 'border-edge'}`}
      />
      <Notice tone="danger" message={typing?.left && t(fault)} />
    </View>
  );
}
