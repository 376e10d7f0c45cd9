import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { makeDay, utcMidnightOf, wallClockOf, type Day } from '@/domain/calendar';

const DAY_STYLES = {
  long: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const memo = new Map<string, unknown>();

/** Building an Intl formatter costs far more than using one. */
function once<Value>(key: string, build: () => Value): Value {
  if (!memo.has(key)) memo.set(key, build());
  return memo.get(key) as Value;
}

function createFormat(numberLocale: string, dateLocale: string, decimalMark: string) {
  const numbers = (name: string, options: Intl.NumberFormatOptions) =>
    once(`${numberLocale} ${name}`, () => new Intl.NumberFormat(numberLocale, options));
  // Days and wall clocks are carried as UTC, so the phone's own zone never shifts them.
  const dates = (name: string, options: Intl.DateTimeFormatOptions) =>
    once(
      `${dateLocale} ${name}`,
      () => new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' }),
    );
  const number = (value: number, maxDecimals = 6, minDecimals = 0) =>
    numbers(`${minDecimals}-${maxDecimals}`, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    }).format(value);
  const day = (value: Day, style: keyof typeof DAY_STYLES = 'medium') =>
    dates(style, DAY_STYLES[style]).format(utcMidnightOf(value));

  return {
    decimalMark,
    number,
    day,
    grams: (grams: number) => `${number(grams)} g`,
    // Rounded in whole numbers: 1,005 g is 1.01 kg, though 1.005 as a float lies below the half.
    kilograms: (grams: number) => `${number(Math.round(grams / 10) / 100, 2, 2)} kg`,
    metres: (metres: number) => `${number(metres, 0)} m`,
    money: (cents: number, currency: string) =>
      numbers(currency, { style: 'currency', currency, minimumFractionDigits: 2 }).format(
        cents / 100,
      ),
    monthName: (month: number) => day(makeDay(2001, month, 1), 'month'),
    time: (instant: number, timeZone: string) =>
      dates('time', { hour: 'numeric', minute: '2-digit' }).format(wallClockOf(instant, timeZone)),
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Numbers follow the device's locale; dates too, but in the app's language. */
export function useFormat(): Format {
  const [{ languageTag, languageCode, decimalSeparator }] = useLocales();
  const { language } = useTranslation().i18n;
  const dateLocale = languageCode === language ? languageTag : language;
  return once(`${languageTag} ${dateLocale} ${decimalSeparator}`, () =>
    createFormat(languageTag, dateLocale, decimalSeparator ?? '.'),
  );
}
