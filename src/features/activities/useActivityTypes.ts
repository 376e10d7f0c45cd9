import { ICONS, type IconName } from '@/components/icons';
import { translatedType } from '@/core/describeValues';
import { useT, type Translate } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldSet } from '@/domain/fields';
import { byName } from '@/domain/geometry';
import type { ActivityType } from '@/domain/rows';
import { useRowsById } from '@/stores/rows';

/** A built-in or custom type, in the user's language. */
export interface TypeInfo extends FieldSet {
  id: string;
  name: string;
  icon: IconName;
  /** False once archived or deleted; old entries still show it. */
  offered: boolean;
  deleted: boolean;
}

type Types = ReadonlyMap<string, TypeInfo>;
type OwnTypes = ReadonlyMap<string, ActivityType>;

const iconNamed = (name: string) => (Object.hasOwn(ICONS, name) ? (name as IconName) : 'shapes');

function listTypes(own: OwnTypes, t: Translate): Types {
  const builtIn = BUILT_IN_TYPES.map((type) => ({
    ...translatedType(type, t),
    offered: true,
    deleted: false,
  }));
  const custom = [...own.values()].sort(byName).map((type) => ({
    ...type,
    icon: iconNamed(type.icon),
    offered: !type.archived && type.deletedAt === null,
    deleted: type.deletedAt !== null,
  }));
  return new Map([...builtIn, ...custom].map((type) => [type.id, type]));
}

// Every row of a list asks for the types, so they are translated once and shared.
const listed = new WeakMap<OwnTypes, { t: Translate; types: Types }>();

function sharedTypes(own: OwnTypes, t: Translate): Types {
  let known = listed.get(own);
  if (known?.t !== t) {
    known = { t, types: listTypes(own, t) };
    listed.set(own, known);
  }
  return known.types;
}

/** Built-in types first, then the farm's own by name. */
export function useActivityTypes(): Types {
  return sharedTypes(useRowsById('activityTypes'), useT());
}
