import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, ListRow} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useAdapters} from '../../../hooks/useStores';
import {LANGUAGE_NAMES} from '../../../locales';
import {
  loadLanguagePreference,
  saveLanguagePreference,
} from '../../../services/language/languagePreference';

export function LanguageRow() {
  const {t, i18n} = useTranslation();
  const adapters = useAdapters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {data: preference, reload} = useLiveQuery(
    useCallback(() => loadLanguagePreference(adapters), [adapters]),
  );
  const choices = [
    [null, t('settings.language.system')],
    ...Object.entries(LANGUAGE_NAMES),
  ];

  async function selectLanguage(language) {
    await saveLanguagePreference(adapters, language);
    await reload();
  }

  return (
    <>
      <ListRow
        icon="translate"
        tone="success"
        title={t('settings.language.title')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title={t('settings.language.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={choices.map(([language, label]) => ({
          label,
          isSelected: language === preference,
          onPress: () => selectLanguage(language),
        }))}
      />
    </>
  );
}
