import type { Page } from '@playwright/test';
import { Athlete, PASSWORD, TOKENS_KEY } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { figure } from './support/progress';
import { button, radio, shown, whenInstalled } from './support/screen';
import { RunningServer } from './support/server';

async function logUsualSession(page: Page, expectedCount = 1) {
  await button(page, 'Log session').click();
  await button(page, 'Save session').click();
  await expect(figure(page, 'sessions')).toHaveText(String(expectedCount));
}

const spoilTokens = (page: Page, spoilt: object) =>
  page.evaluate(
    ({ key, spoilt }) =>
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)!), ...spoilt })),
    { key: TOKENS_KEY, spoilt },
  );

async function signIn(page: Page, { email }: Athlete) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('check 3: a session logged offline is saved, and syncs on reconnect', async ({
  athlete,
  page,
  context,
  newDevice,
}) => {
  await athlete.open(page);
  await expect(figure(page, 'streak')).toHaveText('0');
  await whenInstalled(page);
  await context.setOffline(true);
  await expect(shown(page, /^Offline\./)).toBeVisible();
  await logUsualSession(page);

  // A start with a dead token and no network keeps the athlete signed in.
  await spoilTokens(page, { token: 'expired' });
  await page.reload();
  await expect(figure(page, 'sessions')).toHaveText('1');
  await button(page, /history/i).click();
  await expect(shown(page, /^Local$/)).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, /^Synced$/)).toBeVisible();
  await expect(figure(await athlete.open(await newDevice()), 'sessions')).toHaveText('1');
});

test.describe('with requests intercepted', () => {
  test.use({ serviceWorkers: 'block' });

  test("a Wi-Fi sign-in page is not taken for the server's answer", async ({ athlete, page }) => {
    await athlete.open(page);
    await expect(figure(page, 'streak')).toHaveText('0');
    await page.route('**/api/**', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<p>Accept the terms' }),
    );
    await logUsualSession(page);
    await expect(shown(page, /^Server unreachable/)).toBeVisible();
    await page.unrouteAll();
    await expect.poll(() => athlete.stored()).toHaveLength(1);
  });

  test('a lost reply to a refresh signs nobody out', async ({ athlete, page }) => {
    await athlete.open(page);
    await expect(figure(page, 'streak')).toHaveText('0');
    await page.route('**/api/auth/refresh', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await spoilTokens(page, { token: 'expired' });
    await logUsualSession(page);
    await expect.poll(() => athlete.stored()).toHaveLength(1);
  });
});

test('a refused refresh leads to sign-in, and unsynced work waits for its owner alone', async ({
  athlete,
  page,
  server,
}) => {
  await athlete.open(page);
  await expect(figure(page, 'streak')).toHaveText('0');
  await spoilTokens(page, { token: 'expired', refreshToken: 'revoked' });
  await button(page, 'Log session').click();
  await button(page, 'Save session').click();

  const other = await Athlete.register(server.url);
  await signIn(page, other);
  await expect(button(page, 'Log your first session')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, athlete);
  await expect(figure(page, 'sessions')).toHaveText('1');
  await expect.poll(() => athlete.stored()).toHaveLength(1);
  expect(await other.stored()).toEqual([]);
});

test("two tabs keep each other's offline sessions", async ({ athlete, page, context }) => {
  await athlete.open(page);
  await whenInstalled(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(figure(second, 'streak')).toHaveText('0');
  await context.setOffline(true);
  await logUsualSession(page);
  await logUsualSession(second, 2);
  await expect(figure(page, 'sessions')).toHaveText('2');
  await context.setOffline(false);
  await expect.poll(() => athlete.stored()).toHaveLength(2);
});

test('logging goes on while the server is down, and all is there after its restart', async ({
  page,
  newDevice,
}) => {
  const server = await new RunningServer().start();
  try {
    const athlete = await Athlete.register(server.url);
    await athlete.open(page);
    await whenInstalled(page);
    await logUsualSession(page);
    await expect.poll(() => athlete.stored()).toHaveLength(1);
    await server.stop('SIGKILL');
    await logUsualSession(page, 2);
    await expect(shown(page, /^Server unreachable/)).toBeVisible();
    await server.start();
    await expect.poll(() => athlete.stored(), { timeout: 70_000 }).toHaveLength(2);
    await expect(figure(await athlete.open(await newDevice()), 'sessions')).toHaveText('2');
  } finally {
    await server.dispose();
  }
});

test('an account that a restored server lacks is offered its earlier log', async ({ page }) => {
  const [first, second] = [await new RunningServer().start(), new RunningServer()];
  try {
    const athlete = await Athlete.register(first.url);
    await page.goto(first.url);
    await signIn(page, athlete);
    await logUsualSession(page);
    await button(page, 'Log session').click();
    await radio(page, '45 min').click();
    await button(page, 'Close').click();
    await first.stop();
    second.url = first.url;
    await second.start();
    await page.reload();
    await button(page, 'New here? Create an account').click();
    await expect(page.getByRole('heading', { name: 'Create account' })).toBeVisible();
    await page.getByLabel('Email').fill(athlete.email);
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await page.getByLabel('Name').fill('Ana');
    await button(page, 'Start training').click();
    await button(page, 'Bring it along').click();
    await expect(button(page, /^Unsaved session/)).toBeVisible();
    await expect(figure(page, 'sessions')).toHaveText('1');
  } finally {
    await Promise.all([first.dispose(), second.dispose()]);
  }
});
