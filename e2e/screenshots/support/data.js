import {randomUUID} from 'node:crypto';
import {POSTING_URLS} from '../../support/drafts';

export const LONG_NAMES = {
  company: 'Featherstonehaugh International Pharmaceuticals & Consumer Health Holdings',
  title: 'MBA Summer Associate, Global Commercial Strategy and Corporate Development',
};

export function addJobs(user, count) {
  const jobs = Array.from({length: count}, (_, index) => ({
    id: randomUUID(),
    employer: index === 0 ? LONG_NAMES.company : `Depot ${index} Partners`,
    title: index === 0 ? LONG_NAMES.title : 'Operations Analyst',
    location: 'Minneapolis, MN',
    startDate: String(2016 - index),
    endDate: String(2017 - index),
    confirmed: true,
    facts: ['carrier invoices', 'supplier contracts', 'depot budgets', 'shift plans'].map(noun => ({
      id: randomUUID(),
      text: `Reconciled ${index + 20} ${noun} a week and reported each variance to the regional finance director`,
      confirmed: true,
    })),
  }));
  return user.call('PUT', '/facts', {jobs});
}

/** Spend a credit on a draft of `url`, with the posting's title and company replaced by `names`. */
export async function createDraft(user, {url = POSTING_URLS.ordinary, names} = {}) {
  await user.call('PATCH', '/account', {hasModelConsent: true});
  const {posting} = await user.call('POST', '/postings/read', {url});
  if (names) {
    await user.call('PATCH', `/postings/${posting.id}`, names);
  }
  return user.call('POST', '/drafts', {postingId: posting.id, idempotencyKey: randomUUID()});
}

export async function spendSignupCredits(user) {
  await createDraft(user);
  await createDraft(user, {url: POSTING_URLS.inventing});
}
