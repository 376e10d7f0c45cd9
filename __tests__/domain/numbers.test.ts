import { describe, expect, test } from 'vitest';

import { numberToText, parseNumber } from '@/domain/numbers';

describe.each([',', '.'])('where the decimal mark is "%s"', (mark) => {
  test.each([
    [['12,5', '12.5', ' 12,5 '], 'decimal', 12.5],
    [['1,200.00', '1.200,00', '1 200,00', '1\u202f200,00'], 'decimal', 1200],
    [['0.125', '0,125'], 'decimal', 0.125],
    [['1.200', '1,200'], 'count', 1200],
    [['1.200', '1,200'], 'cents', 120_000],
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

test('a dose of 1.250 where the mark is a comma asks for 1250 or 1,25', () => {
  expect(parseNumber('1.250', 'decimal', ',')).toEqual({
    problem: 'ambiguousNumber',
    readings: ['1250', '1,25'],
  });
});
