import { ICONS, type IconName } from '@/components/icons';
import { useT } from '@/core/i18n';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import type { FieldSet } from '@/domain/fields';
import { byName } from '@/domain/geometry';
import { useRowsById } from '@/stores/rows';

/** A built-in or custom type, in the user's language. */
export interface TypeInfo extends FieldSet {
  id: string;
  name: string;
  icon: IconName;
  /** False once archived or deleted; old entries still show it. */
  offered: boolean;
}

const iconNamed = (name: string) => (Object.hasOwn(ICONS, name) ? (name as IconName) : 'shapes');

/** Built-in types first, then the farm's own by name. */
export function useActivityTypes(): ReadonlyMap<string, TypeInfo> {
  const t = useT();
  const builtIn = BUILT_IN_TYPES.map((type) => ({
    ...type,
    name: t(`activities.builtIn.${type.key}`),
    fields: type.fields.map((field) => ({
      ...field,
      label: t(`activities.fields.${field.label}`),
    })),
    offered: true,
  }));
  const custom = [...useRowsById('activityTypes').values()].sort(byName).map((type) => ({
    ...type,
    icon: iconNamed(type.icon),
    offered: !type.archived && type.deletedAt === null,
  }));
  return new Map([...builtIn, ...custom].map((type) => [type.id, type]));
}
