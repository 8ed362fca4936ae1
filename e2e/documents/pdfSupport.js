import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {test as baseTest} from '@playwright/test';
import {startPrinter} from '../../dev/browser/startPrinter.mjs';
import {printDraft} from '../../dev/documents/printDraft';
import {buildDocumentDraft} from '../../src/testing/buildDocumentDraft';

const EXTRACT_TEXT_SCRIPT = `
import io, json, sys, pypdf
pages = pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages
print(json.dumps([page.extract_text() for page in pages]))`;

function runPython(args, input) {
  const options = {cwd: 'server', input, stdio: 'pipe'};
  return JSON.parse(execFileSync('.venv/bin/python', args, options));
}

/** Returns the text of each page, with every run of white space as one space. */
export function extractPageTexts(bytes) {
  const pageTexts = runPython(['-c', EXTRACT_TEXT_SCRIPT], bytes);
  return pageTexts.map(text => text.replace(/\s+/g, ' ').trim());
}

/** Returns what the server's resume parser reads from `file`. */
export function parseResume({fileName, bytes}, testInfo) {
  const casesPath = path.resolve(testInfo.outputPath('cases.jsonl'));
  writeFileSync(testInfo.outputPath(fileName), bytes);
  writeFileSync(casesPath, JSON.stringify({id: 'export', file: fileName}));
  return runPython(['-m', 'benchmarks.predict', 'resumes', casesPath]);
}

/** Returns a source with one job that has `lines`. */
export function buildJobSource(lines, entryFields) {
  const roles = [{title: 'Analyst', dates: '2022 – 2025', lines}];
  return {
    experience: [{organization: 'Alder Logistics', location: 'Chicago, IL', roles, ...entryFields}],
  };
}

export function buildLines(count) {
  return Array.from({length: count}, (_, index) => `Reviewed the accounts of depot ${index + 1}.`);
}

export const test = baseTest.extend({
  printHtml: [
    async ({}, runTests) => {
      const {printHtml, close} = await startPrinter();
      await runTests(printHtml);
      await close();
    },
    {scope: 'worker'},
  ],

  /** `printSource(source, {layout, kind})` fits and prints a `buildDocumentDraft` source. */
  printSource: async ({printHtml}, runTest) => {
    await runTest(async (source, {layout = 'ivy_mba', kind = 'resume'} = {}) => {
      const draft = buildDocumentDraft(source, {layout});
      const result = await printDraft(printHtml, draft, kind);
      const pageTexts = extractPageTexts(result.file.bytes);
      return {...result, pageTexts, text: pageTexts.join(' ')};
    });
  },
});
