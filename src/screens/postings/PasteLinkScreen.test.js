import {fireEvent, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {ROUTES} from '../../navigation/routes';
import {accountQueryKey} from '../../queries/account';
import {draftQueueQueryKey} from '../../queries/draftQueue';
import {buildAccount} from '../../testing/buildAccount';
import {buildPosting, buildQuestion, buildRole} from '../../testing/buildPosting';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {PasteLinkScreen} from './PasteLinkScreen';

const LINK = buildPosting().url;
const DRAFT = {id: 'draft-1', company: 'Northwind'};

async function renderPasteLink({posting, account, api, ...options} = {}) {
  const readResult = {outcome: 'ok', posting: buildPosting(posting)};
  const context = renderScreen(PasteLinkScreen, {
    api: {
      getAccount: async () => buildAccount(account),
      readPosting: async () => readResult,
      readPostingText: async () => readResult,
      createDraft: async () => DRAFT,
      ...api,
    },
    ...options,
  });
  await advanceTimers();
  return context;
}

const renderPreview = options => renderPasteLink({params: {url: LINK}, ...options});
const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const listRouteNames = navigation => navigation.getRootState().routes.map(route => route.name);

test('only reads the posting when Draft is pressed without a preview', async () => {
  const {api} = await renderPasteLink();
  enterText('Posting link', LINK);

  await pressAndSettle('Draft (1 credit)');

  expect(screen.getByLabelText('In your facts: Experience with SQL')).toBeOnTheScreen();
  expect(api.createDraft).not.toHaveBeenCalled();
});

test('reads a pasted link without another press', async () => {
  await renderPasteLink({services: {clipboard: {getText: async () => LINK}}});

  await pressAndSettle('Paste');

  expect(screen.getByText('Product Manager Intern')).toBeOnTheScreen();
});

test('drops the preview when the link changes', async () => {
  await renderPreview();

  enterText('Posting link', 'https://other.example/1');
  await advanceTimers();

  expect(screen.queryByText('Product Manager Intern')).toBeNull();
});

test.each([
  ['blocked', 'This site blocks reading'],
  ['closed', 'This posting has closed'],
  ['unreadable', "We couldn't read a posting there"],
])('explains a %s posting', async (outcome, title) => {
  await renderPreview({api: {readPosting: async () => ({outcome, posting: null})}});

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('keeps the failed link with the pasted text', async () => {
  const {api} = await renderPreview({
    api: {readPosting: async () => ({outcome: 'blocked', posting: null})},
  });
  await pressAndSettle('Paste the text instead');
  enterText('Posting text', 'Product Manager');

  await pressAndSettle('Draft (1 credit)');

  expect(api.readPostingText).toHaveBeenCalledWith({text: 'Product Manager', url: LINK});
});

test('asks before discarding pasted text', async () => {
  await renderPasteLink();
  await pressAndSettle('Paste the text instead');
  enterText('Posting text', 'Product Manager');

  await pressAndSettle('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('replaces itself with the Drafting screen', async () => {
  const {navigation} = await renderPreview();

  await pressAndSettle('Draft (1 credit)');

  expect(listRouteNames(navigation)).toEqual([ROUTES.Tabs, ROUTES.Drafting]);
});

test('asks the open questions before charging', async () => {
  const {api, navigation} = await renderPreview({posting: {questions: [buildQuestion()]}});

  await pressAndSettle('Draft (1 credit)');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Questions);
  expect(api.createDraft).not.toHaveBeenCalled();
});

test('asks for a missing company before charging', async () => {
  const {api} = await renderPreview({posting: {company: ''}});

  await pressAndSettle('Draft (1 credit)');

  expect(screen.getByLabelText('Company')).toBeOnTheScreen();
  expect(api.createDraft).not.toHaveBeenCalled();
});

test('retries a lost request with the same idempotency key', async () => {
  const createDraft = jest.fn().mockRejectedValue(new ApiError({code: 'timeout'}));
  await renderPreview({api: {createDraft}});

  await pressAndSettle('Draft (1 credit)');
  await pressAndSettle('Draft (1 credit)');

  const [[first], [second]] = createDraft.mock.calls;
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('warns about a posting that has an application', async () => {
  await renderPreview({posting: {existingApplicationId: 'application-1'}});

  expect(screen.getByText(/Drafting it again uses another credit/)).toBeOnTheScreen();
});

test('disables drafting at balance 0', async () => {
  await renderPreview({account: {credits: 0}});

  expect(screen.getByRole('button', {name: 'Draft (1 credit)'})).toBeDisabled();
});

test('links to the Store at balance 0', async () => {
  const {navigation} = await renderPreview({account: {credits: 0}});

  await pressAndSettle('Out of credits. Open the Store');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.Store);
});

test('disables Draft while offline', async () => {
  await renderPasteLink({isOnline: false, cache: [[accountQueryKey, buildAccount()]]});

  enterText('Posting link', LINK);

  expect(screen.getByRole('button', {name: 'Draft (1 credit)'})).toBeDisabled();
});

describe('without consent', () => {
  const options = {
    account: {hasModelConsent: false},
    api: {updateAccount: async () => buildAccount()},
  };

  test('drafts once the user agrees', async () => {
    const {api} = await renderPreview(options);
    await pressAndSettle('Draft (1 credit)');
    expect(screen.getByText(/information with Example AI/)).toBeOnTheScreen();

    await pressAndSettle('Agree and draft');

    expect(api.createDraft).toHaveBeenCalledTimes(1);
  });

  test('sends nothing if the user declines', async () => {
    const {api} = await renderPreview(options);
    await pressAndSettle('Draft (1 credit)');

    await pressAndSettle('Not now');

    expect(api.createDraft).not.toHaveBeenCalled();
  });
});

describe('from the queue', () => {
  const roles = [buildRole('Northwind'), buildRole('Tidewater')];
  const options = {
    params: {url: roles[0].url, fromQueue: true},
    cache: [[draftQueueQueryKey, roles]],
  };

  test('moves on to the next preview', async () => {
    const {navigation, queryClient} = await renderPasteLink(options);

    await pressAndSettle('Draft (1 credit)');

    expect(navigation.getCurrentRoute().params.url).toBe(roles[1].url);
    expect(queryClient.getQueryData(draftQueueQueryKey)).toEqual([roles[1]]);
  });

  test('stops at the queue after the last credit', async () => {
    const {navigation} = await renderPasteLink({...options, account: {credits: 1}});

    await pressAndSettle('Draft (1 credit)');

    expect(listRouteNames(navigation)).toEqual([ROUTES.Tabs, ROUTES.DraftQueue]);
  });

  test('offers a retry after a connection failure', async () => {
    const readPosting = jest.fn().mockRejectedValue(new ApiError({code: 'network_error'}));
    await renderPasteLink({...options, api: {readPosting}});

    await pressAndSettle('Try again');

    expect(readPosting).toHaveBeenCalledTimes(2);
  });
});
