import {i18n} from '../../../locales';
import {formatPartialDateRange} from '../../../utils/partialDates';

/**
 * @typedef {object} FactCard One unit that the user confirms.
 * @property {string} id
 * @property {'profile'|'education'|'experience'|'activity'|'additional'|'otherLines'} type
 * @property {object} [profile]
 * @property {object} [entry] The job or education entry.
 * @property {object[]} facts
 * @property {boolean} isPending Whether any part of it is unconfirmed.
 */

export const CARD_ICONS = {
  profile: 'account-outline',
  education: 'school-outline',
  experience: 'briefcase-outline',
  activity: 'account-group-outline',
  additional: 'star-outline',
  otherLines: 'text-box-outline',
};

function buildCard({type, id = type, entry, facts}) {
  const isPending = entry?.confirmed === false || facts.some(fact => !fact.confirmed);
  return {id, type, entry, facts, isPending};
}

const buildEntryCard = (type, entry) => buildCard({type, id: entry.id, entry, facts: entry.facts});

/**
 * Contact details and education come first, so that both are checked by the time that a confirmed
 * job enables Continue.
 * @returns {FactCard[]}
 */
export function listCards({profile, education, jobs, additional, otherLines}) {
  const listJobCards = kind =>
    jobs.filter(job => job.kind === kind).map(job => buildEntryCard(kind, job));
  return [
    {id: 'profile', type: 'profile', profile, facts: [], isPending: !profile.confirmed},
    ...education.map(entry => buildEntryCard('education', entry)),
    ...listJobCards('experience'),
    ...listJobCards('activity'),
    buildCard({type: 'additional', facts: additional}),
    ...(otherLines.length > 0 ? [buildCard({type: 'otherLines', facts: otherLines})] : []),
  ];
}

export const hasEntries = ({jobs, education}) => jobs.length + education.length > 0;

export const listPendingFacts = card => card.facts.filter(fact => !fact.confirmed);

/** Return the names of an entry's two heading fields. */
export const getHeadingFields = type =>
  type === 'education' ? ['school', 'degree'] : ['employer', 'title'];

/** Return `{title, subtitle?, details?}` for display. */
export function getCardHeading({type, entry, profile}) {
  if (!entry) {
    return {title: profile?.fullName || i18n.t(`facts:sections.${type}`)};
  }
  const [title, subtitle] = getHeadingFields(type)
    .map(name => entry[name])
    .filter(Boolean);
  const {startDate, endDate, location} = entry;
  const dates = formatPartialDateRange(startDate, endDate, Boolean(startDate && !endDate));
  return {
    title: title ?? i18n.t('facts:card.untitled'),
    subtitle,
    details: [dates, location].filter(Boolean).join(' · '),
  };
}

/** Return whether the server would refuse to confirm `card` until its heading is edited. */
export function isHeadingMissing({type, entry, profile}) {
  if (profile) {
    return !profile.fullName;
  }
  return Boolean(entry) && !getHeadingFields(type).some(name => entry[name]);
}

/** Return the update that saves `facts` under `card`. The server keeps the card's other facts. */
export function buildCardUpdate({type, entry}, facts) {
  if (!entry) {
    return {[type]: facts};
  }
  return {[type === 'education' ? 'education' : 'jobs']: [{...entry, facts}]};
}

/** Return the update that confirms `card`. Confirmed "Other lines" move to Additional. */
export function buildConfirmation(card) {
  if (card.profile) {
    return {profile: {...card.profile, confirmed: true}};
  }
  const facts = listPendingFacts(card).map(fact => ({...fact, confirmed: true}));
  return card.entry
    ? buildCardUpdate({...card, entry: {...card.entry, confirmed: true}}, facts)
    : {additional: facts};
}
