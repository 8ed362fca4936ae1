import {expect} from '@playwright/test';

const getApiPattern = apiPath => `${process.env.E2E_API_URL}${apiPath}`;

/** Press the first button whose name is the string `name` or matches the expression `name`. */
export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).first().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Hold the requests to `apiPath`, a glob, until the returned function is called. */
export async function holdRequests(page, apiPath) {
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(getApiPattern(apiPath), route => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Answer the requests to `apiPath`, a glob, with status 500 until `page.unrouteAll()`. */
export function failRequests(page, apiPath) {
  return page.route(getApiPattern(apiPath), route => route.fulfill({status: 500, json: {}}));
}
