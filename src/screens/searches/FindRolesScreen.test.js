import {fireEvent, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {ROUTES} from '../../navigation/routes';
import {accountQueryKey} from '../../queries/account';
import {draftQueueQueryKey} from '../../queries/draftQueue';
import {latestSearchQueryKey} from '../../queries/searches';
import {buildAccount} from '../../testing/buildAccount';
import {buildRole} from '../../testing/buildPosting';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {FindRolesScreen} from './FindRolesScreen';

const SEARCH = {
  titles: ['Product manager'],
  cities: ['Seattle'],
  employerCount: 12,
  boardsReadAt: '2027-01-10T12:00:00Z',
  results: [
    buildRole('Northwind'),
    buildRole('Tidewater'),
    buildRole('Kestrel', {applicationId: 'application-1'}),
  ],
};

async function renderFindRoles({account, api, ...options} = {}) {
  const context = renderScreen(FindRolesScreen, {
    api: {
      getAccount: async () => buildAccount(account),
      getLatestSearch: async () => SEARCH,
      createSearch: async () => SEARCH,
      updateAccount: async changes => buildAccount(changes),
      ...api,
    },
    ...options,
  });
  await advanceTimers();
  return context;
}

test('shows the latest results without searching', async () => {
  const {api} = await renderFindRoles();

  expect(screen.getByText('3 open roles')).toBeOnTheScreen();
  expect(api.createSearch).not.toHaveBeenCalled();
});

test('queues the selected roles', async () => {
  const {navigation, queryClient} = await renderFindRoles();
  await pressAndSettle(/Northwind/, 'checkbox');
  await pressAndSettle(/Tidewater/, 'checkbox');

  await pressAndSettle('Review 2 postings');

  expect(queryClient.getQueryData(draftQueueQueryKey)).toHaveLength(2);
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.DraftQueue);
});

test('opens the preview of a single selected role directly', async () => {
  const {navigation} = await renderFindRoles();
  await pressAndSettle(/Northwind/, 'checkbox');

  await pressAndSettle('Review 1 posting');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.PasteLink);
});

test('opens the application of a role that has one', async () => {
  const {navigation} = await renderFindRoles();

  await pressAndSettle(/Kestrel.*In your tracker/);

  expect(navigation.getCurrentRoute().params).toEqual({applicationId: 'application-1'});
});

test('does not search before the credit prompt is answered', async () => {
  const {api} = await renderFindRoles({account: {freeSearchesLeft: 0}});
  await pressAndSettle('Search');

  expect(api.createSearch).not.toHaveBeenCalled();
});

test('spends a credit once the prompt is confirmed', async () => {
  const {api} = await renderFindRoles({account: {freeSearchesLeft: 0}});
  await pressAndSettle('Search');

  await pressAndSettle('Spend 1 credit');

  expect(api.createSearch).toHaveBeenCalledWith(expect.objectContaining({canSpendCredit: true}));
});

test('leads to the Store without searches or credits', async () => {
  const {navigation} = await renderFindRoles({account: {freeSearchesLeft: 0, credits: 0}});
  await pressAndSettle('Search');

  await pressAndSettle('Get credits');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Store);
});

test('keeps the last results reachable after an empty search', async () => {
  await renderFindRoles({api: {createSearch: async () => ({...SEARCH, results: []})}});
  await pressAndSettle('Search');

  await pressAndSettle('Show my last results');

  expect(screen.getByText('3 open roles')).toBeOnTheScreen();
});

test('retries a failed search with the same idempotency key', async () => {
  const createSearch = jest.fn().mockRejectedValue(new ApiError({code: 'timeout'}));
  await renderFindRoles({api: {createSearch}});

  await pressAndSettle('Search');
  await pressAndSettle('Search');

  const [[first], [second]] = createSearch.mock.calls;
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('saves edited targets when their sheet closes', async () => {
  const {api} = await renderFindRoles();
  await pressAndSettle(/Edit titles and cities/);
  fireEvent.changeText(screen.getByLabelText('Target cities'), 'Boston');
  await pressAndSettle('Add to Target cities');

  await pressAndSettle('Done');

  expect(api.updateAccount).toHaveBeenCalledWith({
    targetTitles: ['Product manager'],
    targetCities: ['Seattle', 'Boston'],
  });
});

test('shows saved results offline, with Search disabled', async () => {
  const cache = [
    [accountQueryKey, buildAccount()],
    [latestSearchQueryKey, SEARCH],
  ];

  await renderFindRoles({isOnline: false, cache});

  expect(screen.getByText('3 open roles')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Search'})).toBeDisabled();
});
