import { createFormat } from '@/core/format';
import { translatedType } from '@/core/describeValues';
import { setLanguage } from '@/core/i18n';
import { mergeDays } from '@/core/notebook/days';
import { createVocabulary } from '@/core/notebook/vocabulary';
import { Timeline } from '@/db/timeline';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';

import { PLOT_A } from './farm';

export const [IRRIGATION, RAINFALL, , , PRUNING, TREATMENT] = BUILT_IN_TYPES.map(({ id }) => id);

const TIME_ZONE = 'Europe/Madrid';
const REGIONS = { en: ['en-GB', '.'], es: ['es-ES', ','], fr: ['fr-FR', ','], it: ['it-IT', ','] };

export const at = (day, time = '10:00') => Date.parse(`${day}T${time}Z`);

let made = 0;
const entry = () => ({
  id: `entry-${made++}`,
  occurredAt: at('2026-01-10'),
  createdBy: 'ana',
  ...{ plotId: null, tree: null, notes: null, deletedAt: null },
});
const dug = () => ({
  ...entry(),
  ...{
    grade: 'first',
    species: 'Tuber melanosporum',
    dogId: null,
    count: null,
    lat: null,
    lng: null,
  },
});

export const find = (values = {}) => ({ ...dug(), weightG: 85, dugBy: null, ...values });
export const dig = (condition, values = {}) => ({ ...dug(), condition, ...values });
export const work = (typeId, values, more = {}) => ({ ...entry(), typeId, values, ...more });
export const plot = (name, values = {}) => ({
  id: name,
  name,
  polygon: PLOT_A,
  treeCount: null,
  deletedAt: null,
  ...values,
});

export function byDay(rows) {
  const timeline = new Timeline(TIME_ZONE);
  for (const row of rows) timeline.add(row);
  return timeline.days();
}

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A farm's entries and words, as the Log's hooks hand them to the pure code. */
export function notebookOf(farm, language = 'en') {
  const { finds = [], digs = [], activities = [], plots = [], dogs = [], types = [] } = farm;
  const [languageTag, decimalSeparator] = REGIONS[language];
  const format = createFormat({ languageTag, languageCode: language, decimalSeparator }, language);
  const t = setLanguage(language, format.number);
  return {
    days: mergeDays(byDay(finds), byDay(digs), byDay(activities)),
    vocabulary: createVocabulary({
      t,
      format,
      timeZone: TIME_ZONE,
      types: byId([...BUILT_IN_TYPES.map((type) => translatedType(type, t)), ...types]),
      plots: byId(plots),
      dogs: byId(dogs),
      members: [
        { userId: 'ana', displayName: 'Ana Ruiz' },
        { userId: 'stefan', displayName: 'Ștefan' },
      ],
    }),
  };
}
