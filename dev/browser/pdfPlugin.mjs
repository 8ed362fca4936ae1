import {text} from 'node:stream/consumers';

import {PAGE_COUNT_HEADER, PDF_ENDPOINT} from './pdfEndpoint.mjs';
import {startPrinter} from './startPrinter.mjs';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function isLocalHtmlPost(request) {
  // Another origin cannot send text/html without a CORS preflight.
  return (
    request.method === 'POST' &&
    request.headers['content-type']?.startsWith('text/html') &&
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)
  );
}

function addPdfEndpoint(server) {
  let printerPromise;
  server.httpServer?.on('close', async () => (await printerPromise)?.close());

  server.middlewares.use(PDF_ENDPOINT, async (request, response, next) => {
    if (!isLocalHtmlPost(request)) {
      response.writeHead(403).end();
      return;
    }
    try {
      printerPromise ??= startPrinter();
      const [printer, html] = await Promise.all([printerPromise, text(request)]);
      const {bytes, pageCount} = await printer.printHtml(html);
      response.writeHead(200, {'Content-Type': 'application/pdf', [PAGE_COUNT_HEADER]: pageCount});
      response.end(bytes);
    } catch (error) {
      next(error);
    }
  });
}

/** A Vite plugin that prints posted HTML with Chromium, in place of the phone's PDF renderer. */
export function createPdfPlugin() {
  return {
    name: 'proofline-pdf',
    configureServer: addPdfEndpoint,
    configurePreviewServer: addPdfEndpoint,
  };
}
