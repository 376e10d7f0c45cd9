import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { Activity } from '@/domain/rows';
import {
  fieldTotals,
  groupBy,
  irrigationOf,
  rainOf,
  rowsOf,
  type DayOf,
  type FieldTotal,
  type HarvestFigures,
  type Yield,
} from '@/domain/totals';

import { facetText, type Vocabulary } from './vocabulary';

const [IRRIGATION, RAINFALL, PLANTING, NESTS, PRUNING] = BUILT_IN_TYPES;
const WITH_MAIN_FACTS: string[] = [RAINFALL.id, PLANTING.id, PRUNING.id];

/** Below a kilogram, two decimals say less than the scale did. */
export const GRAMS_SHOWN_BELOW = 1000;

/** A figure in words, for the Log's line of sums, the Summary and the season report. */
export interface Fact {
  label: string;
  /** To stand beside the label. */
  text: string;
  /** To stand alone. */
  chip: string;
  /** Shown even in a line that sums up every type. */
  main?: boolean;
}

/** What is known of a harvest besides its weight. A figure that does not apply is left out. */
export function harvestFacts(figures: HarvestFigures, land: Yield | null, vocabulary: Vocabulary) {
  const { t, format } = vocabulary;
  const { truffles, meanGrams, nestShare, rotten, rottenShare, unripe } = figures;
  const grams = (amount: number) => `${format.number(amount, amount < 10 ? 1 : 0)} g`;
  const percent = (share: number) =>
    t('summary.percent', { amount: format.number(share * 100, share < 0.1 ? 1 : 0) });
  const counted = (count: number, share: number | null) =>
    share === null ? format.number(count) : `${percent(share)} (${format.number(count)})`;
  const texts = {
    truffles: truffles > 0 && format.number(truffles),
    mean: meanGrams && grams(meanGrams),
    perHectare:
      land?.kgPerHectare &&
      t('summary.kgPerHectare', { amount: format.number(land.kgPerHectare, 2) }),
    producing:
      land?.producingShare &&
      `${percent(land.producingShare)} (${t('summary.partOf', {
        part: format.number(land.producing),
        whole: format.number(land.trees),
      })})`,
    unlabelled: land?.producingShare && land.unlabelled > 0 && format.number(land.unlabelled),
    perTree: land?.gramsPerTree && grams(land.gramsPerTree),
    inNests: nestShare && percent(nestShare),
    rotten: rotten > 0 && counted(rotten, rottenShare),
    unripe: unripe > 0 && format.number(unripe),
  };
  return Object.entries(texts).flatMap(([key, text]) =>
    text ? [{ label: t(`summary.figures.${key as keyof typeof texts}`), text }] : [],
  );
}

function fieldFact(
  total: FieldTotal,
  entries: number,
  typeId: string,
  vocabulary: Vocabulary,
): Fact {
  const { t, format } = vocabulary;
  const { field, unit, method, value } = total;
  const figure = [format.number(value, Math.abs(value) < 1 ? 4 : 2), unit]
    .filter(Boolean)
    .join(' ');
  const amount =
    method === 'average' && total.entries > 1 ? t('summary.average', { amount: figure }) : figure;
  const text =
    total.entries < entries ? t('summary.inSome', { amount, count: total.entries }) : amount;
  const { label } = field;
  const count = { count: value };
  if (typeId === PLANTING.id)
    return { label, text, chip: t('notebook.sums.planted', count), main: true };
  if (typeId === PRUNING.id)
    return { label, text, chip: t('notebook.sums.pruned', count), main: true };
  if (typeId === NESTS.id) return { label, text, chip: t('activities.nests', count) };
  return {
    label,
    text,
    chip: typeId === IRRIGATION.id ? text : t('common.labelled', { label, value: text }),
  };
}

function rainFacts(days: readonly DayOf<Activity>[], vocabulary: Vocabulary): Fact[] {
  const { t, format } = vocabulary;
  const rain = rainOf(days);
  if (!rain) return [];
  const depth = (mm: number) => t('water.millimetres', { amount: format.number(mm, 1) });
  const text = rain.isAverage ? t('summary.average', { amount: depth(rain.mm) }) : depth(rain.mm);
  const places = rain.byPlot.map(({ plotId, mm }) => {
    const label = plotId ? facetText(vocabulary, 'plotId', plotId) : t('common.noPlot');
    return { label, text: depth(mm), chip: `${label} ${depth(mm)}` };
  });
  const whole = { label: t('water.rain'), text, chip: text, main: true };
  if (!rain.isAverage) return [whole];
  // A line has room for a few plots. The Summary lists them all.
  return [whole, ...places.map((place) => ({ ...place, main: places.length <= 3 }))];
}

function litresFacts(activities: readonly Activity[], { t, format, plots }: Vocabulary): Fact[] {
  const { entries, litres, leftOut } = irrigationOf(activities, plots);
  if (leftOut === entries) return [];
  const amount = t('notebook.sums.litres', { amount: format.number(litres, litres < 100 ? 1 : 0) });
  const text = leftOut > 0 ? t('summary.leftOut', { amount, count: leftOut }) : amount;
  return [{ label: t('activities.fields.litres'), text, chip: text, main: true }];
}

/** For each type among `days`, in the types' order: its number fields, summed or averaged. */
export function activityFacts(days: readonly DayOf<Activity>[], vocabulary: Vocabulary) {
  const byType = groupBy(rowsOf(days), ({ typeId }) => typeId);
  return [...vocabulary.types.values()].flatMap((type) => {
    const rows = byType.get(type.id);
    if (!rows) return [];
    const own = (fields = type.fields) =>
      fieldTotals({ fields }, rows).map((total) =>
        fieldFact(total, rows.length, type.id, vocabulary),
      );
    const facts = (): Fact[] => {
      if (type.id === RAINFALL.id) return rainFacts(days, vocabulary);
      if (type.id !== IRRIGATION.id) return own();
      // Depths add up on one plot only. Across plots, the litres stand for them.
      const onePlot = rows.every(({ plotId }) => plotId === rows[0]?.plotId);
      const others = type.fields.filter(
        ({ key }) => key === 'minutes' || (key === 'mm' && onePlot),
      );
      return [...litresFacts(rows, vocabulary), ...own(others)];
    };
    const mainFacts = (): Fact[] => {
      if (type.id === IRRIGATION.id) return litresFacts(rows, vocabulary);
      return WITH_MAIN_FACTS.includes(type.id) ? facts().filter(({ main }) => main) : [];
    };
    return [{ id: type.id, name: type.name, entries: rows.length, facts, mainFacts }];
  });
}
