import { strFromU8 } from 'fflate';
import * as v from 'valibot';

import { RELEASE } from '@/domain/declaration';
import { farmSettings } from '@/domain/farm';
import { importLimits, type Skipped } from '@/domain/imports';
import { photoIdIn, photoPath } from '@/domain/photos';
import { TABLES } from '@/domain/rows';
import { uuid } from '@/domain/values';
import { fromWire } from '@/domain/wire';

import { Refusal } from '../http/refusal';
import { unpack } from '../import/files/archive';
import { pastLimit, refuseFile } from '../import/outcomes';
import { attempt, checked, type FarmFacts, type Plan, type Planned } from '../import/plans/plan';
import { DATA_FILE, PHOTO_FOLDER, WORKBOOK_FILE } from './format';

const archive = v.object({
  farm: v.object({ ...farmSettings.entries, id: uuid }),
  tables: v.record(v.string(), v.array(v.looseObject({ id: uuid }))),
});

// Unpacking and packing again, as macOS does unasked, puts everything inside a folder.
const DATA = new RegExp(`(^|/)${DATA_FILE}$`);
const PHOTO = new RegExp(`(?:^|/)${PHOTO_FOLDER}([\\da-f-]{36})\\.\\w+$`);

export const isFarmArchive = (bytes: Uint8Array): boolean =>
  unpack(bytes, importLimits('harvests'), (path) => DATA.test(path) || path.endsWith(WORKBOOK_FILE))
    .size === 2;

/** The rows keep their ids, so references hold and a second import adds nothing. */
export function planFarm(bytes: Uint8Array, target: FarmFacts): Plan {
  const limits = importLimits('farm');
  const files = [...unpack(bytes, limits, (path) => DATA.test(path) || PHOTO.test(path))];
  const [, data] = files.find(([path]) => DATA.test(path)) ?? [];
  if (!data) throw refuseFile({ code: 'wrongFile' }, `A farm's zip has a ${DATA_FILE}.`);

  const text = strFromU8(data);
  const json = JSON.parse(text) as { release?: unknown };
  if (Number(json.release) > RELEASE) throw new Refusal(422, 'newerArchive');
  const { farm, tables } = v.parse(archive, json);
  if (Object.values(tables).flat().length > limits.rows) throw pastLimit(limits.rows, 'rows');

  const moved = (value: unknown): unknown => {
    if (Array.isArray(value)) return value.map(moved);
    const isPhoto = typeof value === 'string' && value.startsWith(photoPath(farm.id, ''));
    return isPhoto ? photoPath(target.id, photoIdIn(value)) : value;
  };
  const entries: Planned[] = [];
  const skipped = TABLES.flatMap((table) => {
    const refused: Skipped[] = [];
    for (const [index, row] of (tables[table] ?? []).entries()) {
      attempt(refused, index + 1, () => {
        const fields = fromWire(
          Object.fromEntries(Object.entries(row).map(([key, value]) => [key, moved(value)])),
        );
        const values = { ...checked(table, fields), deletedAt: fields.deletedAt ?? null };
        entries.push({ row: index + 1, table, id: row.id, values });
      });
    }
    return refused.map((row) => ({ ...row, table }));
  });

  const photos = files.flatMap(([path, bytes]) => {
    const id = PHOTO.exec(path)?.[1];
    return v.is(uuid, id) ? [{ id, bytes }] : [];
  });
  const { seasonStartMonth, currency, timeZone } = farm;
  const settings = target.isEmpty && { settings: { seasonStartMonth, currency, timeZone } };
  return { entries, named: [], skipped, photos, ...settings };
}
