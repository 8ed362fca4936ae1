import path from 'node:path';
import {test as baseTest, expect} from '../../support';
import {listLayoutProblems} from './listLayoutProblems';

export * from '../../support/accounts';
export * from '../../support/drafts';
export {expect};

const LARGE_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};
// Consecutive variants differ in one setting, and the last one restores the defaults.
const VARIANTS = [
  {colorScheme: 'dark', viewport: LARGE_VIEWPORT},
  {colorScheme: 'dark', viewport: SMALL_VIEWPORT},
  {colorScheme: 'light', viewport: SMALL_VIEWPORT},
  {colorScheme: 'light', viewport: LARGE_VIEWPORT},
];
const TRANSITION_DURATION_MS = 350;
const RENDER_DURATION_MS = 150;

async function saveVariants(page, pathPrefix, scrollTarget) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  for (const {colorScheme, viewport} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DURATION_MS);
    await scrollTarget?.evaluate(element => element.scrollIntoView({block: 'center'}));
    const filePath = `${pathPrefix}-${colorScheme}-${viewport.width}.png`;
    await page.screenshot({path: filePath, animations: 'disabled'});
    if (colorScheme === 'light') {
      expect.soft(await page.evaluate(listLayoutProblems), filePath).toEqual([]);
    }
  }
}

export const test = baseTest.extend({
  /**
   * `capture(name, text?)` saves the screen in both color schemes and both sizes, and checks its
   * layout. With `text`, it first waits for that text and scrolls it into view.
   */
  capture: async ({page}, runScenario, testInfo) => {
    const area = path.basename(testInfo.file, '.scenario.js');
    const consoleErrors = [];
    page.on('console', message => {
      // The browser also logs the failed requests that the error scenarios cause.
      if (message.type() === 'error' && !message.text().includes('Failed to load resource')) {
        consoleErrors.push(message.text());
      }
    });

    await runScenario(async (name, text) => {
      const target = text && page.getByText(text).filter({visible: true}).last();
      await target?.waitFor({timeout: testInfo.timeout / 5});
      await saveVariants(page, path.join(process.env.SCREENSHOT_DIRECTORY, area, name), target);
    });

    expect(consoleErrors).toEqual([]);
  },
});
