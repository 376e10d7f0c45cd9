import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFormat } from '@/core/format';
import { numberToText, parseNumber } from '@/domain/numbers';

describe.each([',', '.'])('where the decimal mark is "%s"', (mark) => {
  test.each([
    [['12,5', '12.5', ' 12,5 '], 'decimal', 12.5],
    [['1,200.00', '1.200,00', '1 200,00', '1\u202f200,00'], 'decimal', 1200],
    [['0.125', '0,125'], 'decimal', 0.125],
    [['1.200.000', '1,200,000', '12,00,000'], 'count', 1_200_000],
    [['19.99', '19,99'], 'cents', 1999],
  ])('%j as %s is %d', (texts, kind, value) => {
    for (const text of texts) expect(parseNumber(text, kind, mark)).toEqual({ value });
  });

  test.each([
    ['35,5', 'grams', 'wholeGrams'],
    ['2.5', 'count', 'wholeNumber'],
    ['0.125', 'cents', 'wholeCents'],
    [' ', 'grams', 'required'],
    ['1e3', 'decimal', 'notANumber'],
    ['1,2,3', 'decimal', 'notANumber'],
  ])('"%s" as %s is refused: %s', (text, kind, problem) => {
    expect(parseNumber(text, kind, mark)).toEqual({ problem });
  });

  test.each([0, 1.125, -3.5, 1250, 0.0000001])('%d reads back from its own text', (value) => {
    expect(parseNumber(numberToText(value, mark), 'decimal', mark)).toEqual({ value });
  });
});

function formatIn(languageTag, decimalSeparator = undefined) {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(0.5);
  const region = {
    languageTag,
    languageCode: languageTag.slice(0, 2),
    decimalSeparator: decimalSeparator ?? parts.find(({ type }) => type === 'decimal').value,
  };
  return createFormat(region, 'en');
}

const either = (...readings) => ({ problem: 'ambiguousNumber', readings });

test.each([
  ['212,375', 'cents', 'es-ES', { problem: 'wholeCents' }],
  ['12.345', 'cents', 'en-GB', { problem: 'wholeCents' }],
  ['1.200', 'cents', 'es-ES', { value: 120_000 }],
  ['1,200', 'cents', 'en-GB', { value: 120_000 }],
  ['1,200', 'cents', 'es-ES', either('1200', '1,2')],
  ['12.345', 'cents', 'fr-FR', either('12345', '12,345')],
  ['640.000', 'decimal', 'es-ES', { value: 640_000 }],
  ['1,250', 'decimal', 'en-GB', { value: 1250 }],
  ['1,250', 'decimal', 'es-ES', { value: 1.25 }],
  ['1.250', 'decimal', 'es-ES', either('1250', '1,25')],
  ['12.500', 'decimal', 'fr-FR', either('12500', '12,5')],
  ['1.200', 'count', 'fr-FR', { value: 1200 }],
  ['1,200', 'count', 'es-ES', { problem: 'wholeNumber' }],
  ['1.000', 'count', 'en-GB', either('1000', '1')],
])('%s as %s in %s', (text, kind, region, expected) => {
  expect(formatIn(region).read(text, kind)).toEqual(expected);
});

test.each([
  [150_000_000, 'CLP', 'es-CL', '$1.500.000', '1500000'],
  [1250, 'CLP', 'es-CL', '$12,50', '12,50'],
  [120_000, 'EUR', 'en-GB', '€1,200.00', '1200.00'],
  [1250, 'KWD', 'en-GB', 'KWD\u00a012.500', '12.50'],
])('%d hundredths of %s in %s read %s', (cents, currency, region, shown, edited) => {
  expect(formatIn(region).money(cents, currency)).toBe(shown);
  expect(formatIn(region).moneyInput(cents, currency)).toBe(edited);
});

const REGIONS =
  'en-GB en-US en-AU en-IN en-ZA es-ES es-CL es-MX fr-FR fr-CH it-IT it-CH de-DE de-AT pt-PT sv-SE hr-HR ar-EG fa-IR'
    .split(' ')
    .map((tag) => [tag, undefined]);

// The last two are iPhones whose number format is set apart from their region.
describe.each([...REGIONS, ['en-GB', ','], ['es-ES', '.']])('in %s (%s)', (tag, mark) => {
  const format = formatIn(tag, mark);
  const holds = (property) => fc.assert(property, { seed: 12, numRuns: 300 });
  // Small numbers too, as the doubtful ones lie between 1 and 1,000,000.
  const digits = fc.oneof(...[4, 6, 9].map((size) => fc.integer({ min: 1, max: 10 ** size })));

  /** The value, or those that one tap on a reading gives. */
  function readings(text, kind) {
    const typed = format.read(text, kind);
    return typed.readings?.map((one) => format.read(one, kind).value) ?? [typed.value];
  }

  test('a printed number reads back as itself, or asks', () => {
    holds(
      fc.property(digits, fc.nat(4), fc.constantFrom(1, -1), (size, decimals, sign) => {
        const value = (sign * size) / 10 ** decimals;
        expect(readings(format.number(value), 'decimal')).toContain(value);
        expect(format.read(format.numberInput(value), 'decimal')).toEqual({ value });
        expect(format.read(format.number(size), 'count')).toEqual({ value: size });
      }),
    );
  });

  test('a printed amount reads back as itself, or asks', () => {
    const currencies = fc.constantFrom('EUR', 'CLP', 'AUD', 'KWD');
    holds(
      fc.property(digits, fc.constantFrom(1, 10, 100), currencies, (size, step, currency) => {
        const cents = size * step;
        const [figure] = /\p{Nd}(.*\p{Nd})?/u.exec(format.money(cents, currency));
        expect(readings(figure, 'cents')).toContain(cents);
        expect(format.read(format.moneyInput(cents, currency), 'cents')).toEqual({ value: cents });
      }),
    );
  });
});
