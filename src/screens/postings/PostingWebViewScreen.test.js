import {fireEvent, screen} from '@testing-library/react-native';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {renderScreen} from '../../testing/renderScreen';
import {PostingWebViewScreen} from './PostingWebViewScreen';

const params = {url: 'https://careers.northwind.example/jobs/4821', title: 'Northwind'};

test('loads the page again after a failure', async () => {
  renderScreen(PostingWebViewScreen, {params});
  fireEvent(screen.getByTestId('web-view'), 'error');

  await pressAndSettle('Try again');

  expect(screen.getByTestId('web-view')).toHaveProp('source', {uri: params.url});
});
