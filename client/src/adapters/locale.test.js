import {getCurrencies} from 'react-native-localize';
import {locale} from './locale';

jest.mock('react-native-localize', () => ({
  getCurrencies: jest.fn(),
  getLocales: () => [
    {languageCode: 'ru', countryCode: 'KZ', languageTag: 'ru-KZ', isRTL: false},
    {languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false},
  ],
}));

test('lists language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['ru-KZ', 'en-US']);
});

test.each([
  [['KZT', 'USD'], 'KZT'],
  [[], null],
])('chooses from the currencies %j: %s', (currencies, expected) => {
  getCurrencies.mockReturnValue(currencies);
  expect(locale.getCurrency()).toBe(expected);
});
