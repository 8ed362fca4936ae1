/** Describe each layout or accessibility defect on screen. Runs inside the page. */
export function listLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 0.5;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  const CONTROL_SELECTOR = `input, textarea, ${CONTROL_ROLES.map(role => `[role=${role}]`)}`;
  const BUNDLED_FONT_PATTERN = /^"?(Poppins|Nunito|MaterialDesignIcons)/;

  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const getName = element => element.getAttribute('aria-label') || element.textContent.trim();
  const hasOwnText = element =>
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const isInHorizontalScroller = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  function checkControl(element) {
    const {width, height} = element.getBoundingClientRect();
    const isSmall = Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE;
    return [
      !getName(element) && `control without a name: ${element.outerHTML.slice(0, 120)}`,
      isSmall && `control of ${Math.round(width)}x${Math.round(height)}: ${getName(element)}`,
    ];
  }

  function checkText(element) {
    const {left, right} = element.getBoundingClientRect();
    const {fontFamily, textOverflow} = getComputedStyle(element);
    const isOutside = left < -TOLERANCE || right > window.innerWidth + TOLERANCE;
    const isClipped = element.scrollWidth > element.clientWidth + 1 && textOverflow !== 'ellipsis';
    return [
      isOutside && !isInHorizontalScroller(element) && `text off screen: ${getName(element)}`,
      isClipped && `clipped text: ${getName(element)}`,
      !BUNDLED_FONT_PATTERN.test(fontFamily) && `default font: ${getName(element)}`,
    ];
  }

  const elements = [...document.body.querySelectorAll('*')];
  const controls = elements.filter(element => element.matches(CONTROL_SELECTOR));
  return [
    ...controls.filter(isShown).flatMap(checkControl),
    ...elements.filter(hasOwnText).filter(isShown).flatMap(checkText),
  ].filter(Boolean);
}
