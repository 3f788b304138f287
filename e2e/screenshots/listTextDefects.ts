import type { Page } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';

interface RenderedText {
  text: string;
  isTruncated: boolean;
  isOutsideViewport: boolean;
  splitWords: string[];
}

/** Runs in the page, so it can refer to nothing else in this module. */
function measureTexts(elements: Element[]): RenderedText[] {
  // Links and e-mail addresses can be longer than a line.
  const maxWordLength = 20;

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function listSplitWords(node: Text): string[] {
    const range = document.createRange();
    return [...node.data.matchAll(/[\p{L}\p{N}₺][\p{L}\p{N}.,]*/gu)]
      .filter(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        return lineCount > 1 && word.length <= maxWordLength && !/[@/]/.test(node.data);
      })
      .map(([word]) => word);
  }

  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      text: element.textContent,
      isTruncated: element.scrollWidth > element.clientWidth + 1,
      isOutsideViewport:
        element.getBoundingClientRect().right > innerWidth + 1 && !isInHorizontalScroller(element),
      splitWords: [...element.childNodes].filter((node) => node instanceof Text).flatMap(listSplitWords),
    }));
}

function listStrings(resource: object): string[] {
  return Object.values(resource).flatMap((value) => (typeof value === 'string' ? value : listStrings(value)));
}

const englishResource: object = i18n.getResourceBundle('en', 'translation');
const turkishStrings = new Set(listStrings(i18n.getResourceBundle('tr', 'translation')));
const englishOnlyStrings = new Set(listStrings(englishResource).filter((text) => !turkishStrings.has(text)));
const RAW_KEY_PATTERN = new RegExp(`^(${Object.keys(englishResource).join('|')})(\\.\\w+)+$|\\{\\{`);

/** Lists visible text that is cut off, split inside a word, untranslated, or an English string in Turkish. */
export async function listTextDefects(page: Page, language: string): Promise<string[]> {
  const texts = await page.locator('[dir="auto"]').evaluateAll(measureTexts);
  return texts.flatMap(({ text, isTruncated, isOutsideViewport, splitWords }) => [
    ...(isTruncated && text.includes('₺') ? [`truncated amount: ${text}`] : []),
    ...(isOutsideViewport ? [`outside the viewport: ${text}`] : []),
    ...splitWords.map((word) => `split across lines: ${word}`),
    ...(RAW_KEY_PATTERN.test(text) ? [`raw key: ${text}`] : []),
    ...(language === 'tr' && englishOnlyStrings.has(text) ? [`English: ${text}`] : []),
  ]);
}
