import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {ErrorBoundary} from '../../src/components/ErrorBoundary';
import {createI18n} from '../../src/services/createI18n';

afterEach(() => jest.restoreAllMocks());

function renderFailingContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return {Content, onError};
}

test('a render error says that saved records are safe', () => {
  renderFailingContent();

  expect(screen.getByText(/saved records are safe/)).toBeOnTheScreen();
});

test('a render error calls onError', () => {
  const {onError} = renderFailingContent();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('Restart mounts the content again', () => {
  const {Content} = renderFailingContent();
  Content.mockImplementation(() => <Text>Checkout</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Restart'}));

  expect(screen.getByText('Checkout')).toBeOnTheScreen();
});
