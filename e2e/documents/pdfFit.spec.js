import {expect} from '@playwright/test';
import {getDocumentContent} from '../../src/documents/content';
import {getPageStyles} from '../../src/documents/fit';
import {renderPreviewHtml, renderPrintHtml} from '../../src/documents/html';
import {addPageMargin} from '../../src/services/addPageMargin';
import {buildDocumentDraft} from '../../src/testing/buildDocumentDraft';
import {buildJobSource, buildLines, test} from './pdfSupport';

const TEXT_HEIGHT_PIXELS = 9.5 * 96;

const buildContent = lineCount =>
  getDocumentContent(buildDocumentDraft(buildJobSource(buildLines(lineCount))), 'resume');

test('content that exactly fills the page gives one page', async ({printHtml, page}) => {
  const content = buildContent(40);
  const html = renderPrintHtml(
    content,
    getPageStyles(content).find(style => style.spacing === 1),
  );
  await page.setContent(html);
  const freeHeight = TEXT_HEIGHT_PIXELS - (await page.locator('main').boundingBox()).height;
  const countPages = async headerPadding => {
    const style = `<style>header { padding-top: ${headerPadding}px }</style></head>`;
    return (await printHtml(addPageMargin(html.replace('</head>', style), 54))).pageCount;
  };

  expect([await countPages(freeHeight), await countPages(freeHeight + 2)]).toEqual([1, 2]);
});

test('a short resume gets larger text and gaps', async ({printSource}) => {
  const {pageCount, pageStyle} = await printSource(buildJobSource(buildLines(12)));

  expect(pageCount).toBe(1);
  expect(pageStyle).toMatchObject({fontSize: 12, marginPoints: 54});
});

test('a long resume fits one page with smaller text and margins', async ({printSource}) => {
  const {pageCount, pageStyle} = await printSource(buildJobSource(buildLines(56)));

  expect(pageCount).toBe(1);
  expect(pageStyle).toMatchObject({fontSize: 10, marginPoints: 36});
});

test('a resume that cannot fit keeps every line on a second page', async ({printSource}) => {
  const lines = buildLines(70);

  const {pageCount, text} = await printSource(buildJobSource(lines));

  expect(pageCount).toBe(2);
  expect(text.match(/Reviewed [^.]+\./g)).toEqual(lines);
});

test('the preview breaks pages where the PDF does', async ({printSource, page}) => {
  const {pageCount, pageStyle, pageTexts} = await printSource(buildJobSource(buildLines(70)));
  const fit = {content: buildContent(70), pageCount, pageStyle};
  await page.setContent(renderPreviewHtml(fit, {backgroundColor: '#FFF', isZoomed: false}));

  const previewLines = await page.locator('.sheet').evaluateAll(sheets =>
    sheets.map(sheet => {
      const {left, right} = sheet.getBoundingClientRect();
      const isOnSheet = ({x}) => x > left && x < right;
      const items = [...sheet.querySelectorAll('li')];
      return items
        .filter(item => isOnSheet(item.getBoundingClientRect()))
        .map(item => item.innerText);
    }),
  );

  expect(previewLines).toEqual(pageTexts.map(text => text.match(/Reviewed [^.]+\./g)));
});
