import {addMonthsToKey, listMonthDates, listWeekDates} from './dates.js';

test('the month before January is December of the previous year', () => {
  expect(addMonthsToKey('2027-01', -1)).toBe('2026-12');
});

test('February of a leap year ends on the 29th', () => {
  expect(listMonthDates('2028-02').pop()).toBe('2028-02-29');
});

test('a Sunday ends its week', () => {
  const dates = listWeekDates('2027-01-03');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});
