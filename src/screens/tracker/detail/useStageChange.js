import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../../components';
import {getErrorMessage} from '../../../locales';
import {useChangeStageMutation} from '../../../queries/applications';

/** Return the mutation, a function that offers to undo its result, and one that does both. */
export function useStageChange({id, stage, appliedAt, hasFollowedUp}) {
  const {t} = useTranslation('tracker');
  const {showSnackbar} = useSnackbar();
  const mutation = useChangeStageMutation(id);
  const showFailure = error => showSnackbar(getErrorMessage(error, 'tracker'));

  // The snackbar outlives this screen, and `mutate` drops its callbacks on unmount.
  const undoChange = () =>
    mutation
      .mutateAsync({stage, appliedAt, hasFollowedUp})
      .then(() => showSnackbar(t('stage.undone')), showFailure);

  const offerUndo = changed => {
    const sameStageKey = changed.appliedAt === appliedAt ? 'stage.followedUp' : 'stage.dateChanged';
    const key = changed.stage === stage ? sameStageKey : 'stage.moved';
    showSnackbar(t(key, {company: changed.company, stage: t(`stages.${changed.stage}`)}), {
      onUndo: undoChange,
    });
  };

  const changeStage = change => mutation.mutateAsync(change).then(offerUndo, showFailure);

  return {mutation, offerUndo, changeStage};
}
