import {chromium} from '@playwright/test';

import {launchOptions} from '../../e2e/support/launchOptions.mjs';

const PAGE_OBJECT_PATTERN = /\/Type\s*\/Page\b/g;

/**
 * Starts Chromium with scripts and the network disabled, and returns `{printHtml, close}`.
 * `printHtml(html)` prints on US Letter and resolves to `{bytes, pageCount}`.
 */
export async function startPrinter() {
  const browser = await chromium.launch(launchOptions);
  // Opening a page costs more than printing, so calls take turns on one.
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  let queue = Promise.resolve();

  async function printPage(html) {
    await page.setContent(html);
    const bytes = await page.pdf({format: 'Letter', printBackground: true});
    return {bytes, pageCount: bytes.toString('latin1').match(PAGE_OBJECT_PATTERN).length};
  }

  return {
    printHtml(html) {
      const result = queue.then(() => printPage(html));
      queue = Promise.allSettled([result]);
      return result;
    },
    close: () => browser.close(),
  };
}
