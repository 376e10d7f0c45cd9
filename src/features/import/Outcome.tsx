import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { describeRow, type Wording } from '@/core/describe';
import { useT } from '@/core/i18n';
import type { ImportReport, RowNote } from '@/domain/imports';
import type { Table } from '@/domain/rows';
import { fromWire } from '@/domain/wire';
import { useWording } from '@/stores/useWording';

import { useImportWords } from './useImportWords';

const NAMES_SHOWN = 40;

export function Headline({
  caption,
  figure,
  children,
}: {
  caption: string;
  figure: string;
  children?: ReactNode;
}) {
  return (
    <View className="gap-1 rounded-card border border-line bg-card p-4">
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {caption}
      </Text>
      <Text variant="large">{figure}</Text>
      {children}
    </View>
  );
}

/** The count and the sums, and all that the import does besides adding the rows. */
export function Outcome({ report }: { report: ImportReport }) {
  const { t, format, farm } = useWording();
  const { area } = useImportWords();
  const { weightG, count, mm, litres, areaM2, income, expense } = report.sums;
  const money = (label: string, cents: number) =>
    t('common.labelled', { label, value: format.money(cents, farm.currency) });
  const sums = [
    weightG && `${format.kilograms(weightG, 0)} (${format.grams(weightG)})`,
    count && t('importing.truffles', { count }),
    mm && t('importing.rain', { mm: format.number(mm, 2) }),
    litres && t('importing.water', { litres: format.number(litres, 0) }),
    areaM2 && area(areaM2),
    income && money(t('accounting.income'), income),
    expense && money(t('accounting.expenses'), expense),
    report.photos && t('importing.photos', { count: report.photos }),
  ].filter((sum) => typeof sum === 'string');

  const created = (table: 'plots' | 'dogs' | 'activityTypes') => {
    const names = report.creates.filter((row) => row.table === table).map(({ name }) => name);
    const listed = [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])];
    return (
      names.length > 0 &&
      t(`importing.creates.${table}`, { count: names.length, names: listed.join(', ') })
    );
  };
  const notes = Object.entries(report.notes) as [RowNote, number][];
  const tables = Object.entries(report.addedTo) as [Table, number][];

  return (
    <>
      <Headline
        caption={t(report.id ? 'importing.imported' : 'importing.toAdd')}
        figure={
          report.added > 0
            ? t('importing.entries', { count: report.added })
            : t('importing.nothingNew')
        }
      >
        {sums.map((sum) => (
          <Text key={sum}>{sum}</Text>
        ))}
      </Headline>
      {tables.length > 1 && (
        <Group>
          {tables.map(([table, rows]) => (
            <GroupRow key={table} label={t(`sync.tables.${table}`)} value={format.number(rows)} />
          ))}
        </Group>
      )}
      <Notice message={created('plots')} />
      <Notice message={created('dogs')} />
      <Notice message={created('activityTypes')} />
      <Notice message={report.takesSettings && t('importing.takesSettings')} />
      {notes.map(([note, rows]) => (
        <Notice
          key={note}
          tone={note === 'future' ? 'warning' : 'muted'}
          message={t(`importing.notes.${note}`, { count: rows })}
        />
      ))}
    </>
  );
}

export function FirstRows({ report: { first, creates } }: { report: ImportReport }) {
  const t = useT();
  const own = useWording();
  const wording: Wording = {
    ...own,
    rowOf: (table, id) => creates.find((row) => row.id === id) ?? own.rowOf(table, id),
  };
  if (first.length === 0) return null;
  return (
    <Group caption={t('importing.firstRows')}>
      {first.map(({ row, sheet, table, values }, index) => (
        <View key={index} className="gap-1 px-4 py-3">
          <Text variant="label" tone="muted">
            {sheet && `${sheet} · `}
            {t('importing.row', { row: String(row) })}
          </Text>
          <View className="flex-row flex-wrap gap-x-4">
            {describeRow(wording, table, fromWire(values)).map(({ key, label, text }) => (
              <Text key={key} variant="secondary" tone="ink" className="max-w-full">
                <Text variant="secondary">{label} </Text>
                {text}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Group>
  );
}
