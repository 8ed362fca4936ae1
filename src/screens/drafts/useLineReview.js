import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {useSnackbar} from '../../components';
import {findDraftLine, useDecideLineMutation} from '../../queries/draftReview';
import {lineSelected, selectSelectedLineId} from '../../redux/draftReviewSlice';
import {findNextLine} from './reviewLines';

/** The selection and decisions of the Change Detail sheet. A decision selects the next line. */
export function useLineReview(draft) {
  const dispatch = useDispatch();
  const store = useStore();
  const {showError} = useSnackbar();
  const selectedLineId = useSelector(selectSelectedLineId);
  const mutation = useDecideLineMutation(draft.id);
  // The sheet keeps showing its line while it slides out.
  const [shownLineId, setShownLineId] = useState(null);
  const [lastDecision, setLastDecision] = useState(null);
  const [error, setError] = useState(null);
  if (selectedLineId && selectedLineId !== shownLineId) {
    setShownLineId(selectedLineId);
  }
  const line = findDraftLine(draft, shownLineId);
  const nextLine = line && findNextLine(draft, line);

  const selectLine = lineId => dispatch(lineSelected(lineId));

  /** Return the saved line, or null after showing why the save failed. */
  async function saveDecision(lineId, fields) {
    setError(null);
    try {
      return findDraftLine(await mutation.mutateAsync({lineId, ...fields}), lineId);
    } catch (saveError) {
      setLastDecision(null);
      // The sheet is a native modal, which would cover a snackbar.
      const isSheetOpen = Boolean(selectSelectedLineId(store.getState()));
      (isSheetOpen ? setError : showError)(saveError);
      return null;
    }
  }

  function decideLine(fields) {
    const shouldAdvance = nextLine && ['approved', 'rejected'].includes(fields.decision);
    setLastDecision(shouldAdvance ? {lineId: line.id, decision: fields.decision} : null);
    const savedLine = saveDecision(line.id, fields);
    if (shouldAdvance) {
      selectLine(nextLine.id);
    }
    return savedLine;
  }

  function undoLastDecision() {
    saveDecision(lastDecision.lineId, {decision: 'pending'});
    selectLine(lastDecision.lineId);
    setLastDecision(null);
  }

  function resetReview() {
    setLastDecision(null);
    setError(null);
  }

  return {
    line,
    nextLine,
    isOpen: Boolean(selectedLineId && line),
    isSavingEdit: mutation.isPending && mutation.variables.decision === 'edited',
    lastDecision,
    error,
    selectLine,
    decideLine,
    undoLastDecision,
    resetReview,
  };
}
