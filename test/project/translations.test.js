import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from '../../src/locales/en';
import { createI18n } from '../../src/locales/i18n';
import { ja } from '../../src/locales/ja';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(one|other)$/;

/** Returns `[key, text]` for each string, with dotted keys. */
function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`)
  );
}

function listBaseKeys(translations) {
  return [
    ...new Set(listEntries(translations).map(([key]) => key.replace(PLURAL_SUFFIX, ''))),
  ].sort();
}

function listPlaceholders(translations) {
  return listEntries(translations)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      Array.from(
        text.matchAll(/{{(\w+)/g),
        ([, name]) => `${key.replace(PLURAL_SUFFIX, '')}: ${name}`
      )
    )
    .sort();
}

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(/\bt\(\s*'([^']+)'/g), ([, key]) => key));
}

test('both languages have the same keys, apart from plural suffixes', () => {
  expect(listBaseKeys(ja)).toEqual(listBaseKeys(en));
});

test('both languages have the same placeholders', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});

test('every literal key in the source exists for both plural forms', () => {
  const i18n = createI18n('en');
  const keys = listLiteralKeys();

  expect(keys).toContain('common.save');
  expect(keys.filter((key) => [1, 2].some((count) => !i18n.exists(key, { count })))).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    delete Intl.PluralRules;
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['en', 'units.stores', { count: 0 }, '0 stores'],
    ['en', 'units.stores', { count: 1 }, '1 store'],
    ['en', 'units.stores', { count: 2106 }, '2,106 stores'],
    ['en', 'units.kilometers', { value: 1.5 }, '1.5 km'],
    ['ja', 'units.stores', { count: 0 }, '0店舗'],
    ['ja', 'units.stores', { count: 1 }, '1店舗'],
    ['ja', 'units.stores', { count: 2106 }, '2,106店舗'],
    ['ja', 'units.kilometers', { value: 1.5 }, '1.5 km'],
  ])('%s formats %s with %j as "%s"', (language, key, values, expectedText) => {
    expect(createI18n(language).t(key, values)).toBe(expectedText);
  });
});
