export type NumberKind = 'decimal' | 'count' | 'grams' | 'cents';

export type TypedNumber =
  | { value: number; problem?: never }
  | { problem: 'required' | 'notANumber' | 'wholeNumber' | 'wholeGrams' | 'wholeCents' }
  /** `readings` are the two ways to retype it. */
  | { problem: 'ambiguousNumber'; readings: [string, string] };

// Groups of two before the last are India's.
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:(?:\d{3}\2)*|(?:\d\d\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const THOUSAND_OR_FRACTION = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** The zeros of the Arabic, Persian, Devanagari and Bengali digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function plainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  if (zero) return String(code - zero);
  return { '٫': '.', '٬': ' ', '−': '-' }[character] ?? character;
}

const plainText = (text: string) =>
  text
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/[^ -~]/g, plainCharacter)
    .replace(/\s+/g, ' ')
    .trim();

function valueOf(sign: number, whole: string, fraction: string, kind: NumberKind): TypedNumber {
  const decimals = fraction.replace(/0+$/, '');
  // Adding 0 turns -0 into 0.
  if (kind === 'decimal') return { value: sign * Number(`0${whole}.${decimals}0`) + 0 };
  if (kind === 'cents') {
    if (decimals.length > 2) return { problem: 'wholeCents' };
    return { value: sign * Number(whole + decimals.padEnd(2, '0')) + 0 };
  }
  if (decimals) return { problem: kind === 'grams' ? 'wholeGrams' : 'wholeNumber' };
  return { value: sign * Number(whole) + 0 };
}

/**
 * Reads a number as people type it, with either decimal mark and any grouping. Money comes back
 * in cents. The region's marks settle only a single mark before three digits, as in `1.250`.
 */
export function parseNumber(
  text: string,
  kind: NumberKind,
  decimalMark: string,
  groupMark = decimalMark === ',' ? '.' : ',',
): TypedNumber {
  const clean = plainText(text);
  if (clean === '') return { problem: 'required' };
  const sign = clean.startsWith('-') ? -1 : 1;
  const digits = clean.replace(/^[-+] ?/, '');

  const [, before, mark, after] = THOUSAND_OR_FRACTION.exec(digits) ?? [];
  if (before && after) {
    const asFraction = valueOf(sign, before, after, kind);
    if (mark === plainText(decimalMark)) {
      // Nobody writes an amount or a count with three decimals on purpose.
      if (kind === 'decimal' || asFraction.problem) return asFraction;
    } else if (meansThousands(kind, digits, mark === groupMark)) {
      return valueOf(sign, before + after, '', kind);
    }
    const readings = [Number(before + after), Number(`${before}.${after}`)] as const;
    const retyped = (size: number) => numberToText(sign * size, decimalMark);
    return { problem: 'ambiguousNumber', readings: [retyped(readings[0]), retyped(readings[1])] };
  }

  const grouped = GROUPED.exec(digits);
  const [whole, fraction = ''] = grouped
    ? [grouped[1]?.replace(/\D/g, ''), grouped[3]]
    : (UNGROUPED.exec(digits)?.slice(1) ?? []);
  if (whole === undefined || whole.length > 15) return { problem: 'notANumber' };
  return valueOf(sign, whole, fraction, kind);
}

function meansThousands(kind: NumberKind, digits: string, withGroupMark: boolean): boolean {
  if (kind === 'count' || kind === 'grams') return true;
  // Spain and Italy write 1250 with no mark, so a dose of 1.250 may be copied from a label.
  return withGroupMark && (kind === 'cents' || !/^\d\./.test(digits));
}

/** A stored number as text that `parseNumber` reads back unchanged. */
export function numberToText(value: number, decimalMark: string): string {
  const shortest = String(value);
  const plain = shortest.includes('e') ? value.toFixed(20).replace(/\.?0+$/, '') : shortest;
  return plain.replace('.', decimalMark);
}
