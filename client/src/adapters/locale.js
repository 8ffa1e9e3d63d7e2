import {getCurrencies, getLocales} from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  getCurrency: () => getCurrencies()[0] ?? null,
};
