import type { Format } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { searchText } from '@/core/searchText';
import type { FieldSet, FieldValues } from '@/domain/fields';
import type { Plot } from '@/domain/rows';

import { hectaresOf } from './severalPlots';
import { isIrrigation } from './water';

/** A boundary drawn by thumb is easily a tenth out. */
const AREA_SLACK = 1.1;

interface Entry {
  type: FieldSet;
  values: FieldValues;
  /** Its one plot. */
  plot: Plot | undefined;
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
  const { type, values, plot } = entry;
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
  const product = numbersOwner(entry);
  if (product) doubts.push(t('activities.numberOfAnother', { product }));
  return doubts;
}
