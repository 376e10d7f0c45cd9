import { useQuery } from '@tanstack/react-query';

import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { PendingChange } from '@/db/queue';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { dayOf, isDay } from '@/domain/calendar';
import type { Fields } from '@/domain/edits';
import { DEFAULT_CURRENCY } from '@/domain/farm';
import { GRADES, REFERENCES, type Table } from '@/domain/rows';
import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

/** What tells an entry from the others in its table. */
const IDENTIFYING = [
  'name',
  'label',
  'typeId',
  'weightG',
  'category',
  'dogId',
  'occurredAt',
  'date',
];
const UNSHOWN = ['id', 'key', 'icon', 'photoUrl', 'lng', 'accuracyM', 'kind'];

/** Puts a change of any table into words. It may belong to a farm that is not open. */
export function useChangeWords() {
  const t = useT();
  const format = useFormat();
  const { api, local } = useWorkspace();
  const { data: farms } = useQuery(farmsQuery(api));

  const rowIn = (farmId: string, table: Table, id: unknown) =>
    local.viewOf(farmId)?.table(table).get(String(id)) as Fields | undefined;

  function word(farmId: string, column: string, fields: Fields): string | undefined {
    const value = fields[column];
    const { timeZone = 'UTC', currency = DEFAULT_CURRENCY } =
      farms?.find(({ id }) => id === farmId) ?? {};
    const referred = Object.values(REFERENCES)
      .flat()
      .find(([name]) => name === column)?.[1];
    const builtIn = BUILT_IN_TYPES.find(({ id }) => id === value);
    const grade = column === 'grade' && GRADES.find((known) => known === value);
    if (value === null || value === undefined || UNSHOWN.includes(column)) return undefined;
    if (builtIn) return t(`activities.builtIn.${builtIn.key}`);
    if (grade) return t(`common.grades.${grade}`);
    if (referred) return rowIn(farmId, referred, value)?.name as string | undefined;
    if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
    if (typeof value === 'string') return isDay(value) ? format.day(value) : value;
    if (Array.isArray(value)) return t('sync.items', { count: value.length });
    if (typeof value !== 'number') {
      return Object.keys(value)
        .map((key) => word(farmId, '', { '': (value as Fields)[key] }))
        .join(', ');
    }
    if (column === 'weightG') return format.grams(value);
    if (column === 'amountCents') return format.money(value, currency);
    if (column === 'lat') return `${value.toFixed(5)},\u00a0${Number(fields.lng).toFixed(5)}`;
    if (column !== 'occurredAt') return format.number(value);
    return `${format.day(dayOf(value, timeZone))} ${format.time(value, timeZone)}`;
  }

  return {
    /** The change's farm, unless it is the open one. */
    elsewhere({ farmId }: PendingChange): string[] {
      const farm = farms?.find(({ id }) => id === farmId && !local.viewOf(id));
      return farm ? [t('sync.inFarm', { farm: farm.name })] : [];
    },
    subject({ farmId, table, payload }: PendingChange): string {
      const row = { ...payload, ...rowIn(farmId, table, payload.id) };
      const marks = IDENTIFYING.flatMap((column) => word(farmId, column, row) ?? []);
      return [t(`sync.tables.${table}`), ...marks].join(' · ');
    },
    values({ farmId, op }: PendingChange, fields: Fields): string[] {
      const { deletedAt, ...rest } = fields;
      const shown = Object.keys(rest).filter(
        (column) => op !== 'insert' || !IDENTIFYING.includes(column),
      );
      const words = shown.flatMap((column) => word(farmId, column, rest) ?? []);
      if (deletedAt !== undefined) words.push(t(deletedAt ? 'common.deleted' : 'sync.wasKept'));
      return words.length > 0 || op !== 'update' ? words : [t('common.none')];
    },
  };
}
