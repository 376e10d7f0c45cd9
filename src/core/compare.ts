import { withParts, type Fields } from '@/domain/edits';
import type { LatLng } from '@/domain/geometry';
import { declarationOf, type Table } from '@/domain/rows';

import { describeRow, type Wording } from './describe';

export interface Version {
  text: string;
  shape?: LatLng[];
}

export interface Difference {
  key: string;
  label: string;
  versions: [Version, Version];
}

/** How two versions of some of a row's parts read, field by field. */
export function compareParts(
  wording: Wording,
  table: Table,
  row: Fields,
  sides: [Fields, Fields],
): Difference[] {
  const { t } = wording;
  const kindOf = (key: string) => declarationOf(table).fields[key]?.kind;
  // Of a type's fields, only those that the parts name.
  const rest = table === 'activityTypes' ? { ...row, fields: [] } : row;
  const [first = [], second = []] = sides.map((parts) =>
    describeRow(wording, table, withParts(table, rest, parts)),
  );
  const labels = new Map([...first, ...second].map(({ key, label }) => [key, label]));
  const differences = [...labels].flatMap(([key, label]): Difference[] => {
    const versions = [first, second].map((described, side) => ({
      text: described.find((field) => field.key === key)?.text ?? t('common.none'),
      ...(kindOf(key) === 'shape' && { shape: (sides[side]?.[key] ?? []) as LatLng[] }),
    })) as [Version, Version];
    const readsTheSame = versions[0].text === versions[1].text;
    const isPictured = key in sides[0] && (kindOf(key) === 'shape' || kindOf(key) === 'photo');
    return readsTheSame && !isPictured ? [] : [{ key, label, versions }];
  });
  if (!('deletedAt' in sides[0]) || !sides[0].deletedAt === !sides[1].deletedAt) return differences;
  const versions = sides.map(({ deletedAt }) => ({
    text: t(deletedAt ? 'common.deleted' : 'history.notDeleted'),
  })) as [Version, Version];
  return [{ key: 'deletedAt', label: t('history.entry'), versions }, ...differences];
}
