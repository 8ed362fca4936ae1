import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ROUTES} from '../../navigation/routes';
import {useAccountQuery} from '../../queries/account';
import {useDraftQueue} from '../../queries/draftQueue';
import {useStartDraftMutation} from '../../queries/postings';

/** Return the screens to show above the tracker: the draft's progress, or the rest of the queue. */
function getNextRoutes({draft, remainingRoles, remainingCredits}) {
  if (remainingRoles.length === 0) {
    return [{name: ROUTES.Drafting, params: {draftId: draft.id}}];
  }
  const startedCompany = draft.company;
  if (remainingCredits <= 0) {
    return [{name: ROUTES.DraftQueue, params: {startedCompany}}];
  }
  const params = {url: remainingRoles[0].url, fromQueue: true, startedCompany};
  return [{name: ROUTES.DraftQueue}, {name: ROUTES.PasteLink, params}];
}

/**
 * Charge for a draft of `posting` and leave the posting's screens. `start` first asks for consent
 * if the account has none; render `<ConsentSheet {...consentSheetProps} />` for that.
 * `queuedUrl` names the queue entry that the posting came from, and `onLeave` runs just before
 * the screens are replaced.
 */
export function useStartDraft({posting, queuedUrl, onLeave}) {
  const navigation = useNavigation();
  const {data: account} = useAccountQuery();
  const queue = useDraftQueue();
  const mutation = useStartDraftMutation(posting?.id, {
    onStarted: () => queue.removeRole(queuedUrl),
  });
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  const showNextRoutes = draft => {
    const [tabsRoute] = navigation.getState().routes;
    const nextRoutes = getNextRoutes({
      draft,
      remainingRoles: queuedUrl ? queue.roles.filter(role => role.url !== queuedUrl) : [],
      remainingCredits: account.credits - 1,
    });
    onLeave?.();
    navigation.reset({
      index: nextRoutes.length,
      routes: [{...tabsRoute, params: {screen: ROUTES.Tracker}}, ...nextRoutes],
    });
  };

  const createDraft = () =>
    mutation.mutate(undefined, {
      onSuccess: showNextRoutes,
      onError: error => setIsAskingConsent(error.code === 'consent_required'),
    });

  return {
    start: () => (account.hasModelConsent ? createDraft() : setIsAskingConsent(true)),
    isPending: mutation.isPending,
    error: mutation.error?.code === 'consent_required' ? null : mutation.error,
    consentSheetProps: {
      visible: isAskingConsent,
      onClose: () => setIsAskingConsent(false),
      onAccepted: createDraft,
    },
  };
}
