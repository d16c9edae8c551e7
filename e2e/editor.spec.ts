import { starterId } from '../domain/src/learn/catalogue';
import { expect, test } from './support/fixtures';
import { eveningOf, figure, group, session } from './support/progress';
import { button, expectAccessible, expectNothingClipped, radio, shown } from './support/screen';

const TRIANGLE = starterId('triangle');

test('check 2: a 90-minute gi session gives 1.5 hours, a streak of 1 and 9 points', async ({
  athlete,
  page,
}) => {
  await athlete.open(page);
  await expect(figure(page, 'streak')).toHaveText('0');
  await button(page, 'Log your first session').click();
  await radio(page, '90 min').click();
  await expect(radio(page, 'Gi')).toBeChecked();
  await button(page, 'Save session').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(figure(page, 'hours')).toHaveText('1.5');
  await expect(figure(page, 'streak')).toHaveText('1');
  await expect(figure(page, 'points')).toHaveText('+9');
  await expect(page.getByRole('status').filter({ hasText: /9 points/ })).toBeVisible();
  await expect.poll(() => athlete.stored()).toMatchObject([{ durationMin: 90, giType: 'gi' }]);
});

test('a usual class takes two taps, and a round with a partner and a sub four more', async ({
  athlete,
  page,
}) => {
  const usual = { durationMin: 75, giType: 'nogi', kind: 'open_mat' };
  await athlete.seed([
    session('2026-12-01', { ...usual, notes: 'Old', rounds: [{ partnerName: 'Bo', subsFor: [TRIANGLE] }] }),
  ]);
  await athlete.open(page);
  await expect(figure(page, 'streak')).toBeVisible();
  await button(page, 'Log session').click();
  await button(page, 'Add a round').click();
  await radio(page, 'Bo').click();
  await group(page, 'Subs for')
    .getByRole('button', { name: /^Add Triangle/ })
    .click();
  await button(page, 'Done').click();
  await button(page, 'Save session').click();
  await expect
    .poll(async () => (await athlete.stored()).filter(({ notes }) => notes === ''))
    .toMatchObject([{ ...usual, rounds: [{ partnerName: 'Bo', subsFor: [TRIANGLE] }] }]);
});

test('a draft outlives going back and a reload, with its rounds in order', async ({ athlete, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await athlete.open(page);
  await button(page, 'Log session').click();
  await page.getByLabel('Notes').fill('Keep the elbow in');
  await page.goBack();
  await button(page, /^Unsaved session/).click();
  await button(page, 'Add a round').click();
  await page.getByLabel("Partner's name").fill('Ana');
  await button(page, 'One more sub against').click();
  await button(page, 'Duplicate round').click();
  await button(page, 'Add another').click();
  await page.getByLabel("Partner's name").fill('Bo');
  await button(page, 'Move earlier').click();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.reload();
  await expect(page.getByLabel('Notes')).toHaveValue('Keep the elbow in');
  await expectAccessible(page);
  await expectNothingClipped(page);
  await button(page, 'Save session').click();
  await expect
    .poll(() => athlete.stored())
    .toMatchObject([
      { rounds: [{ partnerName: 'Ana' }, { partnerName: 'Bo', subsAgainst: [] }, { partnerName: 'Ana' }] },
    ]);
  await expect(shown(page, 'Unsaved session')).toHaveCount(0);
});

test('a bad duration and a full disk are shown, and what was typed stays', async ({ athlete, page }) => {
  await athlete.open(page, '/log');
  const minutes = page.getByRole('textbox', { name: 'Minutes' });
  await minutes.fill('601');
  await button(page, 'Save session').click();
  await expect(shown(page, 'Enter 1 to 600 minutes.')).toBeVisible();
  await expect(minutes).toHaveValue('601');
  await minutes.fill('45');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save session').click();
  await expect(shown(page, /^Not saved: this device's storage/)).toBeVisible();
  await expect(minutes).toHaveValue('45');
});

test('the picker knows aliases and creates a technique offline', async ({ athlete, page, context }) => {
  await athlete.open(page, '/log');
  await button(page, 'Add a drilled technique').click();
  await context.setOffline(true);
  const search = page.getByRole('textbox', { name: 'Search techniques' });
  await search.fill('MATA LEAO');
  await page.getByRole('checkbox', { name: /^Rear naked choke/ }).click();
  await search.fill('Lapel trap');
  await button(page, /^Create “Lapel trap”/).click();
  await button(page, 'Create and add').click();
  await button(page, 'Done').click();
  await button(page, 'Save session').click();
  await context.setOffline(false);
  await expect.poll(async () => (await athlete.stored())[0]?.techniqueIds).toHaveLength(2);
  expect(await athlete.stored('technique')).toMatchObject([{ title: 'Lapel trap' }]);
});

test('repeating a session carries over its choices and nothing else', async ({ athlete, page }) => {
  const past = session('2026-12-01', {
    durationMin: 50,
    kind: 'drilling',
    notes: 'Old',
    techniqueIds: [TRIANGLE],
    rounds: [{}],
  });
  await athlete.seed([past]);
  await eveningOf(page, '2027-01-05');
  await athlete.open(page);
  await button(page, /^Repeat/).click();
  await button(page, 'Save session').click();
  await expect
    .poll(async () => (await athlete.stored()).filter(({ id }) => id !== past.id))
    .toMatchObject([
      { date: '2027-01-05', durationMin: 50, kind: 'drilling', notes: '', techniqueIds: [], rounds: [] },
    ]);
});

for (const [timezoneId, moment] of [
  ['Asia/Kolkata', '2026-12-18T00:55:00+05:30'],
  ['America/Los_Angeles', '2026-12-18T23:30:00-08:00'],
]) {
  test(`the editor offers the local date in ${timezoneId}`, async ({ athlete, newDevice }) => {
    const page = await newDevice({ timezoneId });
    await page.clock.setFixedTime(moment);
    await athlete.open(page, '/log');
    await button(page, 'Save session').click();
    await expect.poll(() => athlete.stored()).toMatchObject([{ date: '2026-12-18' }]);
  });
}

test("an abandoned draft does not lend its date to a later day's class", async ({ athlete, page }) => {
  await eveningOf(page, '2027-01-02');
  await athlete.open(page, '/log');
  await radio(page, '45 min').click();
  await button(page, 'Close').click();
  await expect(button(page, /^Unsaved session/)).toBeVisible();
  await eveningOf(page, '2027-01-05');
  await page.reload();
  await button(page, 'Log session').click();
  await button(page, 'Save session').click();
  await expect.poll(() => athlete.stored()).toMatchObject([{ date: '2027-01-05' }]);
  await expect(button(page, /^Unsaved session/)).toBeVisible();
});

test('deleting from the editor returns to Train, and can be undone', async ({ athlete, page }) => {
  const past = session('2026-12-01', { notes: 'Old' });
  await athlete.seed([past]);
  await athlete.open(page, `/session/${past.id}`);
  await button(page, /^Edit/).click();
  await expect(page.getByLabel('Notes')).toHaveValue('Old');
  await button(page, 'Delete session').click();
  await expect(button(page, 'Log your first session')).toBeVisible();
  await expect.poll(() => athlete.stored()).toEqual([]);
  await button(page, 'Undo').click();
  await expect.poll(() => athlete.stored()).toMatchObject([{ id: past.id, notes: 'Old' }]);
});
