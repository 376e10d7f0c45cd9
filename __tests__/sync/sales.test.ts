import { expect, test } from 'vitest';

import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

test.each([
  ['the links', 0, { kind: 'income' }],
  ['the expense', 1, { kind: 'expense', harvestIds: null, buyer: null, weightG: null }],
])(
  'a sale made an expense while finds are linked ends as one or the other: %s came last',
  async (_, last, expected) => {
    const farm = await createFarm(server);
    const harvestIds = await farm.add('harvests', [aHarvest(), aHarvest()]);
    const [id] = await farm.add('transactions', [
      { date: '2026-01-15', kind: 'income', category: 'Market', amountCents: 100 },
    ]);
    const edits = [{ harvestIds, buyer: 'Casa Pepe', weightG: 170 }, { kind: 'expense' }];
    const phones = [
      await openPhone(server, farm, farm.owner),
      await openPhone(server, farm, await farm.join('manager')),
    ];
    for (const phone of phones) await phone.sync();
    for (const turn of [1 - last, last]) {
      await phones[turn]
        .write('transactions')
        .update(phones[turn].row('transactions', id), edits[turn]);
      await phones[turn].sync();
    }
    const [row] = await farm.rows('transactions');
    expect(row).toMatchObject(last === 0 ? { ...expected, ...edits[0] } : expected);
  },
);
