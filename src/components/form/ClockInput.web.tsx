import { use, useState } from 'react';

import { SchemeContext } from '@/core/theme';
import { isDay } from '@/domain/calendar';

import type { ClockInputProps } from './clockInputTypes';

export function ClockInput({ label, mode, value, onChange }: ClockInputProps) {
  const colorScheme = use(SchemeContext);
  // While a date is being typed it passes through values that are no date.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ?? value ?? ''}
      onBlur={() => setUnfinished(null)}
      onChange={({ target: { value: typed } }) => {
        const whole = mode === 'date' ? isDay(typed) : typed !== '';
        setUnfinished(whole ? null : typed);
        if (whole) onChange(typed);
      }}
      style={{ colorScheme }}
      className="min-h-12 w-full min-w-0 rounded-control border border-solid border-edge bg-card px-3 font-regular text-[16px] text-ink"
    />
  );
}
