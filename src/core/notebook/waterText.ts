import type { Format } from '../format';
import type { Translate } from '../i18n';
import { daysBetween, seasonLabel, type Day } from '@/domain/calendar';
import { millimetresIn, type seasonsBesideSummers, type Water } from '@/domain/totals';

/** A dash for nothing logged, and a star where irrigations could not be counted. */
export const millimetresText = (mm: number | null, unmeasured: number, format: Format): string =>
  (mm === null ? '–' : format.number(mm, 1)) + (unmeasured > 0 ? '*' : '');

export const waterTitles = (t: Translate) =>
  (['rain', 'irrigation', 'total'] as const).map((key) => `${t(`water.${key}`)} (mm)`);

export const waterCells = (water: Water, format: Format) => [
  millimetresText(water.rainMm, 0, format),
  millimetresText(water.irrigationMm, water.unmeasured, format),
  millimetresText(millimetresIn(water), water.unmeasured, format),
];

export function summerTable(
  crops: ReturnType<typeof seasonsBesideSummers>,
  startMonth: number,
  t: Translate,
  format: Format,
) {
  return {
    columns: [t('common.season'), t('water.kgPerHectare'), ...waterTitles(t).slice(0, 2)],
    rows: crops.map(({ season, kgPerHectare, water }) => [
      seasonLabel(season, startMonth),
      kgPerHectare === null ? '–' : format.number(kgPerHectare, 2),
      ...waterCells(water, format).slice(0, 2),
    ]),
    unmeasured: crops.some(({ water }) => water.unmeasured > 0),
  };
}

export function drySpellText(lastDay: Day | undefined, today: Day, t: Translate): string {
  if (!lastDay) return t('water.notLogged');
  return lastDay === today
    ? t('common.today')
    : t('water.days', { count: daysBetween(lastDay, today) });
}
