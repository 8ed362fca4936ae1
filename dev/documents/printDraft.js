import {getDocumentContent} from '../../src/documents/content';
import {fitDocument, printDocument} from '../../src/documents/fit';
import {addPageMargin} from '../../src/services/addPageMargin';

/**
 * Fits and prints one document of `draft` as the app does, and returns
 * `{file: {fileName, bytes}, pageCount, pageStyle}`. `printHtml` returns `{bytes, pageCount}`.
 */
export async function printDraft(printHtml, draft, kind) {
  const pdf = {
    async renderPdf({html, fileName, marginPoints}) {
      const {bytes, pageCount} = await printHtml(addPageMargin(html, marginPoints));
      return {file: {fileName, bytes}, pageCount};
    },
  };
  const content = getDocumentContent(draft, kind);
  const {pageStyle} = await fitDocument(pdf, content);
  return {...(await printDocument(pdf, content, pageStyle)), pageStyle};
}
