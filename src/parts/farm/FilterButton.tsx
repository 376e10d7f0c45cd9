import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { OptionSheet } from '@/components/form/OptionSheet';
import type { Option } from '@/components/form/Segments';
import { useT } from '@/core/i18n';

interface Props<Value> {
  label: string;
  /** The option that turns the filter off. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** On the chip instead of the chosen option's label. */
  shown?: string | undefined;
  onChange: (value: Value | null) => void;
}

export function FilterButton<Value>({
  label,
  anyLabel,
  options,
  value,
  shown,
  onChange,
}: Props<Value>) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const chosen = shown ?? options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={chosen ?? label}
        accessibleName={t('common.labelled', { label, value: chosen ?? anyLabel })}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          chosen={[value]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
