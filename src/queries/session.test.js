import {onlineManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';
import {buildAccount} from '../testing/buildAccount';
import {advanceTimers, renderScreen} from '../testing/renderScreen';
import {QUEUED_MUTATION_OPTIONS} from './createQueryClient';
import {factsQueryKey} from './facts';
import {expireSession, useSignOutMutation, useStartSession} from './session';

const CACHED_FACTS = {jobs: []};

/** Render the session hooks with cached facts and one queued edit. */
async function renderSession() {
  const hooks = {};
  const Probe = () => {
    hooks.startSession = useStartSession();
    hooks.signOut = useSignOutMutation().mutate;
    return null;
  };
  const context = renderScreen(Probe, {cache: [[factsQueryKey, CACHED_FACTS]], isOnline: false});
  const sendEdit = jest.fn().mockResolvedValue(null);
  context.queryClient
    .getMutationCache()
    .build(context.queryClient, {...QUEUED_MUTATION_OPTIONS, mutationFn: sendEdit})
    .execute();
  await advanceTimers();
  return {...context, hooks, sendEdit};
}

async function signInAfterExpiry({store, services, hooks}, account) {
  await act(() => expireSession(store, services));
  await act(() => hooks.startSession({token: 'token-2', account}));
  onlineManager.setOnline(true);
  await advanceTimers();
}

test('the same account keeps its cache and queue after an expired token', async () => {
  const session = await renderSession();

  await signInAfterExpiry(session, buildAccount());

  expect(session.queryClient.getQueryData(factsQueryKey)).toEqual(CACHED_FACTS);
  expect(session.sendEdit).toHaveBeenCalledTimes(1);
});

test("another account gets neither the previous account's cache nor its queue", async () => {
  const session = await renderSession();

  await signInAfterExpiry(session, buildAccount({id: 'account-2'}));

  expect(session.queryClient.getQueryData(factsQueryKey)).toBeUndefined();
  expect(session.sendEdit).not.toHaveBeenCalled();
});

test('signing out clears the device even when the server is unreachable', async () => {
  const {hooks, services, store, queryClient} = await renderSession();

  act(() => hooks.signOut());
  await advanceTimers();

  expect(store.getState().session).toEqual({status: 'signedOut', accountId: null});
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(queryClient.getMutationCache().getAll()).toEqual([]);
  expect(services.secureStorage.clearToken).toHaveBeenCalled();
  expect(services.sharing.clearExportedFiles).toHaveBeenCalled();
  expect(services.reminders.cancelAll).toHaveBeenCalled();
});
