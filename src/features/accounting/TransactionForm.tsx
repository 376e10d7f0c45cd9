import { useLocalSearchParams } from 'expo-router';

import { DayField } from '@/components/form/DateFields';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormValues } from '@/components/form/useFormValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { problemTexts, typedNumberText } from '@/core/problemText';
import { parseNumber } from '@/domain/numbers';
import { checkForm } from '@/domain/problems';
import { manages } from '@/domain/roles';
import { SCHEMAS, TRANSACTION_KINDS, type Transaction, type Values } from '@/domain/rows';
import { Absent, Allowed, PlotField, useDeleteWithUndo } from '@/parts/farm';
import { newId } from '@/services/ids';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository } from '@/stores/rows';

import { HarvestLinksField } from './HarvestLinksField';

interface Props {
  title: string;
  row?: Transaction;
  store: (values: Values<'transactions'>) => Promise<void>;
}

function TransactionForm({ title, row, store }: Props) {
  const t = useT();
  const { decimalMark } = useFormat();
  const { currency } = useFarm();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo('transactions');
  const form = useFormValues({
    kind: row?.kind ?? 'income',
    date: row?.date ?? today,
    category: row?.category ?? '',
    amount: row ? (row.amountCents / 100).toFixed(2).replace('.', decimalMark) : '',
    description: row?.description ?? '',
    plotId: row?.plotId ?? null,
    harvestIds: row?.harvestIds ?? [],
  });
  const { kind, date, amount, harvestIds } = form.values;

  async function save() {
    const typed = parseNumber(amount, 'cents', decimalMark);
    const { values, problems } = checkForm(SCHEMAS.transactions, {
      ...form.values,
      amountCents: typed.problem ? null : typed.value,
      harvestIds: kind === 'income' && harvestIds.length > 0 ? harvestIds : null,
    });
    if (!problems) return store(values);
    const errors = problemTexts(t, problems);
    form.setErrors({ ...errors, amount: typedNumberText(t, typed) ?? errors.amountCents });
    return false;
  }

  return (
    <FormScreen
      title={title}
      changed={form.changed}
      onSave={save}
      onDelete={row && (() => deleteWithUndo(row.id, { title: t('accounting.deleteTitle') }))}
    >
      <Segments
        label={t('common.kind')}
        options={TRANSACTION_KINDS.map((value) => ({
          value,
          label: t(`accounting.kinds.${value}`),
        }))}
        {...form.field('kind')}
      />
      <TextField
        label={t('accounting.amount')}
        unit={currency}
        inputMode="decimal"
        {...form.field('amount')}
      />
      <TextField label={t('accounting.category')} {...form.field('category')} />
      <DayField
        label={t('common.date')}
        value={date}
        onChange={(day) => day && form.change({ date: day })}
      />
      <PlotField {...form.field('plotId')} />
      {kind === 'income' && <HarvestLinksField soldOn={date} {...form.field('harvestIds')} />}
      <TextField
        label={t('accounting.description')}
        optional
        multiline
        {...form.field('description')}
      />
    </FormScreen>
  );
}

export function NewTransactionScreen() {
  const title = useT()('accounting.add');
  const transactions = useRepository('transactions');
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      <TransactionForm
        title={title}
        store={(values) => transactions.create({ ...values, id: newId() })}
      />
    </Allowed>
  );
}

export function EditTransactionScreen() {
  const title = useT()('accounting.edit');
  const editing = useEditing('transactions', useLocalSearchParams<{ id: string }>().id);
  return (
    <Allowed when={manages(useFarm().role)} title={title}>
      {editing ? (
        <TransactionForm title={title} row={editing.row} store={(values) => editing.save(values)} />
      ) : (
        <Absent title={title} />
      )}
    </Allowed>
  );
}
