import { useState } from 'react';

import { OptionSheet } from '@/components/form/OptionSheet';
import type { Option } from '@/components/form/Segments';
import { GroupRow } from '@/components/Group';
import type { IconName } from '@/components/icons';
import { useT } from '@/core/i18n';

interface Props<Value> {
  icon: IconName;
  label: string;
  options: readonly Option<Value>[];
  value: Value | 'system';
  onChange: (value: Value | 'system') => void;
}

/** A setting that follows the device until one of its options is picked. */
export function SettingRow<Value>({ icon, label, options, value, onChange }: Props<Value>) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const offered: Option<Value | 'system'>[] = [
    { value: 'system', label: t('more.system') },
    ...options,
  ];
  return (
    <>
      <GroupRow
        icon={icon}
        label={label}
        value={offered.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={offered}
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
