import {fireEvent, render, screen} from '@testing-library/react-native';
import {DateRangeSheet} from './DateRangeSheet';

/** Opens the sheet on January 2027, presses `labels`, and returns the result. */
function pickRange(labels) {
  const onChange = jest.fn();
  render(
    <DateRangeSheet
      isVisible
      title="Dates"
      value={{from: '2027-01-04', to: '2027-01-06'}}
      onChange={onChange}
      onClose={() => {}}
    />,
  );
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
  return onChange.mock.lastCall[0];
}

test('days picked in reverse order make an ascending range', () => {
  expect(pickRange(['20 January 2027', '12 January 2027', 'Apply'])).toEqual({
    from: '2027-01-12',
    to: '2027-01-20',
  });
});

test('one day is a range of that day', () => {
  expect(pickRange(['12 January 2027', 'Apply'])).toEqual({
    from: '2027-01-12',
    to: '2027-01-12',
  });
});

test('a range can span months', () => {
  expect(
    pickRange(['30 January 2027', 'Next month', '2 February 2027', 'Apply']),
  ).toEqual({from: '2027-01-30', to: '2027-02-02'});
});

test('Clear removes the range', () => {
  expect(pickRange(['Clear'])).toBeNull();
});
