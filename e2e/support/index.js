import {test as baseTest, expect} from '@playwright/test';

export * from './accounts';
export {expect};

/** Playwright's `test` with the preview as its base URL; an uncaught page error fails the test. */
export const test = baseTest.extend({
  baseURL: process.env.E2E_PREVIEW_URL,
  page: async ({page}, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
