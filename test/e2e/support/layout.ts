import type { Page } from '@playwright/test';

/** Font size in px -> the scale that a phone applies to it at a 200% system text size. */
const FONT_SCALES = { 14: 2, 17: 2, 24: 1.5, 32: 1.25, 56: 1.25 };

/** A browser has no system text size, so this applies the design system's limits itself. */
export async function applyLargeText(page: Page) {
  await page.evaluate((fontScales) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')]
      .filter((element) => !element.closest('[data-testid="tab-bar"]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of elements) {
      const scale = fontScales[fontSize] ?? 1;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
    // On a phone, FieldRow multiplies its minimum field width by the font scale.
    for (const cell of document.querySelectorAll<HTMLElement>('[data-testid="field-row"] > *')) {
      cell.style.flexBasis = `${parseFloat(cell.style.flexBasis) * 2}px`;
    }
    // On a phone, a reading field's width follows the scale of its 24 px text.
    for (const { parentElement } of document.querySelectorAll('[data-testid="reading-field"]')) {
      parentElement.style.width = `${parseFloat(parentElement.style.width) * fontScales[24]}px`;
    }
  }, FONT_SCALES);
}

/** Lists the visible text that is cut off, overflows its box, or is split inside a word. */
export function findClippedText(page: Page, options: { allowsSplitWords: boolean }) {
  return page.evaluate(({ allowsSplitWords }) => {
    const TOLERANCE = 1;

    function isOverflowing(node: Text) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const element = node.parentElement;
      const svg = element.closest('svg');
      const bounds = (svg ? range : element).getBoundingClientRect();
      const containers = [document.body, svg ?? element.parentElement];
      const isOutsideContainer = containers.some((container) => {
        const { left, right } = container.getBoundingClientRect();
        return bounds.left < left - TOLERANCE || bounds.right > right + TOLERANCE;
      });
      const isBelowParent = bounds.bottom > containers[1].getBoundingClientRect().bottom + 4;
      return (
        isOutsideContainer ||
        isBelowParent ||
        (!svg && element.scrollWidth > element.clientWidth + TOLERANCE)
      );
    }

    function hasSplitWord(node: Text) {
      return [...node.data.matchAll(/[\p{L}\d]{2,}/gu)].some((match) => {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      });
    }

    const clippedTexts: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      if (
        !node.data.trim() ||
        !node.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })
      )
        continue;
      if (isOverflowing(node) || (!allowsSplitWords && hasSplitWord(node)))
        clippedTexts.push(node.data);
    }
    for (const input of document.querySelectorAll<HTMLInputElement>('input[inputmode]')) {
      if (input.scrollWidth > input.clientWidth + TOLERANCE) clippedTexts.push(input.value);
    }
    return clippedTexts;
  }, options);
}
