import type { Page } from '@playwright/test';

/** Lists texts that overflow the viewport or their container horizontally, and truncated texts. */
export const findTextOverflow = (page: Page) =>
  page.evaluate(() => {
    const overflowingTexts = document.documentElement.scrollWidth > innerWidth ? ['<html>'] : [];
    const truncatedTexts: string[] = [];
    const elements = document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)');
    for (const element of elements) {
      if (!element.checkVisibility() || !element.innerText) continue;
      const exceedsBox =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 6;
      if (exceedsBox && getComputedStyle(element).overflowX !== 'visible')
        truncatedTexts.push(element.innerText);

      const { left, right } = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (/auto|scroll/.test(style.overflowX)) break;
        if (style.overflowX === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
        const bounds = ancestor.getBoundingClientRect();
        if (left >= bounds.left - 1 && right <= bounds.right + 1) continue;
        overflowingTexts.push(element.innerText);
        break;
      }
    }
    return { overflowingTexts, truncatedTexts };
  });
