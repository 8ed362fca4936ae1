import {buildDocumentDraft} from '../testing/buildDocumentDraft';
import {getDocumentContent} from './content';
import {fitDocument, getPageStyles} from './fit';
import {renderPrintHtml} from './html';

const content = getDocumentContent(buildDocumentDraft(), 'resume');
const pageStyles = getPageStyles(content);

/** Returns a PDF service that prints one page from the style at `firstFittingIndex` on. */
function createPdf(firstFittingIndex) {
  const fitting = pageStyles.slice(firstFittingIndex).map(style => renderPrintHtml(content, style));
  return {renderPdf: jest.fn(async ({html}) => ({pageCount: fitting.includes(html) ? 1 : 2}))};
}

test('tightens the spacing, then the text, then the margins', () => {
  const standardIndex = pageStyles.findIndex(style => style.spacing === 1);

  const steps = pageStyles.slice(standardIndex);

  expect(steps.map(style => [style.spacing, style.fontSize, style.marginPoints])).toEqual([
    [1, 10.5, 54],
    [0.75, 10.5, 54],
    [0.5, 10.5, 54],
    [0.5, 10, 54],
    [0.5, 10, 36],
  ]);
});

test.each([...pageStyles.keys()])('finds style %i within four prints', async index => {
  const pdf = createPdf(index);

  expect(await fitDocument(pdf, content)).toEqual({pageStyle: pageStyles[index], pageCount: 1});
  expect(pdf.renderPdf.mock.calls.length).toBeLessThanOrEqual(4);
});

test('returns the tightest style and its page count when none fits', async () => {
  const fit = await fitDocument(createPdf(pageStyles.length), content);

  expect(fit).toEqual({pageStyle: pageStyles.at(-1), pageCount: 2});
});
