import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from '../Toast/Toast';
import {ActionButton} from './ActionButton';

function renderButton(onPress) {
  render(
    <SafeAreaProvider>
      <ActionButton label="Send" onPress={onPress} />
      <ToastHost />
    </SafeAreaProvider>,
  );
  return screen.getByRole('button', {name: 'Send'});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a second tap is ignored while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const button = renderButton(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the button is busy while its handler is pending', () => {
  const button = renderButton(() => new Promise(() => {}));

  fireEvent.press(button);

  expect(button).toBeBusy();
});

test('the button works again after its handler fails', async () => {
  const onPress = jest.fn().mockRejectedValue(new Error('timeout'));
  const button = renderButton(onPress);

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a failure of the handler is shown', async () => {
  const button = renderButton(() => Promise.reject({code: 'NETWORK_ERROR'}));

  await act(async () => fireEvent.press(button));

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('a synchronous failure of the handler is shown', () => {
  const button = renderButton(() => {
    throw Object.assign(new Error('timeout'), {code: 'NETWORK_ERROR'});
  });

  fireEvent.press(button);

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('a failure of the handler is announced to a screen reader', async () => {
  const button = renderButton(() => Promise.reject({code: 'STORAGE_FULL'}));

  await act(async () => fireEvent.press(button));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('no room to save'),
  );
});
