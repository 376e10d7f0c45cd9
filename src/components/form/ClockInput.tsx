import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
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

  function choose(picked: Date) {
    close();
    const text = picked.toISOString();
    onChange(mode === 'date' ? text.slice(0, 10) : text.slice(11, 16));
  }

  const time = value ? format.time(asUtc(props).getTime(), 'UTC') : undefined;
  const picker = picking && { mode, value: picking, timeZoneName: 'UTC' };
  return (
    <>
      <Opener
        label={label}
        shown={isDay(value) ? format.day(value) : time}
        icon={mode === 'date' ? 'calendar-days' : 'clock'}
        onPress={() => setPicking(asUtc(props))}
      />
      {picker && Platform.OS === 'android' && (
        <DateTimePicker {...picker} onValueChange={(_, date) => choose(date)} onDismiss={close} />
      )}
      {picker && Platform.OS === 'ios' && (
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
