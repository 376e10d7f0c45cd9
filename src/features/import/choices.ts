import type { Destination, ImportChoices, Question } from '@/domain/imports';

/** The address of the call, with everything that the user has decided. */
export function importPath(
  farmId: string,
  parameters: ImportChoices & { into: Destination; name: string; preview?: 1 },
): string {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
      return `${key}=${encodeURIComponent(text)}`;
    });
  return `/farms/${farmId}/imports?${query.join('&')}`;
}

export function withAnswer(
  choices: ImportChoices,
  { choice, field = '' }: Question,
  value: string,
): ImportChoices {
  // The fields of another type are other fields.
  if (choice === 'type') return { ...choices, type: value, columns: undefined, fill: undefined };
  const byField = choice === 'columns' || choice === 'fill';
  return { ...choices, [choice]: byField ? { ...choices[choice], [field]: value } : value };
}

export interface Source {
  heading: string | null;
  /** For rows that lack a value; empty for none. */
  fill: string;
}

export function withSource(
  choices: ImportChoices,
  field: string,
  { heading, fill }: Source,
): ImportChoices {
  const others = Object.entries(choices.fill ?? {}).filter(([key]) => key !== field);
  return {
    ...choices,
    columns: { ...choices.columns, [field]: heading },
    fill: Object.fromEntries(fill.trim() ? [...others, [field, fill]] : others),
  };
}

/** 1, 2, 3, 7 is `1-3,7`. */
export function asRanges(numbers: readonly number[]): string {
  const all = new Set(numbers);
  const lastOfRun = (number: number): number => {
    while (all.has(number + 1)) number++;
    return number;
  };
  return [...all]
    .filter((number) => !all.has(number - 1))
    .sort((a, b) => a - b)
    .map((first) => (all.has(first + 1) ? `${first}-${lastOfRun(first)}` : String(first)))
    .join();
}
