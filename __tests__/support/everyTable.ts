import { randomUUID } from 'node:crypto';

import { aHarvest, PLOT_A } from './farm';

/** One valid row for each table, as sent on the wire, each after the rows that it names. */
export function oneOfEach() {
  const [plotId, dogId, typeId] = [randomUUID(), randomUUID(), randomUUID()];
  const occurredAt = '2026-01-15T09:30:00.000Z';
  const position = { lat: 40.1404, lng: -0.8194, accuracyM: 6.5 };
  const harvest = aHarvest({ occurredAt, plotId, dogId, ...position, notes: 'Peña "alta"\n🐕' });
  return {
    plots: { id: plotId, name: 'Peña; Chênes', polygon: PLOT_A, treeCount: 250 },
    hoses: { id: randomUUID(), plotId, label: 'Row 1', path: PLOT_A.slice(0, 2) },
    activityTypes: {
      id: typeId,
      name: 'Soil test',
      icon: 'flask',
      fields: [{ key: 'ph', label: 'pH', kind: 'number' }],
    },
    dogs: { id: dogId, name: 'Luna', birthDate: '2021-03-01' },
    activities: { id: randomUUID(), typeId, plotId, occurredAt, values: { ph: 7.9 } },
    digs: {
      id: randomUUID(),
      occurredAt,
      label: 'K7',
      species: harvest.species,
      plotId,
      ...position,
    },
    harvests: harvest,
    careEvents: { id: randomUUID(), dogId, kind: 'vet', date: '2026-01-15' },
    transactions: {
      id: randomUUID(),
      date: '2026-01-15',
      kind: 'income',
      category: 'Sales',
      amountCents: 1999,
      harvestIds: [harvest.id],
    },
  };
}

export async function fillEveryTable(farm) {
  const rows = oneOfEach();
  for (const [table, row] of Object.entries(rows)) await farm.add(table, [row]);
  return rows;
}

/** Pushes `[table, op, payload, base]` changes and returns their results. */
export async function pushAs(member, farm, changes) {
  const { results } = await member.api('POST', `${farm.path}/changes`, {
    changes: changes.map(([table, op, payload, base]) => {
      return { id: randomUUID(), table, op, payload, base };
    }),
  });
  return results;
}
