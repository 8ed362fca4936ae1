import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';

import {addPageMargin} from './addPageMargin';

// Longer than Android's own 30 s timeout, after which its converter accepts the next call.
export const RENDER_TIMEOUT_MS = 35000;

const PAGE_OPTIONS = {width: 612, height: 792, bgColor: '#FFFFFF'};

/** iOS takes the margin as an option, and Android only from CSS. */
function getContentOptions(html, marginPoints) {
  return Platform.OS === 'ios'
    ? {html, padding: marginPoints}
    : {html: addPageMargin(html, marginPoints)};
}

/** On iOS, `generatePDF` never settles if the page fails to load. */
function generateWithTimeout(options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function renderToMemory({html, fileName, marginPoints}) {
  const {filePath, base64, numberOfPages} = await generateWithTimeout({
    ...PAGE_OPTIONS,
    ...getContentOptions(html, marginPoints),
    // Android logs this name, so the user's name is applied only when the file is shared.
    fileName: 'document',
    base64: true,
  });
  await BlobUtil.fs.unlink(filePath);
  return {file: {fileName, mimeType: 'application/pdf', base64}, pageCount: Number(numberOfPages)};
}

export function createPdfService() {
  let queue = Promise.resolve();

  return {
    /** Calls run one at a time: Android rejects a concurrent call and iOS loses the earlier one. */
    renderPdf(request) {
      const result = queue.then(() => renderToMemory(request));
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}
