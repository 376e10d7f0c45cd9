import { createContext, use } from 'react';

import type { Language } from '@/domain/account';
import { makeDay, utcMidnightOf, wallClockOf, type Day, type DayRange } from '@/domain/calendar';
import { numberToText, parseNumber, type NumberKind } from '@/domain/numbers';

const DAY_STYLES = {
  long: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** What expo-localization says about the device. */
interface Region {
  languageTag: string;
  languageCode: string | null;
  decimalSeparator: string | null;
  uses24hourClock?: boolean | null;
}

/** Building an Intl formatter costs far more than using one. */
function keptByName<Options, Formatter>(build: (options: Options) => Formatter) {
  const kept = new Map<string, Formatter>();
  return (name: string, options: Options): Formatter => {
    let formatter = kept.get(name);
    if (!formatter) kept.set(name, (formatter = build(options)));
    return formatter;
  };
}

function dateLocale({ languageTag, languageCode }: Region, language: Language): string {
  if (languageCode === language) return languageTag;
  // Plain "en" is American, which would put the month first on a German or Spanish device.
  return language === 'en' ? 'en-GB' : language;
}

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const otherMark = (mark: string) => (mark === '.' ? ',' : '.');

/** Numbers and money follow the device's locale; dates too, but in the app's language. */
export function createFormat(region: Region, language: Language) {
  const { languageTag, decimalSeparator, uses24hourClock } = region;
  const numbers = keptByName(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  // Days and wall clocks are carried as UTC, so the phone's own zone never shifts them.
  const dates = keptByName(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(dateLocale(region, language), { ...options, timeZone: 'UTC' }),
  );
  const clock: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (typeof uses24hourClock === 'boolean') clock.hourCycle = uses24hourClock ? 'h23' : 'h12';

  const decimalMark = decimalSeparator ?? '.';
  // An iPhone's number format can be set apart from its region, and Intl follows the region.
  const swapped =
    numbers('plain', {}).format(0.5).includes(otherMark(decimalMark)) && /[.,]/.test(decimalMark);
  const inOwnMarks = (text: string) =>
    swapped ? text.replace(/\d[\d.,]*\d/g, (digits) => digits.replace(/[.,]/g, otherMark)) : text;
  const number = (value: number, maxDecimals = 6, minDecimals = 0) =>
    inOwnMarks(
      numbers(`${minDecimals}-${maxDecimals}`, {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      }).format(value),
    );
  const groupMark = /[.,]/.exec(number(1_000_000))?.[0] ?? ' ';

  /** The currency's own decimals, or two if the amount has cents that those would hide. */
  function moneyDecimals(cents: number, currency: string): number {
    const own = numbers(currency, { style: 'currency', currency }).resolvedOptions();
    return Math.max(own.maximumFractionDigits ?? 2, cents % 100 === 0 ? 0 : 2);
  }
  function money(cents: number, currency: string): string {
    const decimals = moneyDecimals(cents, currency);
    const formatter = numbers(`${currency} ${decimals}`, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return inOwnMarks(formatter.format(cents / 100));
  }

  const day = (value: Day, style: keyof typeof DAY_STYLES = 'medium') => {
    const text = dates(style, DAY_STYLES[style]).format(utcMidnightOf(value));
    // A month that stands alone is a title or an option, never part of a sentence.
    return style === 'month' || style === 'monthAndYear' ? capitalised(text) : text;
  };

  return {
    decimalMark,
    /** Reads what the user typed. Money comes back in cents. */
    read: (text: string, kind: NumberKind) => parseNumber(text, kind, decimalMark, groupMark),
    /** A stored number, or none, to be edited in a form. */
    numberInput: (value: number | null | undefined) =>
      typeof value === 'number' ? numberToText(value, decimalMark) : '',
    moneyInput: (cents: number, currency: string) =>
      (cents / 100).toFixed(Math.min(2, moneyDecimals(cents, currency))).replace('.', decimalMark),
    number,
    day,
    grams: (grams: number) => `${number(grams)} g`,
    /** Two decimals would hide a light weight, so under `gramsBelow` its grams stand beside. */
    kilograms(grams: number, gramsBelow = 10) {
      // Rounded in whole numbers: 1,005 g is 1.01 kg, though 1.005 as a float lies below the half.
      const text = `${number(Math.round(grams / 10) / 100, 2, 2)} kg`;
      return grams > 0 && grams < gramsBelow ? `${text} (${number(grams)} g)` : text;
    },
    days: ({ from, to }: DayRange) => (from === to ? day(from) : `${day(from)} – ${day(to)}`),
    metres: (metres: number) => `${number(metres, 0)} m`,
    money,
    /** In the app's language. Hermes has no Intl.DisplayNames. */
    currencyName: (currency: string) =>
      new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name' })
        .format(2)
        .replace(/2[.,]?0*/, '')
        .trim(),
    monthName: (month: number) => day(makeDay(2001, month, 1), 'month'),
    time: (instant: number, timeZone: string) =>
      dates('time', clock).format(wallClockOf(instant, timeZone)),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Provided once at the root, since asking the device is too slow for every row of a list. */
export const FormatContext = createContext(
  createFormat({ languageTag: 'en-GB', languageCode: 'en', decimalSeparator: '.' }, 'en'),
);

export const useFormat = (): Format => use(FormatContext);
