import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from './ErrorBoundary';

function renderWithBoundary(getText, onError = () => {}) {
  const Content = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
}

const renderError = new Error('render failed');

function throwRenderError() {
  throw renderError;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a render error is reported', () => {
  const onError = jest.fn();

  renderWithBoundary(throwRenderError, onError);

  expect(onError).toHaveBeenCalledWith(renderError);
});

test('the user can restart after a render error', () => {
  const getText = jest.fn(throwRenderError);
  renderWithBoundary(getText);

  getText.mockReturnValue('Home');
  fireEvent.press(screen.getByRole('button', {name: 'Back to the start'}));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
