import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import type { Destination, ImportReport, Skipped } from '@/domain/imports';

import { useImportWords } from './useImportWords';

function byReason(skipped: Skipped[]): [Skipped, ...Skipped[]][] {
  const reasons = new Map<string, [Skipped, ...Skipped[]]>();
  for (const row of skipped) {
    const key = `${row.code} ${row.field}`;
    if (!reasons.get(key)?.push(row)) reasons.set(key, [row]);
  }
  return [...reasons.values()];
}

interface Props {
  report: ImportReport;
  into: Destination;
  /** Fills this field's empty cells from the row above. */
  onRepeat?: (field: string) => void;
}

/** Every row that is left out, under its reason. */
export function SkippedRows({ report, into, onRepeat }: Props) {
  const t = useT();
  const { fieldName } = useImportWords(report.layout?.typeId);
  const [open, setOpen] = useState<[Skipped, ...Skipped[]]>();
  const { skipped } = report;
  if (skipped.length === 0) return null;

  const reasonOf = ({ code, field }: Skipped) =>
    field
      ? t('common.labelled', { label: fieldName(field), value: t(`problems.${code}`) })
      : t(`problems.${code}`);
  const placeOf = ({ row, table, sheet }: Skipped) => {
    if (table) return `${t(`sync.tables.${table}`)} ${row}`;
    const place = t(into === 'plots' ? 'importing.shape' : 'importing.row', { row: String(row) });
    return sheet ? `${sheet} · ${place}` : place;
  };
  const undated = skipped.find(
    ({ code, field }) => code === 'required' && (field === 'occurredAt' || field === 'date'),
  )?.field;
  const caption = t('importing.skipped', { count: skipped.length });
  const areHeavy = skipped.some(({ code, value }) => code === 'weightRange' && Number(value) > 1);

  return (
    <>
      <Group caption={caption}>
        {byReason(skipped).map((rows) => (
          <GroupRow
            key={reasonOf(rows[0])}
            label={reasonOf(rows[0])}
            value={
              rows.length === 1 ? placeOf(rows[0]) : t('importing.rows', { count: rows.length })
            }
            onPress={() => setOpen(rows)}
          />
        ))}
      </Group>
      <Notice message={into === 'harvests' && !report.id && areHeavy && t('importing.heavyHint')} />
      {undated && onRepeat && (
        <Button kind="outline" label={t('importing.dateAbove')} onPress={() => onRepeat(undated)} />
      )}
      {open && (
        <Sheet
          title={t('importing.skipped', { count: open.length })}
          onClose={() => setOpen(undefined)}
        >
          <FlatList
            tabIndex={0}
            data={open}
            contentContainerClassName="p-4"
            ListHeaderComponent={
              <Text variant="strong" className="pb-2">
                {reasonOf(open[0])}
              </Text>
            }
            renderItem={({ item }) => (
              <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line py-2">
                <Text>{placeOf(item)}</Text>
                <Text tone="muted" className="max-w-full">
                  {item.value}
                </Text>
              </View>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
