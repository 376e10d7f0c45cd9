import { useT, type Translate } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import type { FieldDefinition, FieldValues } from '@/domain/fields';
import { useDays } from '@/stores/rows';

const SHOWN = 10;

/** The values of the farm's entries of one type, latest first. */
export function useEarlierValues(typeId: string): FieldValues[] {
  return useDays('activities').flatMap(({ rows }) =>
    rows.filter((row) => row.typeId === typeId).map(({ values }) => values),
  );
}

export interface Suggestion {
  text: string;
  /** The latest entry that had it. */
  entry?: FieldValues;
}

/** Each value once under its search text, as it was last spelt, and then the usual ones. */
function knownValues(earlier: readonly FieldValues[], field: FieldDefinition, t: Translate) {
  const spellings = new Map<string, Suggestion>();
  for (const entry of earlier) {
    const text = entry[field.key];
    if (typeof text === 'string' && !spellings.has(text)) spellings.set(text, { text, entry });
  }
  const usual = field.usual ? t(`activities.${field.usual}`, { returnObjects: true }) : {};
  const offered = Object.values<string>(usual).map((text) => ({ text }));
  const known = new Map<string, Suggestion>();
  for (const suggestion of [...spellings.values(), ...offered]) {
    const key = searchText(suggestion.text);
    if (!known.has(key)) known.set(key, suggestion);
  }
  return [...known];
}

function useKnownValues(earlier: readonly FieldValues[], field: FieldDefinition) {
  return knownValues(earlier, field, useT());
}

/** The farm's earlier values of a text field that match what is typed, latest first. */
export function useSuggestions(
  earlier: readonly FieldValues[],
  field: FieldDefinition,
  typed: string,
): Suggestion[] {
  const wanted = searchText(typed.trim());
  return useKnownValues(earlier, field)
    .filter(([key]) => key.includes(wanted))
    .slice(0, SHOWN)
    .map(([, suggestion]) => suggestion);
}
