import {getRetryDelayMs} from './limits.js';

test('retries wait 1, 5 and then always 15 minutes', () => {
  const delayMinutes = [1, 2, 3, 4].map(
    failureCount => getRetryDelayMs(failureCount) / 60000,
  );
  expect(delayMinutes).toEqual([1, 5, 15, 15]);
});
