import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import type { FieldErrors } from '@/components/form/useFormValues';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { issueText } from '@/core/problemText';
import { LIMITS } from '@/domain/limits';
import { problemOf, type Problem } from '@/domain/problems';
import { SCHEMAS, type ActivityType, type Values } from '@/domain/rows';
import { useActivityTypes } from '@/features/activities';
import { useKeptForm } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { newId } from '@/services/ids';

import { askAboutUnits } from './askAboutUnits';
import { FieldEditor } from './FieldEditor';
import { fieldInputsOf, fieldOf, fieldsToSave, unitChanges, type FieldInput } from './fieldInputs';
import { IconField } from './IconField';

interface Props {
  title: string;
  saved?: ActivityType;
  onSave: (
    values: Pick<Values<'activityTypes'>, 'name' | 'icon' | 'fields'>,
    id: string,
  ) => Promise<void>;
}

/** The input under which a problem is shown, such as `fields.0.label`. */
const inputAtFault = ({ code, field = '' }: Problem) =>
  code === 'optionsNeeded' ? `${field}.options` : field.split('.').slice(0, 3).join('.');

const sameName = (a: string, b: string) => a.trim().toLowerCase() === b.trim().toLowerCase();

export function TypeForm({ title, saved, onSave }: Props) {
  const t = useT();
  const format = useFormat();
  const types = useActivityTypes();
  const savedFields = saved?.fields ?? [];
  const form = useKeptForm({
    kind: 'type',
    edits: saved?.id,
    fresh: () => ({
      name: saved?.name ?? '',
      icon: saved?.icon ?? 'shapes',
      fields: fieldInputsOf(savedFields),
    }),
  });
  const { fields } = form.values;

  function setFields(next: FieldInput[]) {
    form.change({ fields: next });
    form.setErrors({ name: form.errors.name });
  }

  /** Two tiles, or two inputs of a form, with one name could not be told apart. */
  function repeatedNames() {
    const errors: FieldErrors = {};
    const { name } = form.values;
    const twin = [...types.values()].find(
      (type) => type.id !== saved?.id && !type.deleted && sameName(type.name, name),
    );
    if (twin && name !== saved?.name)
      errors.name = t(twin.offered ? 'types.nameTaken' : 'types.nameArchived');
    fields.forEach(({ label }, index) => {
      if (label.trim() && fields.slice(0, index).some((other) => sameName(other.label, label)))
        errors[`fields.${index}.label`] = t('types.labelTaken');
    });
    return errors;
  }

  /** The values to store, or null once the form shows what is wrong with them. */
  function check(newUnits: readonly string[]) {
    const result = v.safeParse(SCHEMAS.activityTypes, {
      ...form.values,
      fields: fieldsToSave(fields.map(fieldOf), savedFields, newUnits, newId),
    });
    const errors = repeatedNames();
    for (const issue of result.issues ?? []) {
      errors[inputAtFault(problemOf(issue))] ??= issueText(t, format, issue);
    }
    form.setErrors(errors);
    return result.success && Object.keys(errors).length === 0 ? result.output : null;
  }

  async function save() {
    if (!check([])) return false;
    const newUnits = await askAboutUnits(unitChanges(fields.map(fieldOf), savedFields), t);
    const values = newUnits && check(newUnits);
    if (!values) return false;
    return onSave({ name: values.name, icon: values.icon, fields: values.fields }, form.id);
  }

  return (
    <FormScreen title={title} form={form} onSave={save}>
      <TextField label={t('common.name')} autoFocus={!saved} {...form.field('name')} />
      <IconField {...form.field('icon')} />
      {fields.map((field, index) => (
        <FieldEditor
          key={field.key}
          title={t('types.field', { number: index + 1 })}
          field={field}
          autoFocus={!field.label}
          errorOf={(name) => form.errors[`fields.${index}.${name}`]}
          onChange={(next) => setFields(fields.map((one) => (one === field ? next : one)))}
          onRemove={() => setFields(fields.filter((one) => one !== field))}
        />
      ))}
      <Notice tone="danger" message={form.errors.fields} />
      {fields.length < LIMITS.fieldsPerType ? (
        <Button
          kind="outline"
          icon="plus"
          label={t('types.addField')}
          onPress={() =>
            setFields([
              ...fields,
              { key: newId(), label: '', kind: 'number', unit: '', options: '' },
            ])
          }
        />
      ) : (
        <Notice message={t('problems.tooManyFields')} />
      )}
      <Notice message={saved && t('types.keepsOld')} />
      <HistoryLink table="activityTypes" id={saved?.id} />
    </FormScreen>
  );
}
