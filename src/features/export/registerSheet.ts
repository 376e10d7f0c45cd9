import { fieldLabel } from '@/core/describe';
import type { NotebookDay } from '@/core/notebook/days';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { Activity } from '@/domain/rows';

import { ID, whenColumns } from './entriesSheet';
import { sheetOf, withUnit, type Column } from './sheet';

const [, , , , , TREATMENT] = BUILT_IN_TYPES;

type RegisterColumn = Column<Activity> & { required?: true };

/** The required ones are what Regulation (EU) 2023/564 has a professional user record. */
function registerColumns(vocabulary: Vocabulary): RegisterColumn[] {
  const { t, plots } = vocabulary;
  const plotOf = ({ plotId }: Activity) => plots.get(plotId ?? '');
  const value = (key: (typeof TREATMENT)['fields'][number]['key'], width: number) => ({
    title: t(`activities.fields.${key}`),
    width,
    cell: ({ values }: Activity) => values[key],
  });
  const area = value('areaHa', 9);
  const [required, under] = [{ required: true }, { onPaper: 'under' }] as const;
  return [
    ...whenColumns(vocabulary),
    { ...value('product', 20), ...required },
    { ...value('authorisationNumber', 12), ...required, ...under },
    { ...value('dose', 8), kind: 'number', ...required },
    { ...value('unit', 8), ...required, ...under },
    { title: t('common.plot'), width: 20, cell: (one) => plotOf(one)?.name, ...required },
    {
      title: fieldLabel(t, 'reference'),
      width: 20,
      cell: (one) => plotOf(one)?.reference,
      ...required,
      ...under,
    },
    { ...area, title: withUnit(area.title, 'ha'), kind: 'number', ...required },
    {
      title: t('exporting.register.crop'),
      width: 13,
      cell: (one) => plotOf(one)?.hostSpecies,
      ...required,
    },
    value('target', 13),
    value('applicator', 16),
    { ...value('licenceNumber', 12), ...under },
    value('equipment', 13),
    { title: t('common.notes'), width: 18, cell: ({ notes }) => notes },
  ];
}

/** Every treatment, oldest first. Its last column names the required fields that an entry lacks. */
export function registerSheet(days: readonly NotebookDay[], vocabulary: Vocabulary) {
  const { t } = vocabulary;
  const columns = registerColumns(vocabulary);
  const lacking = (treatment: Activity) =>
    columns
      .filter(({ required, cell }) => required && (cell(treatment) ?? '') === '')
      .map(({ title }) => title)
      .join(', ');
  const treatments = days
    .flatMap(({ activities }) => activities.filter(({ typeId }) => typeId === TREATMENT.id))
    .reverse();
  const incomplete = treatments
    .map((treatment) => ({ treatment, lacks: lacking(treatment) }))
    .filter(({ lacks }) => lacks);
  const last = { title: t('exporting.register.lacks'), width: 22, cell: lacking };
  const title = t('exporting.subjects.register.name');
  return {
    ...sheetOf(title, [...columns, ID, last], treatments.length, () => treatments),
    flagsRows: true,
    notes: [
      ...(incomplete.length > 0
        ? [t('exporting.register.incomplete', { count: incomplete.length })]
        : []),
      t('exporting.register.disclaimer'),
    ],
    incomplete,
  };
}
