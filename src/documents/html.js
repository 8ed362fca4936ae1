import {escapeHtml, renderMarkup} from './markup';
import {
  PAGE_HEIGHT_POINTS,
  PAGE_WIDTH_POINTS,
  POINTS_PER_PIXEL,
  renderStylesheet,
} from './stylesheet';

const PREVIEW_GUTTER_PIXELS = 32;
const PREVIEW_WIDTH_PIXELS = PAGE_WIDTH_POINTS / POINTS_PER_PIXEL + 2 * PREVIEW_GUTTER_PIXELS;

function renderPage(content, pageStyle, {head, body}) {
  const title = escapeHtml(content.baseName.replace(/_/g, ' '));
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${title}</title>
    <style>${renderStylesheet(content.layout, pageStyle)}</style>${head}</head>
    <body>${body}</body></html>`;
}

/** Returns the HTML to print. The PDF service adds the margins, which differ by platform. */
export function renderPrintHtml(content, pageStyle) {
  return renderPage(content, pageStyle, {head: '', body: `<main>${renderMarkup(content)}</main>`});
}

function renderPreviewCss({marginPoints}, pageCount, backgroundColor) {
  const columnCss = `main {
    height: ${PAGE_HEIGHT_POINTS - 2 * marginPoints}pt;
    column-width: ${PAGE_WIDTH_POINTS - 2 * marginPoints}pt;
    column-gap: ${2 * marginPoints}pt;
    column-fill: auto;
  }`;
  return `
    html { background: ${backgroundColor} }
    body { width: ${PREVIEW_WIDTH_PIXELS}px }
    .sheet {
      box-sizing: border-box;
      width: ${PAGE_WIDTH_POINTS}pt;
      min-height: ${PAGE_HEIGHT_POINTS}pt;
      margin: ${PREVIEW_GUTTER_PIXELS}px;
      padding: ${marginPoints}pt;
      overflow: hidden;
      background: #FFF;
      box-shadow: 0 2px 14px rgba(0, 0, 0, 0.18);
    }
    ${pageCount > 1 ? columnCss : ''}`;
}

/**
 * Returns the same markup and styles on sheets of paper, for a web view, which ignores `@page`.
 * CSS columns break where pages do, so each sheet holds the whole text and shows one column.
 * The sheets fit the width of the view, or have their actual size with `isZoomed`.
 */
export function renderPreviewHtml({content, pageStyle, pageCount}, {backgroundColor, isZoomed}) {
  const markup = renderMarkup(content);
  const sheets = Array.from({length: pageCount}, (_, index) => {
    const main = `<main style="margin-left: ${-index * PAGE_WIDTH_POINTS}pt">${markup}</main>`;
    return `<div class="sheet" aria-hidden="${index > 0}">${main}</div>`;
  });
  const viewport = `width=${PREVIEW_WIDTH_PIXELS}${isZoomed ? ', initial-scale=1' : ''}`;
  return renderPage(content, pageStyle, {
    head: `<meta name="viewport" content="${viewport}">
      <style>${renderPreviewCss(pageStyle, pageCount, backgroundColor)}</style>`,
    body: sheets.join(''),
  });
}
