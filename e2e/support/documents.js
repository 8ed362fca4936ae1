import {readFile} from 'node:fs/promises';
import {getButton} from './drafts';

/** From an application, export its "resume" or "cover letter". Return `{fileName, bytes}`. */
export async function exportDocument(page, documentName, formatName) {
  await getButton(page, `Export ${documentName}`).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', {name: formatName}).click();
  const download = await downloadPromise;
  return {fileName: download.suggestedFilename(), bytes: await readFile(await download.path())};
}
