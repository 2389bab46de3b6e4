import type { Page } from 'playwright-core';

/** Returns the texts that reach past the screen's sides, other than in a row that scrolls or on a map. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('span')]
      .filter((span) => {
        const { left, right, width } = span.getBoundingClientRect();
        if (
          width === 0 ||
          (left > -1 && right < innerWidth + 1) ||
          span.closest('[aria-hidden=true], [data-testid=map]')
        ) {
          return false;
        }
        for (let ancestor = span.parentElement; ancestor; ancestor = ancestor.parentElement) {
          if (['auto', 'scroll'].includes(getComputedStyle(ancestor).overflowX)) return false;
        }
        return true;
      })
      .map((span) => span.textContent.slice(0, 40)),
  );
}
