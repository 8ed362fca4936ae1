import {addDays} from '../../utils/calendarDates';
import {getDraftStatus} from './applicationStatus';
import {CLOSED_STAGES, getOpenDeadline, getOpenFollowUpDate, isFollowUpDue} from './stages';

const DUE_DEADLINE_DAY_COUNT = 3;
const LAST_DATE = '9999-12-31';
const COMBINING_MARKS = /[\u0300-\u036f]/g;

function getSortKey(application, today, lastDueDeadline) {
  const deadline = getOpenDeadline(application);
  const upcomingDeadline = deadline !== null && deadline >= today ? deadline : null;
  const groups = [
    upcomingDeadline !== null && upcomingDeadline <= lastDueDeadline,
    isFollowUpDue(application, today),
    getDraftStatus(application) !== null,
    application.stage !== 'applied' && !CLOSED_STAGES.includes(application.stage),
    application.stage === 'applied',
    true,
  ];
  const date = upcomingDeadline ?? getOpenFollowUpDate(application) ?? LAST_DATE;
  return `${groups.indexOf(true)} ${date}`;
}

/**
 * Order by group: near deadlines, due follow-ups, drafts that need attention, other open stages,
 * applied, closed. Within a group the earliest date is first, then the server's order.
 */
export function sortApplications(applications, today) {
  const lastDueDeadline = addDays(today, DUE_DEADLINE_DAY_COUNT);
  return applications
    .map(application => ({application, key: getSortKey(application, today, lastDueDeadline)}))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({application}) => application);
}

const normalizeText = text =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').replace(/['’]/g, '').toLowerCase();

// Hermes on Android calls into Java for each `normalize`, too slow to repeat on every keystroke.
const searchableTexts = new WeakMap();

function getSearchableText(application) {
  if (!searchableTexts.has(application)) {
    searchableTexts.set(application, normalizeText(`${application.company} ${application.title}`));
  }
  return searchableTexts.get(application);
}

/** `filter` is "all", "due" or a stage. Every word of `searchText` must occur. */
export function filterApplications(applications, {filter, searchText = '', today}) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  const matchesFilter = application =>
    filter === 'due'
      ? isFollowUpDue(application, today)
      : ['all', application.stage].includes(filter);
  const matchesSearch = application =>
    words.every(word => getSearchableText(application).includes(word));
  return applications.filter(
    application => matchesFilter(application) && matchesSearch(application),
  );
}
