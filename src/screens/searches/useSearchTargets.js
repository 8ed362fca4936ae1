import {useState} from 'react';
import {useSnackbar} from '../../components';
import {useUpdateAccountMutation} from '../../queries/account';

/**
 * Return the targets to search with, and the props of their sheet. Edits apply at once and are
 * saved to the account when the sheet closes; if that fails, they still apply on this screen.
 */
export function useSearchTargets(account) {
  const updateAccount = useUpdateAccountMutation();
  const {showError} = useSnackbar();
  const [isEditing, setIsEditing] = useState(false);
  const [editedTargets, setEditedTargets] = useState(null);
  const targets = editedTargets ?? {
    titles: account?.targetTitles ?? [],
    cities: account?.targetCities ?? [],
  };

  const saveTargets = () => {
    if (editedTargets) {
      updateAccount.mutate(
        {targetTitles: editedTargets.titles, targetCities: editedTargets.cities},
        {
          onSuccess: () =>
            setEditedTargets(current => (current === editedTargets ? null : current)),
          onError: error => showError(error),
        },
      );
    }
  };

  return {
    targets,
    editTargets: () => setIsEditing(true),
    targetsSheetProps: {
      visible: isEditing,
      targets,
      onChange: setEditedTargets,
      onClose: () => setIsEditing(false),
      onClosed: saveTargets,
    },
  };
}
