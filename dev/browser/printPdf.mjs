import {chromium} from '@playwright/test';

import {launchOptions} from '../../e2e/support/launchOptions.mjs';

const PAGE_OBJECT_PATTERN = /\/Type\s*\/Page\b/g;

export function launchChromium() {
  return chromium.launch(launchOptions);
}

/** Prints `html` on US Letter with scripts and the network disabled. */
export async function printPdf(browser, html) {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  try {
    await page.setContent(html);
    const bytes = await page.pdf({format: 'Letter', printBackground: true});
    return {bytes, pageCount: bytes.toString('latin1').match(PAGE_OBJECT_PATTERN).length};
  } finally {
    await page.close();
  }
}
