import {existsSync} from 'node:fs';

import {chromium} from '@playwright/test';

const SYSTEM_CHROMIUM_PATH = '/usr/bin/chromium';
const PAGE_OBJECT_PATTERN = /\/Type\s*\/Page\b/g;

/** Launches `CHROMIUM_PATH`, else the system's Chromium, else the one that Playwright installed. */
export function launchChromium() {
  const systemPath = existsSync(SYSTEM_CHROMIUM_PATH) ? SYSTEM_CHROMIUM_PATH : undefined;
  return chromium.launch({executablePath: process.env.CHROMIUM_PATH ?? systemPath});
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
