import { generateFarm } from '../../demo/generate';
import { dayOf } from '../../src/domain/calendar';
import { TABLES } from '../../src/domain/rows';
import { createFarm } from '../../__tests__/support/farm';

const NAMES = {
  farm: 'Los Carrascales de la Sierra de Javalambre',
  plot: 'Barranco de las Encinas Viejas del Abuelo',
  dog: 'Duquesa de Albarracín y Gúdar',
  type: 'Análisis de suelo y de micorrizas',
  member: 'María Inmaculada Villanueva de Castro',
};

export const LONG_NAMES = Object.values(NAMES);

/** Two seasons of every kind of row, with a long name on the first of each kind. */
export async function createFilledFarm(server) {
  const farm = await createFarm(server, { name: NAMES.farm });
  await farm.owner.api('PATCH', '/me', { displayName: NAMES.member });
  await farm.join('manager');
  await farm.owner.api('POST', `${farm.path}/invites`, { role: 'worker' });

  const today = dayOf(Date.now(), farm.timeZone);
  const rows = generateFarm({ seed: 'tour', today, seasons: 1, harvests: 80, activities: 30 });
  const [[plot], [dog], [type]] = [rows.plots, rows.dogs, rows.activityTypes];
  [plot.name, dog.name, type.name] = [NAMES.plot, NAMES.dog, NAMES.type];
  // Dated now, so that they head every list and this season has them on any day of the year.
  const latest = { occurredAt: Date.now(), plotId: plot.id };
  rows.harvests.reverse();
  Object.assign(rows.harvests[0], latest, { dogId: dog.id, weightG: 1250, grade: 'broken' });
  Object.assign(rows.activities[0], latest, { typeId: type.id, values: { ph: 7.9, soil: 'Dry' } });
  const { species, lat, lng } = rows.harvests[0];
  const hole = { ...latest, species, lat, lng, dogId: dog.id, tree: '12-34' };
  rows.harvests[0].tree = hole.tree;
  rows.digs = [{ label: 'KM1250', count: 3 }, { label: 'KM1251' }, { condition: 'rotten' }].map(
    (dig) => ({ id: crypto.randomUUID(), ...hole, ...dig }),
  );
  for (const table of TABLES) {
    await farm.add(
      table,
      rows[table].map(({ by: _by, ...row }) => row),
    );
  }
  const ids = Object.fromEntries(TABLES.map((table) => [table, rows[table][0].id]));
  return { ...farm, ids };
}
