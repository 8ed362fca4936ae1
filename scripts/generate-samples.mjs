import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {runnerImport} from 'vite';

import {startPrinter} from '../dev/browser/startPrinter.mjs';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run generate:samples -- OUTPUT_DIRECTORY');
  process.exit(2);
}
mkdirSync(outputDirectory, {recursive: true});

// The app's modules omit file extensions in imports, which Node cannot resolve.
const {module: samples} = await runnerImport('./dev/documents/printSamples.js');
const {printHtml, close} = await startPrinter();
try {
  for await (const {name, file, pageCount, pageStyle} of samples.printSamples(printHtml)) {
    const filePath = path.join(outputDirectory, `${name}.pdf`);
    writeFileSync(filePath, file.bytes);
    console.log(`${filePath}: ${pageCount} page at ${pageStyle.fontSize} pt`);
  }
} finally {
  await close();
}
