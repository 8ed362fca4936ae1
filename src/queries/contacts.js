import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {getApplicationQueryKey, updateCachedData} from './applications';

// An edit is `{applicationId, company, contact, isDeletion}`. Queued edits outlive app updates, so
// this key and that shape must stay readable.
export const contactEditMutationKey = ['contactEdit'];
export const refusedEditsQueryKey = ['refusedContactEdits'];

function applyEdit(contacts, {contact, isDeletion}) {
  const otherContacts = contacts.filter(({id}) => id !== contact.id);
  return isDeletion ? otherContacts : [...otherContacts, contact];
}

// A contact whose application is gone is deleted already.
function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

function sendEdit(api, {applicationId, contact, isDeletion}) {
  const {id: contactId, name, connection, contactedOn, replied} = contact;
  return isDeletion
    ? api.deleteContact({applicationId, contactId}).catch(ignoreNotFound)
    : api.saveContact({applicationId, contactId, name, connection, contactedOn, replied});
}

export function createContactEditOptions(queryClient, api) {
  // Sign-out clears the queue but does not stop a running retry, which must reach neither the next
  // account's session nor its cache.
  const runIfQueued = (edit, action) =>
    queryClient.isMutating({predicate: ({state}) => state.variables === edit}) ? action() : null;

  const storeEdit = edit =>
    updateCachedData(
      queryClient,
      getApplicationQueryKey(edit.applicationId),
      application =>
        application && {...application, contacts: applyEdit(application.contacts, edit)},
    );
  const storeRefusal = (edit, {code}) =>
    queryClient.setQueryData(refusedEditsQueryKey, (refusals = []) => [
      ...refusals.filter(({contact}) => contact.id !== edit.contact.id),
      {...edit, code},
    ]);

  return {
    mutationFn: async edit => runIfQueued(edit, () => sendEdit(api, edit)),
    onSuccess: (_response, edit) => runIfQueued(edit, () => storeEdit(edit)),
    onError: (error, edit) => runIfQueued(edit, () => storeRefusal(edit, error)),
  };
}

/** Return the saved contacts with the queued edits applied, and the functions that queue more. */
export function useContactLog({id: applicationId, company, contacts: savedContacts}) {
  const {mutate} = useMutation({mutationKey: contactEditMutationKey});
  const queue = useMutationState({
    filters: {mutationKey: contactEditMutationKey, status: 'pending'},
  });
  const queuedEdits = queue
    .map(({variables}) => variables)
    .filter(edit => edit.applicationId === applicationId);

  return {
    entries: queuedEdits.reduce(applyEdit, savedContacts).map(contact => ({
      contact,
      isPending: queuedEdits.some(edit => edit.contact.id === contact.id),
    })),
    // False during a first attempt, which usually ends too soon to be worth showing.
    isQueueWaiting: queue.some(({isPaused, failureCount}) => isPaused || failureCount > 0),
    queuedEditCount: queuedEdits.length,
    saveContact: contact => mutate({applicationId, company, contact, isDeletion: false}),
    deleteContact: contact => mutate({applicationId, company, contact, isDeletion: true}),
  };
}

/** Return the edits that the server refused, each with its error `code`, until dismissed. */
export function useRefusedEdits() {
  const queryClient = useQueryClient();
  const {data: refusals = []} = useQuery({queryKey: refusedEditsQueryKey, queryFn: skipToken});
  const dismissRefusal = refusal =>
    queryClient.setQueryData(
      refusedEditsQueryKey,
      refusals.filter(other => other !== refusal),
    );
  return {refusals, dismissRefusal};
}
