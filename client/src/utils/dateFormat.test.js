import {i18n} from '../locales';
import {
  formatAsOf,
  formatDate,
  formatRelativeDay,
  formatTimeAgo,
} from './dateFormat';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 19, 10, 42)}));

afterEach(() => {
  jest.useRealTimers();
  return i18n.changeLanguage('en');
});

test.each([
  ['2027-01-19', 'Today'],
  ['2027-01-18', 'Yesterday'],
  ['2027-01-20', 'Tomorrow'],
  ['2027-01-05', '5 January'],
  ['2026-12-22', '22 December 2026'],
])('the day %s reads %s', (dateKey, expected) => {
  expect(formatRelativeDay(dateKey)).toBe(expected);
});

test.each([
  ['2027-01-19', 'weekday', 'Вторник, 19 января'],
  ['2027-01-19', 'weekdayShort', 'Вт'],
  ['2027-01', 'month', 'Январь 2027'],
])('Russian %s in the style %s reads %s', async (value, style, expected) => {
  await i18n.changeLanguage('ru');

  expect(formatDate(value, style)).toBe(expected);
});

test.each([
  ['2027-01-19T10:30', '10:30'],
  ['2027-01-18T23:59', '18 Jan, 23:59'],
  ['2026-01-19T10:30', '19 January 2026, 10:30'],
])('data read at %s is as of %s', (instant, expected) => {
  expect(formatAsOf(instant)).toBe(expected);
});

test.each([
  ['2027-01-19T10:41:30', 'Just now'],
  ['2027-01-19T10:38', '4 min ago'],
  ['2027-01-19T09:14', '09:14'],
  ['2027-01-19T11:00', '11:00'],
])('the time since %s reads %s', (instant, expected) => {
  expect(formatTimeAgo(instant)).toBe(expected);
});
