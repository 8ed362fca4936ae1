import {LAYOUTS} from './layouts';

export const PAGE_WIDTH_POINTS = 612;
export const PAGE_HEIGHT_POINTS = 792;
export const POINTS_PER_PIXEL = 0.75;

const FACE_DESCRIPTORS = {regular: '', italic: 'font-style: italic', bold: 'font-weight: 700'};

/** Browsers put baselines on whole pixels, so a fractional distance would print unevenly. */
export function roundToPixel(points) {
  return Math.round(points / POINTS_PER_PIXEL) * POINTS_PER_PIXEL;
}

function renderFontFaces({name, faces}) {
  return Object.entries(FACE_DESCRIPTORS)
    .map(([face, descriptor]) => {
      const source = `url(data:font/woff2;base64,${faces[face]})`;
      return `@font-face { font-family: ${name}; src: ${source}; ${descriptor} }`;
    })
    .join('\n');
}

/**
 * Returns the CSS for a layout and a page style from `getPageStyles`.
 *
 * - `main` has a fixed width because WebKit prints fluid content about 7% too large.
 * - Kerning and ligatures are off, and bullets are inline text, so that text extracts intact.
 * - Gaps are top margins only: a final bottom margin could start a blank page.
 */
export function renderStylesheet(layout, {fontSize, lineHeight, spacing, marginPoints}) {
  const {font, css} = LAYOUTS[layout];
  const formatGap = points => `${roundToPixel(points * spacing)}pt`;
  return `${renderFontFaces(font)}
    * { margin: 0; padding: 0 }
    body {
      font: ${fontSize}pt/${lineHeight}pt ${font.name}, ${font.fallback};
      color: #000;
      font-kerning: none;
      font-variant-ligatures: none;
      text-rendering: geometricPrecision;
      overflow-wrap: anywhere;
      text-wrap: pretty;
      -webkit-text-size-adjust: none;
    }
    main { width: ${PAGE_WIDTH_POINTS - 2 * marginPoints}pt }
    h1 { line-height: 1.2 }
    h2 { font-size: 1em; padding-bottom: 0.75pt; break-after: avoid }
    .contact { margin-top: 2pt; font-size: 10pt; word-spacing: 2pt }
    .contact-item { display: inline-block; word-spacing: 0 }
    section { margin-top: ${formatGap(9)} }
    h2 + * { margin-top: ${formatGap(3)} }
    .entry + * { margin-top: ${formatGap(6)} }
    .row { display: flex; align-items: baseline; break-inside: avoid }
    .row:not(:last-child) { break-after: avoid }
    ul + .row { margin-top: ${formatGap(3)} }
    .detail { flex: none; max-width: 45%; margin-left: auto; padding-left: 14pt; text-align: right }
    li { list-style: none; padding-left: 13pt; text-indent: -10pt; break-inside: avoid }
    li + li, .row + ul { margin-top: ${formatGap(0.7)} }
    li::before { content: "•"; display: inline-block; width: 10pt; text-indent: 0 }
    .letter { margin-top: ${formatGap(14)} }
    .paragraph + .paragraph, .signature { margin-top: ${formatGap(6)} }
    .signature { break-before: avoid }
    ${css}`;
}
