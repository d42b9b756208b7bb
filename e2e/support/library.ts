import type { Page } from '@playwright/test';

import catalogue from '../../assets/content/catalogue.json';
import { expect } from './index';

export const TOPICS = catalogue.topics;

export async function setTextScale(page: Page, textScale: number) {
  await page.addInitScript(
    (value) => localStorage.setItem('appearance.v1', value),
    JSON.stringify({ theme: 'system', textScale })
  );
}

/** What is cut off, leaves the screen with no way to scroll to it, or misses its predicted line. */
function findOverflow() {
  const faults: string[] = [];
  const scrollsSideways = (element: Element | null) => {
    for (; element; element = element.parentElement) {
      if (element.nextElementSibling?.textContent === 'Scroll sideways') return true;
    }
    return false;
  };
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  for (const svg of document.querySelectorAll(
    '[data-testid=formula] svg, [data-testid=figure] svg'
  )) {
    if (!svg.checkVisibility()) continue;
    const name = svg.closest('[aria-label]')?.getAttribute('aria-label');
    const box = svg.getBoundingClientRect();
    const holder = (
      svg.closest('[role=cell], [role=columnheader]') ?? document.body
    ).getBoundingClientRect();
    const margin = holder.width === innerWidth ? 12 : 0;
    const inside = box.left >= holder.left + margin - 1 && box.right <= holder.right - margin + 1;
    if (!inside && !scrollsSideways(svg)) faults.push(`out of bounds: ${name}`);
    if (!svg.closest('[data-testid=formula]')) continue;
    const ink = svg.firstElementChild!.getBoundingClientRect();
    const spill = Math.max(
      box.left - ink.left,
      ink.right - box.right,
      box.top - ink.top,
      ink.bottom - box.bottom
    );
    if (spill > 0.5) faults.push(`clipped: ${name}`);
  }
  for (const phrase of document.querySelectorAll<HTMLElement>(
    '[role=group] > [dir][aria-hidden]'
  )) {
    const wraps = phrase.offsetHeight > 1.5 * parseFloat(getComputedStyle(phrase).lineHeight);
    if (wraps && phrase.textContent!.includes(' ')) faults.push(`too wide: ${phrase.textContent}`);
  }
  for (const piece of document.querySelectorAll('[role=group] [data-testid=formula]')) {
    if (!piece.checkVisibility()) continue;
    const next = piece.nextElementSibling;
    const isBeside = next && next.getBoundingClientRect().left > piece.getBoundingClientRect().left;
    const sentence = piece.closest('[role=group]')!.ariaLabel;
    if (isBeside && next.matches('[data-testid=formula]:not([role])')) {
      faults.push(`a formula's lines run together: ${sentence}`);
    } else if (!isBeside && /^[,.:;?)]/.test(next?.textContent ?? '')) {
      faults.push(`punctuation has left its formula: ${sentence}`);
    }
  }
  const rawLatex = document.body.innerText.match(/\\[a-z]{2,}|\$|\*\*/i);
  return rawLatex ? [...faults, `raw marks: ${rawLatex[0]}`] : faults;
}

export async function expectNothingClipped(page: Page, where: string) {
  expect.soft(await page.evaluate(findOverflow), where).toEqual([]);
  expect.soft(await page.locator('body').evaluate(findSplitWords), `${where}: split`).toEqual([]);
}

/** Words and numbers that a line break cuts in two, because they are wider than their line. */
function findSplitWords(root: Element): string[] {
  const split: string[] = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { index, 0: word } of texts.currentNode.textContent!.matchAll(
      /[a-z]{8,}|[\d.]{6,}/gi
    )) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) split.push(word);
    }
  }
  return split;
}
