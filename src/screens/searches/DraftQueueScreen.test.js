import {screen} from '@testing-library/react-native';
import {draftQueueQueryKey} from '../../queries/draftQueue';
import {buildAccount} from '../../testing/buildAccount';
import {buildRole} from '../../testing/buildPosting';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {DraftQueueScreen} from './DraftQueueScreen';

const ROLES = [buildRole('Northwind'), buildRole('Tidewater')];

async function renderQueue(account) {
  const context = renderScreen(DraftQueueScreen, {
    api: {getAccount: async () => buildAccount(account)},
    cache: [[draftQueueQueryKey, ROLES]],
  });
  await advanceTimers();
  return context;
}

test('opens the preview of the first posting', async () => {
  const {navigation} = await renderQueue();

  await pressAndSettle('Review next posting');

  expect(navigation.getCurrentRoute().params).toEqual({url: ROLES[0].url, fromQueue: true});
});

test('shows the total cost', async () => {
  await renderQueue();

  expect(screen.getByText('Total: 2 credits')).toBeOnTheScreen();
});

test('lowers the total cost when a posting is removed', async () => {
  await renderQueue();

  await pressAndSettle('Remove Product Manager at Tidewater');

  expect(screen.getByText('Total: 1 credit')).toBeOnTheScreen();
});

test('pauses at balance 0', async () => {
  await renderQueue({credits: 0});

  expect(screen.getByText('Paused.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Review next posting'})).toBeNull();
});
