import { useLocalSearchParams } from 'expo-router';

import { confirmUnlikely } from '@/components/form/confirmUnlikely';
import { DayField } from '@/components/form/DateFields';
import { Segments } from '@/components/form/Segments';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { findsSoldBy, NOT_A_SALE } from '@/domain/accounts';
import { manages } from '@/domain/roles';
import { SCHEMAS, TRANSACTION_KINDS, type Transaction, type Values } from '@/domain/rows';
import {
  Absent,
  Allowed,
  PlotField,
  useDeleteWithUndo,
  useDoubts,
  useKeptForm,
} from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { useFarm, useToday } from '@/stores/farm';
import { useEditing, useRepository } from '@/stores/rows';

import { CategoryField } from './CategoryField';
import { SaleFields } from './SaleFields';

interface Props {
  title: string;
  row?: Transaction;
  store: (values: Values<'transactions'>, id: string) => Promise<void>;
}

function TransactionForm({ title, row, store }: Props) {
  const t = useT();
  const format = useFormat();
  const doubts = useDoubts();
  const { currency } = useFarm();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo('transactions');
  const form = useKeptForm({
    kind: 'transaction',
    edits: row?.id,
    fresh: () => ({
      kind: row?.kind ?? 'income',
      date: row?.date ?? today,
      category: row?.category ?? '',
      amountCents: row ? format.moneyInput(row.amountCents, currency) : '',
      description: row?.description ?? '',
      plotId: row?.plotId ?? null,
      buyer: row?.buyer ?? '',
      weightG: String(row?.weightG ?? ''),
      harvestIds: row ? [...findsSoldBy(row)] : [],
    }),
  });
  const { kind, date, harvestIds } = form.values;

  async function save() {
    const links = { harvestIds: harvestIds.length > 0 ? harvestIds : null };
    const input = {
      ...form.values,
      ...(kind === 'income' ? links : { ...NOT_A_SALE, weightG: '' }),
    };
    const values = form.check(SCHEMAS.transactions, input, {
      amountCents: 'cents',
      weightG: 'grams',
    });
    if (!values || !(await confirmUnlikely(doubts.day(date, row?.date)))) return false;
    return store(values, form.id);
  }

  return (
    <FormScreen
      title={title}
      form={form}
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
      <NumberField
        label={t('accounting.amount')}
        unit={currency}
        kind="cents"
        {...form.field('amountCents')}
      />
      <CategoryField kind={kind} {...form.field('category')} />
      <DayField
        label={t('common.date')}
        value={date}
        onChange={(day) => day && form.change({ date: day })}
      />
      {kind === 'income' && <SaleFields form={form} />}
      <PlotField {...form.field('plotId')} />
      <TextField
        label={t('accounting.description')}
        optional
        multiline
        {...form.field('description')}
      />
      <HistoryLink table="transactions" id={row?.id} />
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
        store={(values, id) => transactions.create({ ...values, id })}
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
