/** Returns `html` with an `@page` margin, which Chromium-based printers apply to every page. */
export function addPageMargin(html, marginPoints) {
  return html.replace('</head>', `<style>@page{margin:${marginPoints}pt}</style></head>`);
}
