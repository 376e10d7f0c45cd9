import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Field, type FieldProps } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useT } from '@/core/i18n';
import { rangeOf, type FieldDefinition } from '@/domain/fields';

import { useSuggestions } from './useSuggestions';

const MAX_SEGMENTS = 6;

interface Props extends FieldProps {
  typeId: string;
  field: FieldDefinition;
  value: string;
  onChange: (text: string) => void;
  autoFocus: boolean;
}

function NumberValue({ field, label, optional, error, value, onChange, autoFocus }: Props) {
  const t = useT();
  const input = { label, optional, error, value, onChange, autoFocus };
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <TextField {...input} unit={field.unit} inputMode={field.whole ? 'numeric' : 'decimal'} />
      </View>
      {/* A phone's decimal keypad has no minus. The padding is the height of the label. */}
      {rangeOf(field).min < 0 && (
        <View className="pt-[26px]">
          <Chip
            label="±"
            accessibleName={t('activities.flipSign', { label })}
            onPress={() => onChange(value.startsWith('-') ? value.slice(1) : `-${value}`)}
          />
        </View>
      )}
    </View>
  );
}

function TextValue({ typeId, field, ...input }: Props) {
  const suggestions = useSuggestions(typeId, field, input.value);
  return (
    <View>
      <TextField {...input} />
      <View className="-mx-4">
        <ChipRow>
          {suggestions.map((value) => (
            <Chip
              key={value}
              label={value}
              selected={value === input.value}
              onPress={() => input.onChange(value)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

function ChoiceValue({ field, label, optional, error, value, onChange }: Props) {
  const t = useT();
  // An old entry may hold an option that the type no longer offers.
  const options = [...new Set([...(field.options ?? []), value, ''])].map((option) => ({
    value: option,
    label: option || t('common.none'),
  }));
  const frame = { label, optional, error };
  const choice = { options, value, onChange };
  if (options.length > MAX_SEGMENTS) return <SelectField {...frame} {...choice} />;
  return (
    <Field {...frame}>
      <Segments label={label} {...choice} />
    </Field>
  );
}

const INPUTS = { number: NumberValue, text: TextValue, choice: ChoiceValue };

/** The input for any field of a built-in or custom type. */
export function ValueField(props: Props) {
  const Input = INPUTS[props.field.kind];
  return <Input {...props} />;
}
