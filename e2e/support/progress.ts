import type { Page } from '@playwright/test';
import { record } from './Athlete';

export const session = (date: string, content: object = {}) =>
  record('session', { date, durationMin: 60, giType: 'gi', ...content });

/** Fixes the browser's date. Timers keep running. */
export const eveningOf = (page: Page, date: string) => page.clock.setFixedTime(new Date(`${date}T19:00:00Z`));

export const figure = (page: Page, name: string) => page.getByTestId(name).filter({ visible: true });

export const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });

export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** The cards below the figures come one at a time. */
export const scrollToEnd = async (page: Page) => {
  await page.getByText('Current streak').hover();
  await page.mouse.wheel(0, 200);
  await page.getByRole('button', { name: /^Journey/ }).scrollIntoViewIfNeeded();
};
