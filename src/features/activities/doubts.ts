import type { Format } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldSet, FieldValues } from '@/domain/fields';
import type { Activity, Plot } from '@/domain/rows';
import { millimetresOf, rainOf } from '@/domain/totals';

import { hectaresOf } from './severalPlots';
import { isIrrigation } from './water';

const [IRRIGATION, RAINFALL] = BUILT_IN_TYPES;

/** A boundary drawn by thumb is easily a tenth out. */
const AREA_SLACK = 1.1;

interface Entry {
  type: FieldSet;
  values: FieldValues;
  /** Its plots, each with its share. */
  parts: readonly { plot: Plot; values: FieldValues }[];
  /** The values of the farm's entries of this type, latest first. */
  earlier: readonly FieldValues[];
}

/** A product's number stays in the form when another name is typed over the product. */
function numbersOwner({ values, earlier }: Entry): string | undefined {
  const { authorisationNumber, product } = values;
  if (authorisationNumber === undefined) return undefined;
  const owners = earlier
    .filter((other) => other.authorisationNumber === authorisationNumber)
    .map((other) => String(other.product));
  return owners.map(searchText).includes(searchText(String(product))) ? undefined : owners[0];
}

/** What is allowed in an entry's values, but is probably a slip. */
export function valueDoubts(entry: Entry, t: Translate, format: Format): string[] {
  const { type, values, parts } = entry;
  const plot = parts.length === 1 ? parts[0]?.plot : undefined;
  const doubts: string[] = [];
  if (isIrrigation(type) && Object.values(values).every((value) => value === 0))
    doubts.push(t('activities.noWater'));
  for (const { key, unit = '', likelyMax = Infinity, perPlot } of type.fields) {
    const value = values[key];
    if (typeof value !== 'number') continue;
    const amount = `${format.number(value)} ${unit}`;
    if (value > likelyMax) doubts.push(t('activities.veryMuch', { amount }));
    if (perPlot === 'area' && plot && value > hectaresOf(plot) * AREA_SLACK) {
      const area = `${format.number(hectaresOf(plot))} ${unit}`;
      doubts.push(t('activities.largerThanPlot', { amount, name: plot.name, area }));
    }
  }
  const depths = parts.map(
    (part) => millimetresOf({ ...part, typeId: IRRIGATION.id, plotId: null }, part.plot) ?? 0,
  );
  const depth = isIrrigation(type) && !('mm' in values) && Math.max(0, ...depths);
  if (depth && depth > (IRRIGATION.fields[2].likelyMax ?? Infinity))
    doubts.push(t('activities.veryMuch', { amount: `${format.number(depth, 0)} mm` }));
  const product = numbersOwner(entry);
  if (product) doubts.push(t('activities.numberOfAnother', { product }));
  return doubts;
}

/** Two members easily read the same gauge. `sameDay` are the farm's other entries of that day. */
export function rainDoubt(
  typeId: string,
  plotIds: readonly string[],
  sameDay: readonly Activity[],
  t: Translate,
  format: Format,
) {
  const rows = sameDay.filter(({ plotId }) =>
    plotId ? plotIds.includes(plotId) : plotIds.length === 0,
  );
  const mm = typeId === RAINFALL.id && rainOf([{ rows }])?.mm;
  return mm ? t('activities.rainAlready', { amount: `${format.number(mm, 1)} mm` }) : undefined;
}
