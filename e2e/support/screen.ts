import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });

/** Screens behind the top one stay in the page, so text is looked for among what shows. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Waits until the app could start with no network. */
export const whenInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const { violations } = await (window as any).axe.run();
    return violations.map(
      ({ id, nodes }: any) =>
        `${id}: ${nodes
          .slice(0, 3)
          .map((node: any) => node.html.slice(0, 200))
          .join(' | ')}`,
    );
  });
  expect(violations).toEqual([]);
}

/** No text reaches past the screen's sides or is cut off, except inside a strip that scrolls sideways. */
export async function expectNothingClipped(page: Page) {
  const clipped = await page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]') && !scrollsSideways(text),
      )
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 2;
      })
      .map((text) => text.textContent);
  });
  expect(clipped).toEqual([]);
}
