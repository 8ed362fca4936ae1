import {ROUTES} from '../../navigation/routes';
import {hasActiveDraft} from '../../queries/applications';
import {addDays} from '../../utils/calendarDates';
import {getOpenDeadline, getOpenFollowUpDate, needsReview} from './stages';

// A status is `{key, icon, color?, date?, count?}`; `key` names its text under "status".

function getReviewStatus({latestDraftStatus, unresolvedLineCount, pendingChangeCount}) {
  if (latestDraftStatus === 'failed') {
    return {key: 'revisionFailed', icon: 'alert-circle-outline', color: 'error'};
  }
  if (unresolvedLineCount > 0) {
    return {key: 'linesToCheck', icon: 'alert', color: 'warning', count: unresolvedLineCount};
  }
  const icon = 'text-box-search-outline';
  return pendingChangeCount > 0
    ? {key: 'changesToReview', icon, count: pendingChangeCount}
    : {key: 'readyToApprove', icon};
}

/** Return the state of a draft that is running, ended without documents or needs review. */
export function getDraftStatus(application) {
  const {stage, readyDraftId, latestDraftStatus} = application;
  if (hasActiveDraft(application)) {
    return {key: readyDraftId ? 'revising' : 'drafting', icon: 'progress-pencil', color: 'accent'};
  }
  if (stage === 'drafted' && !readyDraftId) {
    return latestDraftStatus === 'failed'
      ? {key: 'failed', icon: 'alert-circle-outline', color: 'error'}
      : {key: 'cancelled', icon: 'close-circle-outline'};
  }
  return needsReview(application) ? getReviewStatus(application) : null;
}

function getFollowUpStatus(date, today) {
  if (date > today) {
    return {key: 'followUp', icon: 'calendar-outline', date};
  }
  const key = date === today ? 'followUpToday' : 'followUpOverdue';
  return {key, icon: 'bell-ring-outline', color: 'warning', date};
}

function getDeadlineStatus(date, today) {
  const icon = 'calendar-clock-outline';
  if (date < today) {
    return {key: 'deadlinePassed', icon, date};
  }
  if (date > addDays(today, 1)) {
    return {key: 'deadline', icon, date};
  }
  return {key: date === today ? 'deadlineToday' : 'deadlineTomorrow', icon, color: 'warning'};
}

function getStageStatus({stage, appliedAt, hasFollowedUp, createdAt}) {
  if (stage === 'approved') {
    return {key: 'readyToSend', icon: 'send-outline'};
  }
  if (stage === 'applied' && hasFollowedUp) {
    return {key: 'followedUp', icon: 'check'};
  }
  const icon = 'calendar-outline';
  return appliedAt
    ? {key: 'applied', icon, date: appliedAt}
    : {key: 'added', icon, date: createdAt};
}

/** Return the one or two statuses that the card of `application` shows. */
export function getCardStatuses(application, today) {
  const followUpDate = getOpenFollowUpDate(application);
  const deadline = getOpenDeadline(application);
  const mainStatus =
    getDraftStatus(application) ??
    (followUpDate ? getFollowUpStatus(followUpDate, today) : getStageStatus(application));
  return deadline ? [mainStatus, getDeadlineStatus(deadline, today)] : [mainStatus];
}

/** Return the `[routeName, params]` of a draft that needs attention, or null. */
export function getDraftRoute(application) {
  if (getDraftStatus(application) === null) {
    return null;
  }
  return needsReview(application) && !hasActiveDraft(application)
    ? [ROUTES.DraftReview, {draftId: application.readyDraftId}]
    : [ROUTES.Drafting, {draftId: application.latestDraftId}];
}
