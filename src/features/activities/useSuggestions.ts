import { useT, type Translate } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import type { DayRows } from '@/db/timeline';
import type { FieldDefinition } from '@/domain/fields';
import type { Activity } from '@/domain/rows';
import { useDays } from '@/stores/rows';

const SHOWN = 10;

/** Each value once under its search text, as it was last spelt, and then the usual ones. */
function knownValues(
  days: readonly DayRows<Activity>[],
  typeId: string,
  { key, usual }: FieldDefinition,
  t: Translate,
) {
  const spellings = new Set<string>();
  for (const { rows } of days) {
    for (const row of rows) {
      const value = row.typeId === typeId && row.values[key];
      if (typeof value === 'string') spellings.add(value);
    }
  }
  const offered = usual ? Object.values(t(`activities.${usual}`, { returnObjects: true })) : [];
  const known = new Map<string, string>();
  for (const value of [...spellings, ...offered]) {
    const text = searchText(value);
    if (!known.has(text)) known.set(text, value);
  }
  return [...known];
}

function useKnownValues(typeId: string, field: FieldDefinition) {
  return knownValues(useDays('activities'), typeId, field, useT());
}

/** The farm's earlier values of a text field that match what is typed, latest first. */
export function useSuggestions(typeId: string, field: FieldDefinition, typed: string): string[] {
  const wanted = searchText(typed.trim());
  return useKnownValues(typeId, field)
    .filter(([text]) => text.includes(wanted))
    .slice(0, SHOWN)
    .map(([, value]) => value);
}
