/**
 * Runs in the page, so it refers to nothing outside its body. Returns a description of each touch target
 * under 44 px and each text that is cut off horizontally. `checksWrapping` adds vertical overflow and words
 * split across lines.
 */
export function findLayoutViolations({ checksWrapping = false } = {}) {
  const MINIMUM_TARGET_PX = 44;
  const TOLERANCE_PX = 1;
  const TARGET_ROLES = [
    'button',
    'checkbox',
    'link',
    'menuitem',
    'option',
    'radio',
    'slider',
    'switch',
    'tab',
  ];
  const TARGET_SELECTOR = `a[href], button, input, select, textarea, ${TARGET_ROLES.map((role) => `[role=${role}]`)}`;
  // A long name may end in an ellipsis. An amount, a tab label or a Paper button's label may not.
  const AMOUNT_PATTERN = /^[-+−]?\s*R\$\s[\d.,]+$/;
  const FIXED_LABEL_SELECTOR = '[role=tab], [data-testid^=tab-], [role=button] [data-testid$=button-text]';

  // An e-mail address, which may break anywhere, a number or a word.
  const WORD_PATTERN = /\S+@\S+|\d[\d.,/]*\d|\p{L}{2,}/gu;

  const isPerceivable = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');

  function describeElement(element) {
    const name = element.getAttribute('aria-label') || element.textContent;
    return `<${element.localName}> ${element.dataset.testid ?? ''} "${name.trim().slice(0, 60)}"`;
  }

  function describeSmallTarget(element) {
    // WCAG exempts a link inside a sentence.
    if (getComputedStyle(element).display === 'inline') return [];
    const { width, height } = element.getBoundingClientRect();
    const shortSide = Math.round(Math.min(width, height));
    if (shortSide === 0 || shortSide >= MINIMUM_TARGET_PX) return [];
    return `Touch target of ${Math.round(width)}x${Math.round(height)} px: ${describeElement(element)}`;
  }

  function isTextClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    let { left, right } = range.getBoundingClientRect();
    const mayTruncate = !AMOUNT_PATTERN.test(element.textContent) && !element.closest(FIXED_LABEL_SELECTOR);
    // A space at the end of a wrapped line extends past the box without being content overflow.
    let block = element;
    while (getComputedStyle(block).display === 'inline') block = block.parentElement;
    if (block.scrollWidth <= block.clientWidth) right = Math.min(right, block.getBoundingClientRect().right);

    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowX === 'visible' && ancestor !== document.documentElement) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (textOverflow === 'ellipsis' && mayTruncate) {
        left = Math.max(left, bounds.left);
        right = Math.min(right, bounds.right);
      }
      if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
    }
    return false;
  }

  function isTextOverflowingVertically(element) {
    if (getComputedStyle(element).display === 'inline') return false;
    const { top, height } = element.getBoundingClientRect();
    const isLineClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    const bottom = top + (isLineClamped ? height : Math.max(height, element.scrollHeight - TOLERANCE_PX));

    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const { display, overflowY, position } = getComputedStyle(ancestor);
      if (overflowY === 'auto' || overflowY === 'scroll') return false;
      if (display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (top < bounds.top - TOLERANCE_PX || bottom > bounds.bottom + TOLERANCE_PX) return true;
      if (position === 'absolute' || position === 'fixed') return false;
    }
    return false;
  }

  const listTextNodes = (element) =>
    [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '');

  function listBrokenWords(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(WORD_PATTERN)].flatMap(({ 0: word, index }) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      return lineTops.size > 1 && !word.includes('@') ? word : [];
    });
  }

  function describeTextViolations(element) {
    const violations = [
      isTextClipped(element) && 'Clipped text',
      checksWrapping && isTextOverflowingVertically(element) && 'Vertical overflow',
      ...(checksWrapping ? listTextNodes(element) : [])
        .flatMap(listBrokenWords)
        .map((word) => `Broken word "${word}"`),
    ];
    return violations.filter(Boolean).map((violation) => `${violation}: ${describeElement(element)}`);
  }

  // Labels inside a chart or a map belong to the picture.
  const textElements = [...document.body.querySelectorAll(':not(textarea, svg *, [role=img] *)')].filter(
    (element) => listTextNodes(element).length > 0,
  );

  return [
    ...[...document.querySelectorAll(TARGET_SELECTOR)].filter(isPerceivable).flatMap(describeSmallTarget),
    ...textElements.filter(isPerceivable).flatMap(describeTextViolations),
  ];
}
