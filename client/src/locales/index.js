// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';
import * as ru from './ru';

const DEFAULT_LANGUAGE = 'en';

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES = {en: 'English', ru: 'Русский'};

export const DAY_CHANGED_EVENT = 'dayChanged';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: {...en}}, ru: {translation: {...ru}}},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // Texts such as "Today" depend on the date as well as on the language.
  react: {bindI18n: `languageChanged ${DAY_CHANGED_EVENT}`},
  // React escapes text, and the invoice template escapes its own values.
  interpolation: {escapeValue: false},
});

/** Returns the first supported language among BCP 47 `languageTags`. */
export function findSupportedLanguage(languageTags) {
  return (
    languageTags
      .map(tag => tag.split('-')[0].toLowerCase())
      .find(language => Object.hasOwn(LANGUAGE_NAMES, language)) ??
    DEFAULT_LANGUAGE
  );
}
