import {LAYOUTS} from '../../src/documents/layouts';
import {buildDocumentDraft} from '../../src/testing/buildDocumentDraft';
import {printDraft} from './printDraft';
import sampleSource from './sampleSource.json';

/** Yields the sample resume in each layout, then the sample letter. */
export async function* printSamples(printHtml) {
  for (const layout of Object.keys(LAYOUTS)) {
    const draft = buildDocumentDraft(sampleSource, {layout});
    yield {name: `resume-${layout}`, ...(await printDraft(printHtml, draft, 'resume'))};
  }
  const draft = buildDocumentDraft(sampleSource);
  yield {name: 'cover-letter', ...(await printDraft(printHtml, draft, 'letter'))};
}
