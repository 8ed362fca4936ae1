import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {runnerImport} from 'vite';

import {launchChromium, printPdf} from '../dev/browser/printPdf.mjs';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run generate:samples -- OUTPUT_DIRECTORY');
  process.exit(2);
}
mkdirSync(outputDirectory, {recursive: true});

// The app's modules omit file extensions in imports, which Node cannot resolve.
const {module: samples} = await runnerImport('./dev/documents/printSamples.js');
const browser = await launchChromium();
try {
  const printHtml = html => printPdf(browser, html);
  for await (const {name, file, pageCount, pageStyle} of samples.printSamples(printHtml)) {
    const filePath = path.join(outputDirectory, `${name}.pdf`);
    writeFileSync(filePath, file.bytes);
    console.log(`${filePath}: ${pageCount} page, ${JSON.stringify(pageStyle)}`);
  }
} finally {
  await browser.close();
}
