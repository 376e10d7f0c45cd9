import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { SchemeContext } from '@/core/theme';
import { isDay } from '@/domain/calendar';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { ClockInputProps } from './clockInputTypes';
import { Opener } from './SelectField';

/** The picker runs in UTC, so that the phone's own zone cannot shift what the user picks. */
function asUtc({ mode, value }: ClockInputProps) {
  if (!value) return new Date(now());
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`);
}

/** A picker gives only whole values; see the web twin. */
export const focusFaultyClock = (): boolean => false;

export function ClockInput(props: ClockInputProps) {
  const { label, mode, value, onChange } = props;
  const t = useT();
  const format = useFormat();
  const scheme = use(SchemeContext);
  const [picking, setPicking] = useState<Date | null>(null);
  const close = () => setPicking(null);
  // Android's dialog outlives the render that opened it, and the form may change meanwhile.
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => {
    latestOnChange.current = onChange;
  });

  function choose(picked: Date) {
    close();
    const text = picked.toISOString();
    latestOnChange.current(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
  }

  function open() {
    if (Platform.OS !== 'android') return setPicking(asUtc(props));
    // As a component, Android's picker jumps back to its first value on every render.
    DateTimePickerAndroid.open({
      mode,
      value: asUtc(props),
      timeZoneName: 'UTC',
      onValueChange: (_, date) => choose(date),
    });
  }

  const time = value ? format.time(asUtc(props).getTime(), 'UTC') : undefined;
  const picker = picking && { mode, value: picking, timeZoneName: 'UTC' };
  return (
    <>
      <Opener
        label={label}
        shown={isDay(value) ? format.day(value) : time}
        icon={mode === 'date' ? 'calendar-days' : 'clock'}
        onPress={open}
      />
      {picker && (
        <Sheet
          title={label}
          onClose={close}
          dock={<Button label={t('common.done')} onPress={() => choose(picker.value)} />}
        >
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            onValueChange={(_, date) => setPicking(date)}
          />
        </Sheet>
      )}
    </>
  );
}
