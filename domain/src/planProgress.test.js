import {
  getPace,
  getPaceSeries,
  getPercent,
  getPlanProgress,
} from './planProgress.js';

test.each([
  ['250.00', '1000.00', 25],
  ['1500', '1000', 150],
  ['0.29', '1', 29],
  ['999999.99', '1000000', 99.99],
  ['250', '0.00', null],
])('%s of %s is %s percent', (actual, target, expected) => {
  expect(getPercent(actual, target)).toBe(expected);
});

test('progress without a plan has no percentages', () => {
  expect(
    getPlanProgress(undefined, {sum: '10.00', visitCount: 2}),
  ).toMatchObject({
    hasPlan: false,
    sumPercent: null,
    visitPercent: null,
  });
});

test.each([
  [50, '2027-04-15', 'onPace'],
  [56, '2027-04-15', 'ahead'],
  [41, '2027-04-15', 'behind'],
  [0, '2027-04-01', 'onPace'],
  [100, '2027-04-15', 'reached'],
  [100, '2027-05-01', 'reached'],
  [99, '2027-05-01', 'missed'],
  [0, '2027-03-31', null],
  [null, '2027-04-15', null],
])('%s percent of April on %s has the pace %s', (percent, today, expected) => {
  expect(getPace(percent, '2027-04', today)).toBe(expected);
});

test('the running total ends today, and the pace ends at the target', () => {
  const days = [
    {date: '2027-04-01', sum: '0.10'},
    {date: '2027-04-02', sum: '0.20'},
    {date: '2027-04-03', sum: '0.00'},
  ];

  expect(getPaceSeries(days, '100.00', '2027-04-02')).toEqual([
    {date: '2027-04-01', total: '0.1', paceTotal: '33.33'},
    {date: '2027-04-02', total: '0.3', paceTotal: '66.67'},
    {date: '2027-04-03', total: null, paceTotal: '100.00'},
  ]);
});
