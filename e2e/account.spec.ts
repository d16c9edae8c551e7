import { randomUUID } from 'node:crypto';
import { PASSWORD } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, radio, shown } from './support/screen';

test('check 1: a fresh account is asked to log its first session', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await expect(page.getByRole('heading', { name: 'Create account' })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Email').fill(` ${randomUUID()}@Example.com `);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await expect(page.getByRole('switch', { name: /Partner finder/ })).not.toBeChecked();
  await page.getByLabel('Name').fill('Ana');
  await radio(page, 'Blue').click();
  await radio(page, '2').click();
  await button(page, 'Pick a city').click();
  await page.getByRole('textbox', { name: 'Search cities' }).fill('sao pau');
  await button(page, 'São Paulo, BR').click();
  await expectAccessible(page);
  await button(page, 'Start training').click();

  await expect(button(page, 'Log your first session')).toBeVisible();
  await expect(shown(page, 'Blue belt · 2 stripes')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').waitFor();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a weight typed as 82,3 is 82.3 kg', async ({ athlete, page }) => {
  await athlete.open(page, '/settings');
  await button(page, /^Test Athlete/).click();
  await page.getByLabel('Weight (kg)').fill('82,3');
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await athlete.api('GET', '/me')).toMatchObject({ weightKg: 82.3 });
});
