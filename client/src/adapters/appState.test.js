import {AppState} from 'react-native';
import {appState} from './appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state %s as isActive %s', (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  appState.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
