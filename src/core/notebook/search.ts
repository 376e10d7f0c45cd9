import { dayOf, makeDay, monthOf, wallClockOf, type Day } from '@/domain/calendar';
import type { FieldDefinition } from '@/domain/fields';
import { remembered } from '@/domain/remembered';
import { HARVEST_FLAGS, type Activity, type Harvest } from '@/domain/rows';
import { treeKey } from '@/domain/trees';

import { searchText } from '../searchText';
import type { Entry } from './days';
import { FACETS, HARVEST_TYPE, NONE } from './facets';
import type { Vocabulary } from './vocabulary';

/** A number with its marks, or a run of letters in any script. */
const WORD = /\d+(?:[.,:]\d+)*|[^\s\d!-/:-@[-`{-~·–—«»“”¿¡]+/g;
const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;

const wordsOf = (text: string): string[] =>
  (searchText(text).match(WORD) ?? []).map((word) => word.replace(/^0+(?=\d)/, ''));

/** A text as it is searched. The spaces let a pattern ask for the start or the end of a word. */
const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

/** Numbers and short words count only whole: 1 is not 10, and "a" is not in every name. */
const edge = (word = '') => (word.length <= 2 || /^\d/.test(word) ? ' ' : '');

function patternOf(typed: string): string {
  const words = wordsOf(typed);
  return edge(words[0]) + words.join(' ') + edge(words.at(-1));
}

const monthName = (format: Vocabulary['format'], month: number) =>
  format.day(makeDay(2000, month, 1), 'month');

/** Whether one text of an entry holds all of `patterns`. A whole tree label finds that tree only. */
function mentions(
  patterns: readonly string[],
  tree: string | null,
  vocabulary: Vocabulary,
  asksDay = false,
) {
  const { t, names, types, format, timeZone } = vocabulary;
  const holds = (text: string) => {
    const words = spaced(text);
    return patterns.every((pattern) => words.includes(pattern));
  };
  const says = remembered(holds);
  const named = new Set<unknown>();
  for (const [id, name] of names) if (holds(name)) named.add(id);
  const hasDigits = patterns.some((pattern) => /\d/.test(pattern));
  // As it is printed, and as it is typed with either decimal mark.
  const spellings = (value: number) =>
    hasDigits ? [format.number(value), String(value), String(value).replace('.', ',')] : [''];
  const weighs = remembered((grams: number) => spellings(grams).some((one) => holds(`${one} g`)));
  const addsUpTo = remembered(
    (grams: number) =>
      holds(t('finds.totalOf', { weight: format.kilograms(grams) })) ||
      spellings(grams / 1000).some(holds),
  );
  const isOn = remembered((day: Day) =>
    holds(`${day.slice(8)} ${format.day(day, 'monthAndYear')} ${monthName(format, monthOf(day))}`),
  );
  const isAt = remembered((minute: number) => holds(format.time(minute * MINUTE_MS, 'UTC')));
  const asksTime = patterns.some((pattern) => /\d:\d|^ [ap]m $/.test(pattern));
  const flags = HARVEST_FLAGS.filter((flag) => holds(t(`fields.labels.${flag}`)));

  const numberSays = remembered(({ label, unit = '' }: FieldDefinition) =>
    remembered((value: number) => spellings(value).some((one) => says(`${label} ${one} ${unit}`))),
  );
  const valueSays = ({ typeId, values }: Activity) =>
    types.get(typeId)?.fields.some((field) => {
      const value = values[field.key];
      if (typeof value !== 'number') return value !== undefined && says(value);
      return numberSays(field)(hasDigits ? value : 0);
    });
  const isNamed = named.size > 0 ? (id: unknown) => named.has(id) : () => false;

  const ownFacts = (entry: Entry) =>
    'typeId' in entry
      ? isNamed(entry.typeId) || valueSays(entry)
      : isNamed(HARVEST_TYPE) ||
        says(entry.species) ||
        isNamed(entry.dogId) ||
        isNamed(entry.species) ||
        isNamed(entry.grade ?? NONE) ||
        (flags.length > 0 && flags.some((flag) => (entry as Harvest)[flag])) ||
        (entry.count && says(String(entry.count))) ||
        ('weightG' in entry
          ? weighs(hasDigits ? entry.weightG : 0) ||
            (entry.isTotal && addsUpTo(entry.weightG)) ||
            isNamed(entry.dugBy)
          : isNamed(entry.condition));

  return (entry: Entry): boolean =>
    Boolean(
      isNamed(entry.plotId) ||
      isNamed(entry.createdBy) ||
      (entry.notes && says(entry.notes)) ||
      (entry.tree && (tree ? FACETS.tree(entry) === tree : says(entry.tree))) ||
      (asksTime &&
        isAt(Math.floor(wallClockOf(entry.occurredAt, timeZone) / MINUTE_MS) % DAY_MINUTES)) ||
      (asksDay && !(entry as Harvest).isSeasonTotal && isOn(dayOf(entry.occurredAt, timeZone))) ||
      ownFacts(entry),
    );
}

/** The query's words. "R3 1" is one, a tree's label, unless R3 is part of a name on the farm. */
function termsOf(query: string, names: readonly string[]): string[] {
  const isNamed = (word: string) => names.some((name) => name.includes(patternOf(word)));
  return searchText(query)
    .replace(/(^| )([a-z]+\d+) (\d+)(?= |$)/g, (all, start: string, row: string, place: string) =>
      isNamed(row) ? all : `${start}${row}-${place}`,
    )
    .split(/\s+/)
    .filter((term) => wordsOf(term).length > 0);
}

/** The tests that an entry passes if it mentions every word of the query, in any order. */
export function searchTests(query: string, vocabulary: Vocabulary): ((entry: Entry) => boolean)[] {
  const names = [...new Set(vocabulary.names.values())].map(spaced);
  const terms = termsOf(query, names);
  // Only beside a month, or 12 would find every twelfth day as well as 12 g.
  const months = Array.from({ length: 12 }, (_, index) =>
    spaced(monthName(vocabulary.format, index + 1)),
  );
  const asksDay = terms.some(
    (term) => /^\D{3}/.test(term) && months.some((month) => month.includes(patternOf(term))),
  );
  const tests = terms.map((term) => {
    const key = treeKey(term);
    const whole = patternOf(term);
    // Letters that name nothing yet are the start of a word, or the list would empty as one types.
    const isStart = /^\D{1,2}$/.test(term) && !names.some((name) => name.includes(whole));
    const pattern = isStart ? whole.trimEnd() : whole;
    return mentions(
      [pattern],
      key && /\d-/.test(key) && !/[.,:]/.test(term) ? key : null,
      vocabulary,
      asksDay,
    );
  });

  // A name that is typed in full must be found in one place: "plot 2" is not 2 mm on Plot 1.
  const typed = new Set(terms.flatMap(wordsOf));
  for (const name of names) {
    const words = name.trim().split(' ');
    if (words.length > 1 && words.some(edge) && words.every((word) => typed.has(word))) {
      tests.push(mentions(words.map(patternOf), null, vocabulary));
    }
  }
  return tests;
}
