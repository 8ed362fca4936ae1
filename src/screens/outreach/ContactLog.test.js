import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {ApiError} from '../../api';
import {getApplicationQueryKey, useApplicationQuery} from '../../queries/applications';
import {refusedEditsQueryKey} from '../../queries/contacts';
import {buildApplication, buildContact} from '../../testing/buildApplication';
import {pressAndSettle} from '../../testing/pressAndSettle';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {ContactLog} from './ContactLog';
import {RefusedEdits} from './RefusedEdits';

const application = buildApplication({contacts: [buildContact()]});

function ContactLogHost() {
  const {data} = useApplicationQuery(application.id);
  return (
    <>
      <RefusedEdits />
      {data ? <ContactLog application={data} /> : null}
    </>
  );
}

function renderLog({
  isOnline = true,
  saveContact = async () => ({}),
  deleteContact = async () => {},
} = {}) {
  return renderScreen(ContactLogHost, {
    isOnline,
    cache: [[getApplicationQueryKey(application.id), application]],
    api: {saveContact, deleteContact},
  });
}

async function addContact(user, name) {
  await pressAndSettle('Add contact');
  await user.paste(screen.getByLabelText('Name'), name);
  await pressAndSettle('Save');
}

const toggleReplied = () => pressAndSettle('Lena Sato replied', 'switch');

async function restoreConnection() {
  act(() => onlineManager.setOnline(true));
  await advanceTimers();
}

test('a contact needs a name', async () => {
  const {user, api} = renderLog();

  await addContact(user, '  ');

  expect(screen.getByText('Enter their name.')).toBeOnTheScreen();
  expect(api.saveContact).not.toHaveBeenCalled();
});

test('a contact added offline is pending until it syncs', async () => {
  const {user} = renderLog({isOnline: false});
  await addContact(user, 'Jordan Okafor');
  expect(screen.getByRole('button', {name: /^Jordan Okafor.*Pending$/})).toBeOnTheScreen();

  await restoreConnection();

  expect(screen.getByText('Jordan Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('queued edits sync in order', async () => {
  const {api} = renderLog({isOnline: false});
  await toggleReplied();
  await toggleReplied();

  await restoreConnection();

  expect(api.saveContact.mock.calls.map(([{replied}]) => replied)).toEqual([true, false]);
});

test.each([
  ['a lost response', {code: 'network_error'}],
  ['an expired token', {code: 'unauthorized', status: 401}],
])('after %s the same contact id is sent again', async (_cause, failure) => {
  const saveContact = jest.fn().mockRejectedValueOnce(new ApiError(failure)).mockResolvedValue({});
  const {user} = renderLog({saveContact});

  await addContact(user, 'Jordan Okafor');
  await advanceTimers(5000);

  const [firstCall] = saveContact.mock.calls;
  expect(saveContact.mock.calls).toEqual([firstCall, firstCall]);
});

test('a refused edit is reverted and reported', async () => {
  renderLog({saveContact: () => Promise.reject(new ApiError({code: 'not_found', status: 404}))});

  await toggleReplied();

  expect(screen.getByRole('switch', {name: 'Lena Sato replied'})).not.toBeChecked();
  expect(screen.getByText(/Lena Sato at Northwind wasn't saved/)).toBeOnTheScreen();
});

test('a retry that outlives a sign-out is not sent', async () => {
  const saveContact = jest.fn().mockRejectedValue(new ApiError({code: 'network_error'}));
  const {queryClient} = renderLog({saveContact});
  await toggleReplied();

  act(() => queryClient.clear());
  saveContact.mockClear();
  await advanceTimers(20000);

  expect(saveContact).not.toHaveBeenCalled();
  expect(queryClient.getQueryData(refusedEditsQueryKey)).toBeUndefined();
});

test('a deleted contact leaves the log', async () => {
  renderLog();
  await pressAndSettle(/^Lena Sato,/);
  await pressAndSettle('Delete contact');

  expect(screen.queryByText('Lena Sato')).toBeNull();
});

test('a deletion under a deleted application is not reported', async () => {
  renderLog({deleteContact: () => Promise.reject(new ApiError({code: 'not_found', status: 404}))});
  await pressAndSettle(/^Lena Sato,/);

  await pressAndSettle('Delete contact');

  expect(screen.queryByText(/Lena Sato at Northwind/)).toBeNull();
});

test('a deletion can be undone', async () => {
  renderLog();
  await pressAndSettle(/^Lena Sato,/);
  await pressAndSettle('Delete contact');

  await pressAndSettle('Undo');

  expect(screen.getByText('Lena Sato')).toBeOnTheScreen();
});
