import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../testing/renderScreen';
import {Text} from '../text/Text';
import {ErrorBoundary} from './ErrorBoundary';

const renderError = new Error('Render failed');

function renderFailingChild() {
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw renderError;
  });
  const {user} = renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>
  ));
  return {user, onError, Child};
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('reports a render error', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(renderError);
});

test('Restart mounts the children again', async () => {
  const {user, Child} = renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await user.press(screen.getByRole('button', {name: 'Restart Proofline'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
