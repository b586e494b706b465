import type { Page } from 'playwright-core';

/**
 * Lists rendered text that is truncated, overflows its container horizontally, wraps inside a word
 * or shows an unformatted value. It includes text that is scrolled out of view, and skips
 * horizontal scroll containers.
 */
export function findTextDefects(page: Page): Promise<string[]> {
  // The callback runs in the page. It declares no named function, because tsx would wrap that in
  // a `__name` helper that the page lacks.
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    /** Longer runs of letters are wallet addresses, which have to wrap somewhere. */
    const WORD_PATTERN = /(?<![\p{L}\d])\p{L}{2,30}(?![\p{L}\d])/gu;
    const UNFORMATTED_PATTERN = /\b(?:NaN|undefined|null|Infinity)\b|\[object |\{\{|Error:/;
    const defects = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const text = node.textContent ?? '';
      const element = node.parentElement;
      if (!text.trim() || !element?.checkVisibility({ visibilityProperty: true })) continue;

      if (UNFORMATTED_PATTERN.test(text)) defects.add(`unformatted: "${text}"`);

      const overflowPx = Math.max(
        element.scrollWidth - element.clientWidth,
        element.scrollHeight -
          element.clientHeight -
          parseFloat(getComputedStyle(element).fontSize) / 2,
      );
      if (getComputedStyle(element).overflowX !== 'visible' && overflowPx > 0) {
        defects.add(`truncated: "${text}"`);
        continue;
      }

      range.selectNodeContents(node);
      // A space at the end of a line hangs outside the box, so the box limits the text's extent.
      const { left, right } = (
        element instanceof HTMLElement ? element : range
      ).getBoundingClientRect();
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) break;
        const box = parent.getBoundingClientRect();
        if (box.width === 0 || parent instanceof SVGGElement) continue;
        if (left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX) {
          defects.add(`overflows: "${text}"`);
        }
      }

      for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => Math.round(top)));
        if (lineTops.size > 1) defects.add(`breaks inside "${word}": "${text}"`);
      }
    }
    return [...defects];
  });
}
