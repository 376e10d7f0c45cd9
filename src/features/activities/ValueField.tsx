import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Field, type FieldProps } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { Segments } from '@/components/form/Segments';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { rangeOf, type FieldDefinition, type FieldValues } from '@/domain/fields';

import { inputName, inputsOf } from './formValues';
import { hectaresOf } from './severalPlots';
import type { ActivityForm } from './useActivityForm';
import { useSuggestions, type Suggestion } from './useEarlierValues';

const MAX_SEGMENTS = 6;

interface Props {
  activity: ActivityForm;
  field: FieldDefinition;
  autoFocus?: boolean;
}

interface InputProps extends Omit<Props, 'autoFocus'> {
  input: FieldProps & { value: string; onChange: (text: string) => void; autoFocus: boolean };
}

function NumberValue({ activity: { parts }, field, input }: InputProps) {
  const t = useT();
  const format = useFormat();
  const { label, value, onChange } = input;
  const wholePlot = field.perPlot === 'area' && parts[0] && hectaresOf(parts[0].plot);
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <NumberField {...input} unit={field.unit} kind={field.whole ? 'count' : 'decimal'} />
        {wholePlot ? (
          <View className="max-w-full self-start">
            <Chip
              label={t('activities.wholePlot', { area: `${format.number(wholePlot)} ha` })}
              selected={value === format.numberInput(wholePlot)}
              onPress={() => onChange(format.numberInput(wholePlot))}
            />
          </View>
        ) : null}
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

function TextValue({ activity: { form, earlier }, field, input }: InputProps) {
  const format = useFormat();
  const suggestions = useSuggestions(earlier, field, input.value);

  function pick({ text, entry }: Suggestion) {
    // Blanks too, or one product would keep the number of another.
    const brought: FieldValues = Object.fromEntries(
      (field.fills ?? []).map((key) => [key, entry?.[key] ?? '']),
    );
    form.change(inputsOf({ ...brought, [field.key]: text }, format));
  }

  return (
    <View>
      <TextField {...input} />
      <View className="-mx-4">
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.text}
              label={suggestion.text}
              selected={suggestion.text === input.value}
              onPress={() => pick(suggestion)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

function ChoiceValue({ field, input: { label, optional, error, value, onChange } }: InputProps) {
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
export function ValueField({ activity, field, autoFocus = false }: Props) {
  const { type, form } = activity;
  const name = inputName(field.key);
  const isAlternative = type.anyOf?.keys.includes(field.key);

  function onChange(text: string) {
    // "Give the water, the minutes or both" stands under the water, and either answers it.
    const water = inputName(form.values.waterInput);
    form.change({ ...(isAlternative && !form.values[water] && { [water]: '' }), [name]: text });
  }

  const Input = INPUTS[field.kind];
  const input = {
    label: field.label,
    optional: !field.required && !isAlternative,
    error: form.errors[name],
    value: form.values[name] ?? '',
    onChange,
    autoFocus,
  };
  return <Input activity={activity} field={field} input={input} />;
}
