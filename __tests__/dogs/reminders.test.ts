import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addDays } from '@/domain/calendar';
import { dueItems } from '@/features/dogs/care';

const TODAY = '2027-01-10';

/** Given and due so many days from today. */
const care = (given, due, values = {}) => ({
  id: randomUUID(),
  dogId: 'luna',
  kind: 'vaccination',
  product: null,
  date: addDays(TODAY, given),
  nextDueDate: due === null ? null : addDays(TODAY, due),
  dismissed: false,
  settlesId: null,
  ...values,
});
const oldCare = (given, due, values = {}) => care(given, due, { dismissed: null, ...values });

test.each([care, oldCare])('two vaccinations without a product are both due', (make) => {
  const events = [make(-370, -5), make(-355, 10)];
  expect(dueItems(events, TODAY)).toEqual(events);
});

test.each([care, oldCare])('a cut paw, or an entry dated next week, cancels nothing', (make) => {
  const checkUp = make(-360, 5, { kind: 'vet' });
  const others = [make(0, null, { kind: 'vet' }), make(7, null, { kind: 'vet' })];
  expect(dueItems([checkUp, ...others], TODAY)).toEqual([checkUp]);
});

test('care settles only the reminder that it names, whatever its product, from its day on', () => {
  const [first, second] = [care(-90, -3), oldCare(-80, -2)];
  const given = care(1, null, { product: 'Another brand', settlesId: first.id });
  expect(dueItems([first, second, given], TODAY)).toEqual([first, second]);
  expect(dueItems([first, second, given], given.date)).toEqual([second]);
});

test('a dismissed reminder is not due', () => {
  expect(dueItems([care(-90, -3, { dismissed: true })], TODAY)).toEqual([]);
});

test('years of care from 0.1.0 leave only the last reminder', () => {
  const boosters = [-1440, -1100, -700, -350].map((given) => oldCare(given, given + 365));
  const visits = [oldCare(-900, -720, { kind: 'vet' }), oldCare(-880, null, { kind: 'vet' })];
  expect(dueItems([...boosters, ...visits], TODAY)).toEqual([boosters[3]]);
});
