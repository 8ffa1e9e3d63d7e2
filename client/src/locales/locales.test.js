import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_CODES, VALIDATION_MESSAGES} from '@routebook/domain';
import * as en from './en';
import {findSupportedLanguage, i18n} from './index';
import * as ru from './ru';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

const ENTRIES = {en: flatten(en), ru: flatten(ru)};

const getBaseKey = key => key.replace(PLURAL_SUFFIX_PATTERN, '');
const sortUnique = values => [...new Set(values)].sort();

function listBaseKeys(language) {
  return sortUnique(ENTRIES[language].map(([key]) => getBaseKey(key)));
}

/** Lists "key variable" for each interpolation but the plural's own count. */
function listVariables(language) {
  return sortUnique(
    ENTRIES[language].flatMap(([key, text]) =>
      [...text.matchAll(/{{(\w+)/g)]
        .filter(([, name]) => name !== 'count')
        .map(([, name]) => `${getBaseKey(key)} ${name}`),
    ),
  );
}

const SOURCES = readdirSync(SOURCE_DIRECTORY, {recursive: true})
  .filter(file => /(?<!\.test)\.jsx?$/.test(file))
  .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'));

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]);
}

/** Finds `t('key')`, and full keys in a conditional or an object literal. */
function findKeys(source) {
  const [prefix] = findMatches(source, /getFixedT\(null, null, '([\w.]+)'/g);
  const areaNames = Object.keys(en).join('|');
  return [
    ...findMatches(source, /\bt\(\s*'([\w.]+)'/g).map(key =>
      prefix ? `${prefix}.${key}` : key,
    ),
    ...findMatches(
      source,
      new RegExp(`[?:]\\s+'((?:${areaNames})\\.[\\w.]+)'`, 'g'),
    ),
  ];
}

function findMissingKeys(keys) {
  const knownKeys = new Set(listBaseKeys('en'));
  expect(keys.length).toBeGreaterThan(0);
  return keys.filter(key => !knownKeys.has(key));
}

test('English and Russian have the same keys', () => {
  expect(listBaseKeys('ru')).toEqual(listBaseKeys('en'));
});

test('English and Russian interpolate the same variables', () => {
  expect(listVariables('ru')).toEqual(listVariables('en'));
});

test.each(['en', 'ru'])('every plural has all the forms of %s', language => {
  const keys = ENTRIES[language].map(([key]) => key);
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = [...ENTRIES.en, ...ENTRIES.ru]
    .filter(([key]) => PLURAL_SUFFIX_PATTERN.test(key))
    .flatMap(([key]) =>
      pluralCategories.map(form => `${getBaseKey(key)}_${form}`),
    );

  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  expect(findMissingKeys(SOURCES.flatMap(findKeys))).toEqual([]);
});

test('every error code of the server has a translation', () => {
  expect(findMissingKeys(ERROR_CODES.map(code => `errors.${code}`))).toEqual(
    [],
  );
});

test('every error code of the app has a translation', () => {
  const codes = SOURCES.flatMap(source =>
    findMatches(source, /(?:AppError\(|code:)\s*'([A-Z_]+)'/g),
  );

  expect(findMissingKeys(codes.map(code => `errors.${code}`))).toEqual([]);
});

test('every validation code has a translation', () => {
  const keys = Object.keys(VALIDATION_MESSAGES).map(
    code => `validation.${code}`,
  );

  expect(findMissingKeys(keys)).toEqual([]);
});

test.each([
  [21, '21 черновик'],
  [3, '3 черновика'],
  [11, '11 черновиков'],
])('Russian declines a noun after %i', (count, expected) => {
  expect(i18n.t('auth.signOut.draftCount', {count, lng: 'ru'})).toBe(expected);
});

test.each([
  [['ru-KZ', 'en-US'], 'ru'],
  [['de-DE', 'ru-RU'], 'ru'],
  [['de-DE'], 'en'],
])('the phone languages %j select %s', (languageTags, expected) => {
  expect(findSupportedLanguage(languageTags)).toBe(expected);
});
