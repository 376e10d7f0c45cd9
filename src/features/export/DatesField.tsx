import { useState } from 'react';

import { Field } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { useT } from '@/core/i18n';
import type { DayRange } from '@/domain/calendar';
import { RangeFields, useDatePresets } from '@/parts/farm';

interface Props {
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
}

export function DatesField({ range, onChange }: Props) {
  const t = useT();
  const { ranges, options, chosen } = useDatePresets(range);
  const [typing, setTyping] = useState(chosen === 'custom');
  const label = t('notebook.dates.label');
  return (
    <>
      <Field label={label}>
        <Segments<typeof chosen>
          label={label}
          options={[{ value: null, label: t('notebook.dates.all') }, ...options]}
          value={typing ? 'custom' : chosen}
          onChange={(picked) => {
            setTyping(picked === 'custom');
            onChange(picked === 'custom' ? (range ?? ranges.thisSeason) : picked && ranges[picked]);
          }}
        />
      </Field>
      {typing && range && <RangeFields range={range} onChange={onChange} />}
    </>
  );
}
