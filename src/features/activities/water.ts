import type { Translate } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldDefinition, FieldSet, FieldValues } from '@/domain/fields';

const [IRRIGATION] = BUILT_IN_TYPES;
const LITRES_IN_CUBIC_METRE = 1000;

/** The ways to type an irrigation's water. Cubic metres are stored as litres. */
export const WATER_INPUTS = ['litres', 'cubicMetres', 'mm'] as const;
export type WaterInput = (typeof WATER_INPUTS)[number];

export const isIrrigation = ({ anyOf }: FieldSet) => anyOf?.code === IRRIGATION.anyOf.code;

/** A type as its form has it. */
export function asTyped<Type extends FieldSet>(type: Type, t: Translate): Type {
  if (!isIrrigation(type)) return type;
  const cubicMetres: FieldDefinition = {
    key: 'cubicMetres',
    label: t('activities.fields.cubicMetres'),
    kind: 'number',
    unit: 'm³',
    min: 0,
    max: IRRIGATION.fields[0].max / LITRES_IN_CUBIC_METRE,
  };
  const anyOf = { ...IRRIGATION.anyOf, keys: [...IRRIGATION.anyOf.keys, cubicMetres.key] };
  return { ...type, fields: [...type.fields, cubicMetres], anyOf };
}

export function inLitres(type: FieldSet, typed: FieldValues): FieldValues {
  const { cubicMetres, ...rest } = typed;
  if (!isIrrigation(type) || typeof cubicMetres !== 'number') return typed;
  // 1.005 times 1000 is not 1005 in floats.
  return { ...rest, litres: Number((cubicMetres * LITRES_IN_CUBIC_METRE).toFixed(6)) };
}

/** The input in which stored values are shown, or `usual` if they hold no water. */
export const waterInputFor = ({ litres, mm }: FieldValues, usual: WaterInput): WaterInput =>
  litres !== undefined ? 'litres' : mm !== undefined ? 'mm' : usual;
