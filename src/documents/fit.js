import {renderPrintHtml} from './html';
import {LAYOUTS} from './layouts';
import {roundToPixel} from './stylesheet';

const STANDARD_MARGIN_POINTS = 54;
const NARROW_MARGIN_POINTS = 36;
const MINIMUM_FONT_SIZE = 10;
const LEADING_PER_SPACING = 0.08;

// `spacing` multiplies the gaps between blocks, and `extraSize` adds points to the body font.
const RESUME_EXPANSION_STEPS = [
  {spacing: 3.4, extraSize: 1.5},
  {spacing: 2.8, extraSize: 1},
  {spacing: 2.4, extraSize: 1},
  {spacing: 2.2, extraSize: 0.5},
  {spacing: 2.2},
  {spacing: 1.9},
  {spacing: 1.7},
  {spacing: 1.45},
  {spacing: 1.2},
];
const LETTER_EXPANSION_STEPS = [{spacing: 2.6, extraSize: 1}];
const STANDARD_STEP = {spacing: 1};
const REDUCTION_STEPS = [
  {spacing: 0.75},
  {spacing: 0.5},
  {spacing: 0.5, fontSize: MINIMUM_FONT_SIZE},
  {spacing: 0.5, fontSize: MINIMUM_FONT_SIZE, marginPoints: NARROW_MARGIN_POINTS},
];

/** Returns the candidate styles, loosest first. `spacing` is a factor; the rest are in points. */
export function getPageStyles({kind, layout}) {
  const {fontSize: standardSize, leading} = LAYOUTS[layout];
  const expansionSteps = kind === 'letter' ? LETTER_EXPANSION_STEPS : RESUME_EXPANSION_STEPS;
  return [...expansionSteps, STANDARD_STEP, ...REDUCTION_STEPS].map(step => {
    const {spacing, extraSize = 0, marginPoints = STANDARD_MARGIN_POINTS} = step;
    const fontSize = step.fontSize ?? standardSize + extraSize;
    const lineHeight = roundToPixel(fontSize * (leading + (spacing - 1) * LEADING_PER_SPACING));
    return {fontSize, lineHeight, spacing, marginPoints};
  });
}

/** Prints `content` with the `pdf` service and returns `{file, pageCount}`. */
export function printDocument(pdf, content, pageStyle) {
  return pdf.renderPdf({
    html: renderPrintHtml(content, pageStyle),
    fileName: `${content.baseName}.pdf`,
    marginPoints: pageStyle.marginPoints,
  });
}

/**
 * Returns `{pageStyle, pageCount}` for the loosest style that prints on one page, or for the
 * tightest style if none does. Each probe is a full print, so the search is binary.
 */
export async function fitDocument(pdf, content) {
  const pageStyles = getPageStyles(content);
  let [low, high] = [0, pageStyles.length - 1];
  // A letter nearly always fits its first style.
  let index = content.kind === 'letter' ? 0 : Math.floor(high / 2);
  let fit = null;
  while (low <= high) {
    const {pageCount} = await printDocument(pdf, content, pageStyles[index]);
    if (pageCount === 1 || index === pageStyles.length - 1) {
      fit = {pageStyle: pageStyles[index], pageCount};
    }
    [low, high] = pageCount === 1 ? [low, index - 1] : [index + 1, high];
    index = Math.floor((low + high) / 2);
  }
  return fit;
}
