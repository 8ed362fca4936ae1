import {randomUUID} from 'node:crypto';
import {getSessionStorageItems} from '../../dev/preview/getSessionStorageItems';

/** Send a JSON request to the server under test and return the response body. */
export async function callApi(method, path, {token, body} = {}) {
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

export function createEmailAddress() {
  return `student-${randomUUID().slice(0, 8)}@example.com`;
}

export async function getSignInCode(email) {
  const message = await callApi('GET', `/dev/code?email=${encodeURIComponent(email)}`);
  return message?.code;
}

async function buildUser(token) {
  const call = (method, path, body) => callApi(method, path, {token, body});
  const {id: accountId, email} = await call('GET', '/account');
  return {accountId, email, token, call};
}

/** Create an account that has not been onboarded. Return `{accountId, email, token, call}`. */
export async function createUser(email = createEmailAddress()) {
  await callApi('POST', '/auth/code', {body: {email}});
  const code = await getSignInCode(email);
  const {token} = await callApi('POST', '/auth/verify', {body: {email, code}});
  return buildUser(token);
}

/** Create an onboarded account with confirmed facts; without applications it has 2 credits. */
export async function createOnboardedUser({applicationCount = 0} = {}) {
  const body = {email: createEmailAddress(), applicationCount};
  const {token} = await callApi('POST', '/dev/demo-account', {body});
  return buildUser(token);
}

/** Open the app in a fresh `page`, signed in as `user`. The session then survives reloads. */
export async function openApp(page, user) {
  await page.addInitScript(items => {
    const marker = 'proofline.e2e.isSeeded';
    if (window === window.top && !localStorage.getItem(marker)) {
      Object.entries({...items, [marker]: 'true'}).forEach(item => localStorage.setItem(...item));
    }
  }, getSessionStorageItems(user));
  await page.goto(process.env.E2E_PREVIEW_URL);
}
