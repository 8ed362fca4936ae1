export const CONNECTIONS = ['alumni', 'former_colleague'];
export const SLOTS = {alumni: '[school]', former_colleague: '[employer]'};
export const NAME_SLOT = '[name]';
// LinkedIn's limit for a connection request from a free account.
export const MAX_NOTE_LENGTH = 200;

const PEOPLE_SEARCH_URL = 'https://www.linkedin.com/search/results/people/';

export const getConnectionOptions = t =>
  CONNECTIONS.map(value => ({value, label: t(`outreach:connections.${value}`)}));

function listDistinctNames(names, excludedName = '') {
  const keys = names.map(name => name.toLowerCase());
  return names.filter(
    (name, index) =>
      name && keys[index] !== excludedName.toLowerCase() && keys.indexOf(keys[index]) === index,
  );
}

/** Return the user's confirmed schools and former employers, keyed by connection. */
export function getOrganizations({account, factBase, company}) {
  const schools = (factBase?.education ?? [])
    .filter(({confirmed}) => confirmed)
    .map(({school}) => school);
  const employers = (factBase?.jobs ?? [])
    .filter(({confirmed, kind}) => confirmed && kind === 'experience')
    .map(({employer}) => employer);
  return {
    alumni: listDistinctNames([account?.school ?? '', ...schools]),
    former_colleague: listDistinctNames(employers, company),
  };
}

export function fillNote(text, connection, organization) {
  return organization ? text.split(SLOTS[connection]).join(organization) : text;
}

// The search's company and school filters take numeric ids, so the names go into `keywords`.
export function buildPeopleSearchUrl(company, organization) {
  const phrases = [company, organization].map(name => `"${name.replace(/["“”]/g, '')}"`);
  return `${PEOPLE_SEARCH_URL}?keywords=${encodeURIComponent(phrases.join(' '))}`;
}
