import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Segments } from '@/components/form/Segments';
import { TextField } from '@/components/form/TextField';
import { Heading } from '@/components/Group';
import { useT } from '@/core/i18n';
import { FIELD_KINDS, TOTAL_METHODS, totalMethodOf } from '@/domain/fields';

import { fieldOf, type FieldInput } from './fieldInputs';

interface Props {
  title: string;
  field: FieldInput;
  autoFocus: boolean;
  errorOf: (name: keyof FieldInput) => string | undefined;
  onChange: (field: FieldInput) => void;
  onRemove: () => void;
}

export function FieldEditor({ title, field, autoFocus, errorOf, onChange, onRemove }: Props) {
  const t = useT();
  const input = (name: 'label' | 'unit' | 'options') => ({
    label: t(`types.${name}`),
    value: field[name],
    error: errorOf(name),
    onChange: (text: string) => onChange({ ...field, [name]: text }),
  });
  return (
    <View
      role="group"
      aria-label={title}
      className="gap-3 rounded-card border border-line p-3 pt-0"
    >
      <View className="-mb-3 -mr-3 flex-row items-center justify-between">
        <Heading>{title}</Heading>
        <IconButton icon="x" label={t('types.removeField')} onPress={onRemove} />
      </View>
      <TextField autoFocus={autoFocus} {...input('label')} />
      <Segments
        label={t('common.kind')}
        options={FIELD_KINDS.map((value) => ({ value, label: t(`types.kinds.${value}`) }))}
        value={field.kind}
        onChange={(kind) => onChange({ ...field, kind })}
      />
      {field.kind === 'number' && (
        <>
          <TextField optional autoCapitalize="none" {...input('unit')} />
          <Field label={t('types.total')}>
            <Segments
              label={t('types.total')}
              options={TOTAL_METHODS.map((value) => ({ value, label: t(`types.${value}`) }))}
              value={totalMethodOf(fieldOf(field))}
              onChange={(total) => onChange({ ...field, total })}
            />
          </Field>
        </>
      )}
      {field.kind === 'choice' && (
        <TextField multiline hint={t('types.optionsHint')} {...input('options')} />
      )}
    </View>
  );
}
