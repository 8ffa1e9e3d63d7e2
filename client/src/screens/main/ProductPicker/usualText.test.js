import {formatDueReason} from './usualText';

test.each([
  [14, 0, 'Every 14 days, due today'],
  [28, -3, 'Every 4 weeks, 3 days late'],
  [7, 1, 'Every week, due in 1 day'],
  [1, -1, 'Every day, 1 day late'],
  [30, 12, 'Every 30 days, due in 12 days'],
])('interval %i, due in %i: %s', (intervalDays, daysUntilDue, expectedText) => {
  expect(formatDueReason({intervalDays, daysUntilDue})).toBe(expectedText);
});
