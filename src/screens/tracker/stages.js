export const PROGRESS_STAGES = ['drafted', 'approved', 'applied', 'interviewing', 'offer'];
export const CLOSED_STAGES = ['rejected', 'withdrawn'];
export const STAGES = [...PROGRESS_STAGES, ...CLOSED_STAGES];

export const STAGE_TONES = {
  drafted: 'neutral',
  approved: 'success',
  applied: 'accent',
  interviewing: 'tertiary',
  offer: 'success',
  rejected: 'error',
  withdrawn: 'neutral',
};

export const isUnsentStage = stage => stage === 'drafted' || stage === 'approved';

export const needsReview = ({stage, readyDraftId, isApproved}) =>
  stage === 'drafted' && Boolean(readyDraftId) && !isApproved;

/** Return the date of the follow-up that is still to be done, or null. */
export const getOpenFollowUpDate = ({stage, followUpDate, hasFollowedUp}) =>
  stage === 'applied' && !hasFollowedUp ? followUpDate : null;

/** Return the deadline of an application that is not yet sent, or null. */
export const getOpenDeadline = ({stage, deadline}) => (isUnsentStage(stage) ? deadline : null);

export function isFollowUpDue(application, today) {
  const followUpDate = getOpenFollowUpDate(application);
  return followUpDate !== null && followUpDate <= today;
}
