import {createSettings} from './settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('returns the stored text', async () => {
  const settings = createSettings();
  await settings.setItem('language', 'ru');
  expect(await settings.getItem('language')).toBe('ru');
});

test('returns null for a removed key', async () => {
  const settings = createSettings();
  await settings.setItem('language', 'ru');
  await settings.removeItem('language');
  expect(await settings.getItem('language')).toBeNull();
});
