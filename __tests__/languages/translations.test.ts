import { describe, expect, test } from 'vitest';

import { createFormat } from '@/core/format';
import { i18n, setLanguage } from '@/core/i18n';
import { languageFor } from '@/core/i18n/languages';
import { LANGUAGES } from '@/domain/account';

const flat = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );
const messagesOf = (language) => new Map(flat(i18n.getResourceBundle(language, 'translation')));
const placeholders = (message) => (message.match(/{{.*?}}/g) ?? []).sort();
const english = messagesOf('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = messagesOf(language);

  test('has every message, in each plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...english.keys()].flatMap((key) =>
      key.includes('_') ? forms.map((form) => key.replace(/_.*/, `_${form}`)) : [key],
    );
    expect(new Set(messages.keys())).toEqual(new Set(needed));
  });

  test('has the placeholders of the English', () => {
    for (const [key, message] of messages) {
      const original = english.get(key.replace('_many', '_other'));
      expect(placeholders(message), key).toEqual(placeholders(original));
    }
  });

  test('has no straight quotes, and no space that lets punctuation start a line', () => {
    expect([...messages.values()].filter((message) => /['"]| [:;?!»]|« /.test(message))).toEqual(
      [],
    );
  });
});

const region = (languageTag, more = {}) => ({
  languageTag,
  languageCode: languageTag.slice(0, 2),
  decimalSeparator: ',',
  ...more,
});

test.each([
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['it-CH', 'fr-CH'], 'it'],
  [['de-DE'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(languageFor(tags.map((tag) => region(tag)))).toBe(language);
});

test.each([
  ['fr', 0, '0 trouvaille'],
  ['es', 0, '0 hallazgos'],
  ['it', 1_000_000, '1.000.000 di ritrovamenti'],
  ['en', 12_500, '12.500 finds'],
])('counts take the plural of %s and the digits of the device', (language, count, expected) => {
  setLanguage(language, createFormat(region('de-DE'), language).number);
  expect(i18n.t('common.finds', { count })).toBe(expected);
});

test('dates take the words of the app and the clock of the device', () => {
  const afternoon = Date.UTC(2026, 0, 9, 15, 5);
  expect(createFormat(region('es-ES'), 'en').day('2026-01-09')).toBe('9 Jan 2026');
  expect(createFormat(region('es-ES'), 'fr').monthName(2)).toBe('Février');
  const american = (more) => createFormat(region('en-US', more), 'en').time(afternoon, 'UTC');
  expect(american()).toMatch(/^3:05\sPM$/);
  expect(american({ uses24hourClock: true })).toBe('15:05');
});
