import {findSupportedLanguage, i18n} from '../../locales';

const LANGUAGE_KEY = 'language';

/** Returns the chosen language, or null to follow the phone. */
export function loadLanguagePreference({settings}) {
  return settings.getItem(LANGUAGE_KEY);
}

export async function applySavedLanguage(adapters) {
  const preference = await loadLanguagePreference(adapters);
  await i18n.changeLanguage(
    findSupportedLanguage(
      preference ? [preference] : adapters.locale.getLanguageTags(),
    ),
  );
}

export async function saveLanguagePreference(adapters, language) {
  if (language) {
    await adapters.settings.setItem(LANGUAGE_KEY, language);
  } else {
    await adapters.settings.removeItem(LANGUAGE_KEY);
  }
  await applySavedLanguage(adapters);
}
