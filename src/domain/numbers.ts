export type NumberKind = 'decimal' | 'count' | 'grams' | 'cents';

export type TypedNumber =
  | { value: number; problem?: never }
  | { problem: 'required' | 'notANumber' | 'wholeNumber' | 'wholeGrams' | 'wholeCents' }
  /** `readings` are the two ways to retype it. */
  | { problem: 'ambiguousNumber'; readings: [string, string] };

const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const THOUSAND_OR_FRACTION = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/**
 * Reads a number as people type it, with either decimal mark and any grouping.
 * Money comes back in cents. `decimalMark` is the device's, and settles only `1.250` and `1,250`.
 */
export function parseNumber(text: string, kind: NumberKind, decimalMark: string): TypedNumber {
  const clean = text.trim().replace(/\s+/g, ' ');
  if (clean === '') return { problem: 'required' };
  const sign = /^[-−]/.test(clean) ? -1 : 1;
  const digits = clean.replace(/^[-−+] ?/, '');

  const unclear = kind === 'decimal' && THOUSAND_OR_FRACTION.exec(digits);
  if (unclear) {
    const [, whole = '', mark, rest = ''] = unclear;
    const asFraction = sign * Number(`${whole}.${rest}`);
    if (mark === decimalMark) return { value: asFraction };
    return {
      problem: 'ambiguousNumber',
      readings: [String(sign * Number(whole + rest)), numberToText(asFraction, decimalMark)],
    };
  }

  const grouped = GROUPED.exec(digits);
  const [whole, fraction = ''] = grouped
    ? [grouped[1]?.replace(/\D/g, ''), grouped[3]]
    : (UNGROUPED.exec(digits)?.slice(1) ?? []);
  if (whole === undefined || whole.length > 15) return { problem: 'notANumber' };

  const decimals = fraction.replace(/0+$/, '');
  if (kind === 'decimal') return { value: sign * Number(`0${whole}.${decimals}0`) + 0 };
  if (kind === 'cents') {
    if (decimals.length > 2) return { problem: 'wholeCents' };
    return { value: sign * Number(whole + decimals.padEnd(2, '0')) + 0 };
  }
  if (decimals) return { problem: kind === 'grams' ? 'wholeGrams' : 'wholeNumber' };
  return { value: sign * Number(whole) + 0 };
}

/** A stored number as text that `parseNumber` reads back unchanged. */
export function numberToText(value: number, decimalMark: string): string {
  const shortest = String(value);
  const plain = shortest.includes('e') ? value.toFixed(20).replace(/\.?0+$/, '') : shortest;
  return plain.replace('.', decimalMark);
}
