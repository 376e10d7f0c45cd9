import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextLabel } from '@/domain/bagLabels';
import { diggerOf, openBags } from '@/domain/digs';
import { gramsOf, harvestTotal } from '@/domain/totals';
import { weighed } from '@/features/harvest/entries';

import { createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';
import { Digger, IN_A, IN_B, MINUTE, PLOTS, SECOND } from './digger';

const server = serverForFile();
const bagsOn = ({ view }) => openBags(view.table('digs').days(), view.table('harvests').days());
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

async function drawnFarm() {
  const farm = await createFarm(server);
  const plotIds = await farm.add(
    'plots',
    PLOTS.map(({ name, polygon }) => ({ name, polygon })),
  );
  const dogIds = await farm.add('dogs', [{ name: 'Luna' }, { name: 'Rex' }]);
  async function phoneOf(member) {
    const phone = await openPhone(server, farm, member);
    await phone.sync();
    return phone;
  }
  /** The nth hole of the day, in either plot. */
  const holeAt = (n) => ({
    place: { ...(n % 3 ? IN_A : IN_B), lng: -0.8199 + n / 200_000 },
    plotId: plotIds[n % 3 ? 0 : 1],
  });
  return { farm, dogIds, plotIds, phoneOf, holeAt };
}

/** Each ends with the weight typed, and gives what the find should hold unlike a plain one. */
const SLIPS = [
  ({ digger, grams }) => void digger.type(grams),
  function correctsTheTime({ digger, grams }) {
    const occurredAt = digger.at - 5 * MINUTE + 1;
    digger.type(grams).set({ time: occurredAt });
    return { occurredAt };
  },
  function leavesAStrayDigit({ digger, grams, place }) {
    digger.walkTo(IN_B).type(7).wait(MINUTE).walkTo(place).eraseAll().type(grams);
    return { occurredAt: digger.at };
  },
  function startsWithAPoorFix({ digger, grams, place }) {
    digger
      .walkTo({ ...IN_B, accuracyM: 1500 })
      .type(grams)
      .wait(6 * SECOND)
      .walkTo(place);
  },
  function pocketsThePhone({ digger, grams }) {
    digger.pocket().type(grams).pocket().wait(MINUTE).walkTo(IN_B);
    return { lat: null, lng: null, accuracyM: null, plotId: null };
  },
  function picksAPlotByHand({ digger, grams, plotIds }) {
    digger.type(grams).set({ plot: { id: plotIds[1] } });
    return { plotId: plotIds[1] };
  },
  async function undoesATypo({ digger, grams, harvests }) {
    const wrong = digger.type(999).save();
    await harvests.create(wrong);
    await harvests.undo(wrong.id);
    digger
      .wait(40 * SECOND)
      .walkTo(IN_B)
      .undo()
      .eraseAll()
      .wait(40 * SECOND)
      .type(grams);
  },
  function isKilled({ digger, grams }) {
    digger.type(grams).wait(MINUTE).restart({ resume: true }).walkTo(IN_B);
  },
  async function copiesFromPaperFirst({ digger, grams, harvests, expected, dogIds }) {
    const july = Date.parse('2026-07-15T10:00:00Z');
    digger.send('startPaper', { time: july }).set({ dogId: dogIds[1], species: 'Tuber aestivum' });
    const copied = digger.type(11).save();
    await harvests.create(copied);
    const earlier = Object.values(expected).filter(({ weightG }) => weightG === 11).length;
    expected[copied.id] = { weightG: 11, occurredAt: july + earlier, dogId: dogIds[1], lat: null };
    digger.send('stopPaper').type(grams);
  },
];

test('a morning of 100 finds, offline and full of slips, reaches a second device right', async () => {
  const { farm, dogIds, plotIds, phoneOf, holeAt } = await drawnFarm();
  const phone = await phoneOf(await farm.join('worker'));
  phone.online = false;
  const harvests = phone.write('harvests');
  const digger = new Digger({ plots: phone.rows('plots') }).set({ dogId: dogIds[0] });
  const expected = {};
  for (let n = 0; n < 100; n++) {
    if (n === 80) digger.retiredDogs = [dogIds[0]];
    const { place, plotId } = holeAt(n);
    const grams = 20 + n;
    const plain = {
      occurredAt: digger.wait(MINUTE).walkTo(place).at,
      ...place,
      plotId,
      weightG: grams,
    };
    const unlike = await SLIPS[n % SLIPS.length]({
      digger,
      grams,
      place,
      harvests,
      expected,
      dogIds,
      plotIds,
    });
    const find = digger.save();
    await harvests.create(find);
    expected[find.id] = {
      ...plain,
      dogId: n < 80 ? dogIds[0] : null,
      species: 'Tuber melanosporum',
      ...unlike,
    };
  }
  expect(await farm.rows('harvests')).toEqual([]);

  phone.online = true;
  await (await phone.restart()).sync();
  const arrived = (await phoneOf(farm.owner)).rows('harvests');
  expect(arrived).toHaveLength(111);
  expect(byId(arrived)).toMatchObject(expected);
});

test('three devices dig 150 bags, a fourth weighs them in any order, and all four agree', async () => {
  const { farm, dogIds, phoneOf, holeAt } = await drawnFarm();
  const [ana, ben] = [await farm.join('worker'), await farm.join('worker')];
  const holes = {};
  const crew = [];
  for (const [place, member] of [ana, ana, ben].entries()) {
    const phone = await phoneOf(member);
    const { series } = await member.api('POST', `${farm.path}/bag-series/${phone.local.deviceId}`);
    phone.online = member === ben;
    const dogId = dogIds[place % 2];
    const digger = new Digger({ plots: phone.rows('plots') }).set({ dogId });
    for (let n = place * 50; n < place * 50 + 50; n++) {
      const { place: spot, plotId } = holeAt(n);
      const label = nextLabel(
        series,
        phone.view
          .table('digs')
          .all()
          .map((dig) => dig.label),
      );
      const bag = digger
        .wait(MINUTE)
        .walkTo(spot)
        .set({ tree: `${place}-${n}` })
        .bag(label);
      await phone.write('digs').create(bag);
      holes[bag.id] = {
        occurredAt: digger.at,
        ...spot,
        plotId,
        dogId,
        tree: `${place}-${n}`,
        dugBy: member.user.id,
      };
      if (n % 25 === 0) await phone.sync();
    }
    crew.push(phone);
  }
  expect((await farm.rows('digs')).length).toBeLessThanOrEqual(50);
  for (const phone of crew) await Object.assign(phone, { online: true }).sync();

  const weigher = await farm.join('worker');
  const shed = await phoneOf(weigher);
  const bags = bagsOn(shed);
  expect(new Set(bags.map(({ label }) => label)).size).toBe(150);
  shed.online = false;
  const [pile] = fc.sample(fc.shuffledSubarray(bags, { minLength: 150 }), { seed: 1, numRuns: 1 });
  let onTheScale = 0;
  for (let turn = 0; pile.length > 0; turn++) {
    const together = pile.splice(0, turn % 10 === 0 ? 3 : 1);
    const portions = [
      { weightG: 31 + turn, grade: 'first' },
      { weightG: 7, grade: 'broken' },
    ].slice(0, turn % 4 ? 1 : 2);
    await shed.write('harvests').create(...weighed(together, portions, randomUUID));
    onTheScale += gramsOf(portions);
  }

  // Ben has not heard, and weighs one of his own again.
  const [twice] = bagsOn(crew[2]);
  await crew[2]
    .write('harvests')
    .create(...weighed([twice], [{ weightG: 400, grade: 'extra' }], randomUUID));
  for (const phone of [shed, ...crew]) await Object.assign(phone, { online: true }).sync();
  expect(crew[2].queue.list()).toMatchObject([
    { state: 'refused', lastError: { code: 'alreadyWeighed' } },
  ]);

  for (const phone of [shed, ...crew]) {
    const finds = phone.rows('harvests');
    expect(harvestTotal(phone.view.table('harvests').days()).grams).toBe(onTheScale);
    expect(bagsOn(phone)).toEqual([]);
    expect(new Set(finds.map(({ digId }) => digId)).size).toBe(150);
    for (const find of finds) {
      expect(find).toMatchObject({ ...holes[find.digId], createdBy: weigher.user.id });
      expect(diggerOf(find)).toBe(holes[find.digId].dugBy);
    }
  }
});
