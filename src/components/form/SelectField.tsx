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

interface Choice<Value> extends FieldProps {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SelectProps<Value> extends Choice<Value> {
  shown: string | undefined;
  options: () => readonly Option<Value>[];
}

function Select<Value>({ shown, options, value, onChange, ...field }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <Opener label={field.label} shown={shown} error={field.error} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options()}
          chosen={value === undefined ? [] : [value]}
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

export function SelectField<Value>({
  options,
  ...field
}: Choice<Value> & { options: readonly Option<Value>[] }) {
  const shown = options.find(({ value }) => value === field.value)?.label;
  return <Select {...field} shown={shown} options={() => options} />;
}

export interface ListFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
  labelOf: (value: string) => string;
  /** Asked for only when the list opens. */
  options: () => Option<string>[];
}

/** A choice among hundreds. What is chosen heads the list, even if the list lacks it. */
export function ListField({ labelOf, options, ...field }: ListFieldProps) {
  const chosen = { value: field.value, label: labelOf(field.value) };
  function withChosenFirst() {
    const all = options();
    const listed = all.find(({ value }) => value === chosen.value);
    return [listed ?? chosen, ...all.filter((option) => option !== listed)];
  }
  return <Select {...field} shown={chosen.label} options={withChosenFirst} />;
}
