import path from 'node:path';
import {getButton} from './drafts';

const RESUME_DIRECTORY = path.resolve(__dirname, '../../server/benchmarks/data/resumes');

export const RESUME_PATHS = {
  docx: path.join(RESUME_DIRECTORY, 'okonkwo-capitals-tab-stops.docx'),
  pdf: path.join(RESUME_DIRECTORY, 'okonkwo-small-caps-ligatures.pdf'),
  text: path.join(RESUME_DIRECTORY, 'kowalczyk-pasted-plain.txt'),
  scanned: path.join(RESUME_DIRECTORY, 'invalid/scanned.pdf'),
};

export async function chooseFile(page, file, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** In Fact Review, wait for the card whose position reads `position`, then press a button. */
export async function decideCard(page, position, buttonName) {
  await page.getByText(position, {exact: true}).first().waitFor();
  await getButton(page, buttonName).click();
}

export async function confirmContactAndEducation(page) {
  await decideCard(page, 'Contact details', 'Confirm my details');
  await decideCard(page, 'School 1 of 2', 'Confirm school');
  await decideCard(page, 'School 2 of 2', 'Confirm school');
}
