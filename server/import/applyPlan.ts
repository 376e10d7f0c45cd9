import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { ImportReport } from '@/domain/imports';

import { storePhotos } from '../archive/photos';
import { farms } from '../database/farmSchema';
import { importBatches, imports, type Written } from '../database/importSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { checkRoomFor, checkRoomForEntries } from '../quotas';
import type { Settings } from '../settings';
import { latestCommit } from '../sync/commits';
import { referencesOf } from '../sync/rules';
import { inSlices, shareOf } from '../sync/slices';
import { WorkingSet } from '../sync/workingSet';
import type { Upload } from './planFile';
import type { Plan, Planned } from './plans/plan';
import { Tally } from './report';
import {
  applyAsImport,
  IMPORTER,
  inWritingSteps,
  NAMED_TABLES,
  readingSteps,
  type Member,
  type OnProgress,
} from './steps';
import { twinsIn } from './twins';
import { undoImport } from './undo';

type Write = (set: WorkingSet, entry: Planned) => Promise<void> | void;

/** Decides which of a plan's rows are new to the farm, and hands those to `write`. */
async function sifter(member: Member, plan: Plan, tally: Tally) {
  const twins = await twinsIn(plan, readingSteps(member));
  const toCreate = new Map(plan.named.map((row) => [row.id, row]));
  const seen = new Set<string>();

  function reasonToSkip(set: WorkingSet, entry: Planned) {
    const { table, id, notes } = entry;
    const row = set.get(table, id);
    if (seen.has(table + id) || twins.has(entry)) return 'alreadyImported';
    if (!row || notes?.includes('outlined')) return undefined;
    if (row.deletedAt === null) return 'alreadyImported';
    return row.stamps.deletedAt?.[1] === IMPORTER ? undefined : 'deletedSince';
  }

  return async (access: FarmAccess, batch: Planned[], write: Write) => {
    const set = new WorkingSet(access, await latestCommit(access));
    await set.load(
      batch.flatMap(({ table, id, values }) => [
        [table, id] as const,
        ...referencesOf(table, values),
      ]),
    );
    for (const entry of batch) {
      const code = reasonToSkip(set, entry);
      if (code) {
        tally.skip(entry, { code });
        continue;
      }
      for (const [, id] of referencesOf(entry.table, entry.values)) {
        const named = toCreate.get(id);
        if (!named) continue;
        await write(set, named);
        toCreate.delete(id);
        tally.create(named);
      }
      try {
        await write(set, entry);
        if (entry.table === 'plots') seen.add(entry.table + entry.id);
        tally.add(entry);
      } catch (error) {
        if (!(error instanceof Refusal) || error.status === 403) throw error;
        tally.skip(entry, { code: error.code });
      }
    }
    return set;
  };
}

const batchesOf = ({ entries }: Plan) =>
  inSlices(entries, ({ table, values }) => shareOf(table, 'insert', values));

export async function previewPlan(
  member: Member & { settings: Settings },
  plan: Plan,
): Promise<ImportReport> {
  const tally = new Tally(plan);
  const [sift, step] = [await sifter(member, plan, tally), readingSteps(member)];
  let unstored = 0;
  const count: Write = (set, { table, id }) => void (set.get(table, id) ?? unstored++);
  for (const batch of batchesOf(plan)) {
    const { head } = await step((access) => sift(access, batch, count));
    checkRoomFor(member.settings, head, unstored);
  }
  return tally.finish(null);
}

const isBlank = (value: unknown) => value === null || (Array.isArray(value) && value.length === 0);

const withoutBlanks = (values: Planned['values']) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => !isBlank(value)));

async function writeRow(set: WorkingSet, { table, id, values, notes }: Planned): Promise<Written> {
  const row = set.get(table, id);
  if (row && notes?.includes('outlined')) {
    const { polygon, holes } = values;
    await applyAsImport(set, [table, id], 'update', {
      polygon,
      holes,
      reference: row.reference ?? values.reference,
    });
    return [table, id, true];
  }
  if (!row) await applyAsImport(set, [table, id], 'insert', values);
  else if (!values.deletedAt) {
    // A file that only names a plot must not blank the boundary that it comes back with.
    const said = NAMED_TABLES.includes(table) ? withoutBlanks(values) : values;
    await applyAsImport(set, [table, id], 'update', { ...said, deletedAt: null });
  }
  return [table, id];
}

/** Adds all of a plan's new rows or none. */
export async function applyPlan(
  member: Member & { settings: Settings },
  { name, into }: Upload,
  plan: Plan,
  onProgress: OnProgress,
): Promise<ImportReport> {
  const { farmId, userId } = member;
  const [id, tally, batches] = [randomUUID(), new Tally(plan), batchesOf(plan)];
  const sift = await sifter(member, plan, tally);
  const record = and(eq(imports.farmId, farmId), eq(imports.id, id));
  try {
    await inWritingSteps(member, async (step) => {
      await step(({ tx }) => tx.insert(imports).values({ farmId, id, name, into, actor: userId }));
      for (const [position, batch] of batches.entries()) {
        await step(async (access) => {
          const written: Written[] = [];
          const set = await sift(
            access,
            batch,
            async (set, row) => void written.push(await writeRow(set, row)),
          );
          checkRoomForEntries(member.settings, set.head, await set.commit());
          if (written.length === 0) return;
          await access.tx.insert(importBatches).values({ farmId, importId: id, position, written });
          await access.tx.update(imports).set({ added: tally.added }).where(record);
        });
        onProgress((position + 1) / batches.length);
      }
      await storePhotos(step, member.settings, plan.photos ?? []);
      await step(async ({ tx }) => {
        if (plan.settings) await tx.update(farms).set(plan.settings).where(eq(farms.id, farmId));
        await tx.update(imports).set({ settled: true }).where(record);
      });
    });
  } catch (error) {
    // If this fails too, the import stays unsettled and the next start takes it back.
    if (member.database.hasOneConnection) await undoImport(member, id).catch(() => {});
    throw error;
  }
  return tally.finish(id);
}
