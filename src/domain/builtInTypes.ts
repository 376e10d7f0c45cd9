import type { FieldDefinition, FieldSet } from './fields';
import { LIMITS } from './limits';

/** Built-in types belong to no farm; the database knows them by this prefix. */
export const BUILT_IN_ID_PREFIX = '00000000-0000-4000-8000-0000000000';

export interface BuiltInType extends FieldSet {
  id: string;
  key: string;
  icon: string;
}

type Extras = Omit<FieldDefinition, 'key' | 'label' | 'kind'>;

// A built-in label is a message key, which the app translates.
const number = <Key extends string>(key: Key, max: number, extras: Extras) =>
  ({ key, label: key, kind: 'number', min: 0, max, ...extras }) as const;
const words = <Key extends string>(key: Key, extras: Extras = {}) =>
  ({ key, label: key, kind: 'text', ...extras }) as const;
const count = <Key extends string>(key: Key, counts: NonNullable<Extras['counts']>) =>
  number(key, LIMITS.trees, { min: 1, whole: true, required: true, counts });

export const BUILT_IN_TYPES = [
  {
    id: `${BUILT_IN_ID_PREFIX}01`,
    key: 'irrigation',
    icon: 'droplets',
    fields: [
      number('litres', 1_000_000, { unit: 'L' }),
      number('minutes', 44_640, { unit: 'min', perPlot: 'same' }),
      {
        ...number('mm', 500, { unit: 'mm', perPlot: 'same', likelyMax: 100 }),
        label: 'waterDepth',
      },
    ],
    anyOf: { keys: ['litres', 'minutes', 'mm'], code: 'litresOrMinutes' },
  },
  {
    id: `${BUILT_IN_ID_PREFIX}02`,
    key: 'rainfall',
    icon: 'cloud-rain',
    fields: [number('mm', 500, { unit: 'mm', required: true, perPlot: 'same', likelyMax: 250 })],
  },
  {
    id: `${BUILT_IN_ID_PREFIX}03`,
    key: 'planting',
    icon: 'sprout',
    fields: [count('treeCount', 'trees'), words('species', { usual: 'hostTrees' })],
  },
  {
    id: `${BUILT_IN_ID_PREFIX}04`,
    key: 'substrateNest',
    icon: 'shovel',
    fields: [count('count', 'nests')],
  },
  {
    id: `${BUILT_IN_ID_PREFIX}05`,
    key: 'pruning',
    icon: 'scissors',
    fields: [count('treeCount', 'trees')],
  },
  {
    id: `${BUILT_IN_ID_PREFIX}06`,
    key: 'treatment',
    icon: 'spray-can',
    fields: [
      words('product', {
        required: true,
        fills: ['authorisationNumber', 'dose', 'unit', 'target'],
      }),
      number('dose', 1_000_000, { unitField: 'unit', total: 'average' }),
      words('unit', { usual: 'doseUnits' }),
      words('target'),
      words('authorisationNumber', { secondary: true }),
      number('areaHa', 100_000, { unit: 'ha', perPlot: 'area', secondary: true }),
      words('applicator', { fills: ['licenceNumber'], secondary: true }),
      words('licenceNumber', { secondary: true }),
      words('equipment', { secondary: true }),
    ],
  },
] as const satisfies readonly BuiltInType[];

export const builtInType = (id: string): BuiltInType | undefined =>
  BUILT_IN_TYPES.find((type) => type.id === id);
