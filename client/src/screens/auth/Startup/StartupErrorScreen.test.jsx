import {fireEvent, render, screen} from '@testing-library/react-native';
import {ConfirmationProvider} from '../../../components';
import {SessionContext} from '../../../hooks/useStores';
import {StartupErrorScreen} from './StartupErrorScreen';

function renderScreen(code) {
  render(
    <SessionContext value={{error: {code, message: 'open failed'}}}>
      <ConfirmationProvider>
        <StartupErrorScreen />
      </ConfirmationProvider>
    </SessionContext>,
  );
}

test.each([
  ['STORAGE_FULL', 'The phone is out of space'],
  ['DATABASE_DAMAGED', 'Your data can’t be read'],
  ['DATABASE_TOO_NEW', 'Update Routebook'],
  ['MIGRATION_FAILED', 'The update didn’t finish'],
  [undefined, 'Routebook couldn’t start'],
])('the error code %s is titled "%s"', (code, title) => {
  renderScreen(code);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('starting over after damage asks first', () => {
  renderScreen('DATABASE_DAMAGED');

  fireEvent.press(screen.getByLabelText('Start over'));

  expect(screen.getByText('Start with empty data?')).toBeOnTheScreen();
});

test('starting over is not offered while the data is intact', () => {
  renderScreen('DATABASE_TOO_NEW');

  expect(screen.queryByLabelText('Start over')).toBeNull();
});
