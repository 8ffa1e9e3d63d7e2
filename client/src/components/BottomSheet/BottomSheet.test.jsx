import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {TextField} from '../TextField/TextField';
import {BottomSheet} from './BottomSheet';
import {useFocusWhenOpen} from './useFocusWhenOpen';

function PriceForm({focusField}) {
  useFocusWhenOpen(focusField);
  return <TextField label="Price" />;
}

function renderSheet() {
  const handlers = {onClose: jest.fn(), focusField: jest.fn()};
  render(
    <SafeAreaProvider>
      <BottomSheet isVisible title="Apple Juice" onClose={handlers.onClose}>
        <PriceForm focusField={handlers.focusField} />
      </BottomSheet>
    </SafeAreaProvider>,
  );
  return handlers;
}

function pressScrim() {
  fireEvent.press(screen.getByTestId('scrim', {includeHiddenElements: true}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap outside closes the sheet', () => {
  const {onClose} = renderSheet();

  pressScrim();

  expect(onClose).toHaveBeenCalled();
});

test('a tap outside keeps the sheet open while the keyboard is visible', () => {
  const {onClose} = renderSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  pressScrim();

  expect(onClose).not.toHaveBeenCalled();
});

test('the first field takes the focus only after the sheet has opened', () => {
  const {focusField} = renderSheet();
  expect(focusField).not.toHaveBeenCalled();

  act(() => jest.runOnlyPendingTimers());

  expect(focusField).toHaveBeenCalledTimes(1);
});

test('a field that the user chose while the sheet opened keeps the focus', () => {
  const {focusField} = renderSheet();

  fireEvent(screen.getByLabelText('Price'), 'focus');
  act(() => jest.runOnlyPendingTimers());

  expect(focusField).not.toHaveBeenCalled();
});
