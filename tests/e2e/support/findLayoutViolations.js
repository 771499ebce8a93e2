/**
 * Runs in the page, so it refers to nothing outside its body. Returns a description of each touch target
 * under 44 px and each text that is cut off horizontally.
 */
export function findLayoutViolations() {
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

  const hasOwnText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '');
  // Labels inside a chart or a map belong to the picture.
  const textElements = [...document.body.querySelectorAll(':not(svg *, [role=img] *)')].filter(hasOwnText);

  return [
    ...[...document.querySelectorAll(TARGET_SELECTOR)].filter(isPerceivable).flatMap(describeSmallTarget),
    ...textElements
      .filter((element) => isPerceivable(element) && isTextClipped(element))
      .map((element) => `Clipped text: ${describeElement(element)}`),
  ];
}
