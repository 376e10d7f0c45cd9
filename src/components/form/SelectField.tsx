import { useState } from 'react';

import { useT } from '@/core/i18n';

import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, inputBox, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import type { Option } from './Segments';

interface OpenerProps {
  label: string;
  shown: string | undefined;
  onPress: () => void;
  icon?: IconName;
  error?: string | undefined;
}

/** Looks like an input, and opens a list or a picker. */
export function Opener({ label, shown, onPress, icon = 'chevron-down', error }: OpenerProps) {
  const t = useT();
  const value = shown ?? t('common.choose');
  return (
    <Tappable
      role="button"
      aria-label={t('common.labelled', { label, value })}
      onPress={onPress}
      className={`${inputBox(error)} py-2 active:bg-soft`}
    >
      <Text tone={shown ? 'ink' : 'muted'} className="flex-1">
        {value}
      </Text>
      <Icon name={icon} size={18} colour="muted" />
    </Tappable>
  );
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ options, value, onChange, ...field }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <Opener
        label={field.label}
        shown={chosen?.label}
        error={field.error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          chosen={chosen ? [chosen.value] : []}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </Field>
  );
}
