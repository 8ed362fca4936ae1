import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import auth from './en/auth.json';
import common from './en/common.json';
import documents from './en/documents.json';
import drafts from './en/drafts.json';
import errors from './en/errors.json';
import facts from './en/facts.json';
import onboarding from './en/onboarding.json';
import outreach from './en/outreach.json';
import postings from './en/postings.json';
import searches from './en/searches.json';
import settings from './en/settings.json';
import store from './en/store.json';
import tracker from './en/tracker.json';

const areas = {
  auth,
  documents,
  drafts,
  facts,
  onboarding,
  outreach,
  postings,
  searches,
  settings,
  store,
  tracker,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {common, errors, ...areas}},
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Text components never interpret markup, so escaping would show entities to the user.
  interpolation: {escapeValue: false},
});

/**
 * Return the user-facing text for `error.code`. The lookup order is the "errors" map of
 * `preferredArea`, errors.json, the "errors" map of every other area, then a generic message.
 */
export function getErrorMessage(error, preferredArea) {
  const getAreaKey = area => `${area}:errors.${error?.code}`;
  return i18n.t([
    ...(preferredArea ? [getAreaKey(preferredArea)] : []),
    `errors:${error?.code}`,
    ...Object.keys(areas).map(getAreaKey),
    'errors:unknown',
  ]);
}
