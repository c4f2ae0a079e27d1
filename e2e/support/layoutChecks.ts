import type { Page } from '@playwright/test';

/** Returns each visible word that wraps in its middle or extends past a container that clips it. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    function findClippingAncestor(element: Element) {
      let ancestor = element;
      while (getComputedStyle(ancestor).overflowX === 'visible' && ancestor.parentElement) {
        ancestor = ancestor.parentElement;
      }
      return ancestor;
    }

    function isClipped(rectangle: DOMRect, container: Element) {
      const { overflowX, overflowY } = getComputedStyle(container);
      const bounds = container.getBoundingClientRect();
      const exceedsWidth = rectangle.left < bounds.left - 1 || rectangle.right > bounds.right + 1;
      const exceedsHeight = rectangle.top < bounds.top - 1 || rectangle.bottom > bounds.bottom + 1;
      return (overflowX === 'hidden' && exceedsWidth) || (overflowY === 'hidden' && exceedsHeight);
    }

    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[aria-hidden=true]')) {
        continue;
      }
      const container = findClippingAncestor(node.parentElement);
      for (const match of node.textContent.matchAll(/[\w#']+/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (
          rectangles.length > 1 ||
          rectangles.some(rectangle => isClipped(rectangle, container))
        ) {
          brokenWords.push(match[0]);
        }
      }
    }
    return brokenWords;
  });
}

/** Returns the names of visible controls under 44 pt. A calendar day may be narrower. */
export function findSmallControls(page: Page) {
  return page
    .locator('[role=button], [role=radio], [role=switch], [role=tab], input')
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { width, height } = control.getBoundingClientRect();
          const isCalendarDay = /^\d+ [A-Z][a-z]+,/.test(control.ariaLabel);
          return Math.round(height) < 44 || (Math.round(width) < 44 && !isCalendarDay);
        })
        .map(control => control.ariaLabel ?? control.textContent),
    );
}
