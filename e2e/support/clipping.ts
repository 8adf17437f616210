import type { Page } from '@playwright/test';

/**
 * Returns each visible text that is cut off by an ancestor or by the window, and each amount that
 * is truncated or split over two lines. Text that scrolling can reveal does not count, nor does
 * text without an amount that is truncated with an ellipsis.
 */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;
    const AMOUNT_PATTERN = /K?\d[\d,]*\.\d+|K\d[\d,]*\d/g;

    function getLineBoxes(node: Node, startOffset: number, endOffset: number): DOMRect[] {
      const range = document.createRange();
      range.setStart(node, startOffset);
      range.setEnd(node, endOffset);
      return [...range.getClientRects()].filter((box) => box.width > 0);
    }

    function isClipped(box: DOMRect, element: Element, allowsEllipsis: boolean): boolean {
      let checksHorizontally = true;
      let checksVertically = true;
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (allowsEllipsis && style.textOverflow === 'ellipsis') {
          return false;
        }
        const bounds = ancestor.getBoundingClientRect();
        checksHorizontally &&= !/auto|scroll/.test(style.overflowX);
        checksVertically &&= !/auto|scroll/.test(style.overflowY);
        const overflowX = Math.max(bounds.left - box.left, box.right - bounds.right);
        // A line box is taller than its glyphs, so a quarter of it may be cut.
        const overflowY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
        if (
          (checksHorizontally && style.overflowX !== 'visible' && overflowX > TOLERANCE_PX) ||
          (checksVertically && style.overflowY !== 'visible' && overflowY > box.height / 4)
        ) {
          return true;
        }
      }
      return (
        checksHorizontally && (box.left < -TOLERANCE_PX || box.right > innerWidth + TOLERANCE_PX)
      );
    }

    const findings: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const { parentElement: element, textContent } = node;
      const text = textContent ?? '';
      if (
        !element?.checkVisibility({ opacityProperty: true, visibilityProperty: true }) ||
        element.closest('[aria-hidden="true"]')
      ) {
        continue;
      }
      if (getLineBoxes(node, 0, text.length).some((box) => isClipped(box, element, true))) {
        findings.push(`clipped: ${text}`);
        continue;
      }
      for (const { 0: amount, index } of text.matchAll(AMOUNT_PATTERN)) {
        const boxes = getLineBoxes(node, index, index + amount.length);
        if (boxes.some((box) => isClipped(box, element, false))) {
          findings.push(`truncated amount: ${amount}`);
        } else if (new Set(boxes.map((box) => box.top)).size > 1) {
          findings.push(`amount split over lines: ${amount}`);
        }
      }
    }
    return findings;
  });
}
