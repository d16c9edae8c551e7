import { readFile } from 'node:fs/promises';
import { starterId } from '@hub/domain/learn/catalogue';
import type { Page } from '@playwright/test';
import { record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { eveningOf, session } from './support/progress';
import { button, expectAccessible, expectNothingClipped, radio, shown } from './support/screen';

const SHEET = 'Date,Minutes,Drilled\n2024-03-13,60,Kimura\n2024-03-14,90,Moon lock\nsoon,45,\n';

async function choose(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function undo(page: Page) {
  await button(page, 'Undo import').click();
  await button(page, 'Remove sessions').click();
}

test('a grown sheet adds only its new row, which can be undone and imported again', async ({
  page,
  athlete,
}) => {
  const count = async () => (await athlete.stored()).length;
  await page.setViewportSize({ width: 320, height: 568 });
  await athlete.open(page, '/import');
  await choose(page, SHEET);
  await expect(shown(page, '“soon” is not a date.')).toBeVisible();
  await expectNothingClipped(page);
  await expectAccessible(page);
  await button(page, 'Import 2 sessions').click();
  await expect.poll(count).toBe(2);

  const grown = `${SHEET}2024-03-15,75,Moon lock\n`;
  await choose(page, grown);
  await expect(shown(page, '2 rows skipped')).toBeVisible();
  await button(page, 'Import 1 session').click();
  await expect.poll(count).toBe(3);
  await page.reload();
  await undo(page);
  await expect.poll(count).toBe(2);
  await choose(page, grown);
  await button(page, 'Import 1 session').click();
  await expect.poll(count).toBe(3);
  expect(await athlete.stored('technique')).toHaveLength(1);
});

test('undo spares a session edited since, and removes unused techniques', async ({ page, athlete }) => {
  await athlete.open(page, '/import');
  await choose(page, SHEET);
  await button(page, 'Import 2 sessions').click();
  await expect.poll(() => athlete.stored()).toHaveLength(2);
  const { id, editId, date } = (await athlete.stored()).find(({ durationMin }) => durationMin === 60);
  await athlete.seed([record('session', { date, durationMin: 61, ancestors: [editId] }, id)]);
  await athlete.open(page, '/history');
  await expect(shown(page, /\b61\b/).first()).toBeVisible();
  await page.goto('/import');
  await undo(page);
  await expect(shown(page, '1 edited session was kept')).toBeVisible();
  await expect.poll(() => athlete.stored()).toMatchObject([{ id }]);
  await expect.poll(() => athlete.stored('technique')).toEqual([]);
});

test('unclear dates are asked about, and columns and activity types can be chosen', async ({
  page,
  athlete,
}) => {
  await athlete.open(page, '/import');
  await choose(page, '');
  await expect(shown(page, 'This file is empty.')).toBeVisible();
  await choose(page, 'Date,Minutes,Activity type,Zz\n03/04/2024,60,Judo,Tired\n05/06/2024,45,Running,\n');
  await expect(shown(page, /^Which day is/)).toBeVisible();
  await button(page, 'Match columns').click();
  await button(page, /^Zz/).click();
  await radio(page, 'Notes').click();
  await button(page, 'Use these columns').click();
  await button(page, /^Month first/).click();
  await expect(page.getByRole('checkbox', { name: 'Running (1)' })).not.toBeChecked();
  await button(page, 'Import 1 session').click();
  await expect
    .poll(() => athlete.stored())
    .toMatchObject([{ date: '2024-03-04', discipline: 'judo', notes: 'Tired' }]);
});

test('both exports are made offline', async ({ page, context, athlete }) => {
  await athlete.seed([session('2024-03-13', { techniqueIds: [starterId('kimura')] })]);
  await athlete.open(page, '/export');
  await expect(shown(page, /^1 session on this device/)).toBeVisible();
  await context.setOffline(true);
  async function exported(label: string) {
    const download = page.waitForEvent('download');
    await button(page, label).click();
    return readFile(await (await download).path(), 'utf8');
  }
  expect(await exported('Export CSV')).toMatch(/2024-03-13,60,BJJ,Gi,.*Kimura/);
  expect(JSON.parse(await exported('Export JSON')).records.session).toMatchObject([{ date: '2024-03-13' }]);
});

test('forty old sessions do not lift a level set by hand', async ({ page, athlete }) => {
  await athlete.seed([record('rating', { techniqueId: starterId('kimura'), level: 2, date: '2027-01-05' })]);
  await eveningOf(page, '2027-01-06');
  await athlete.open(page, '/import');
  const rows = Array.from(
    { length: 40 },
    (_, day) => `${new Date(Date.UTC(2024, 0, day + 1)).toISOString().slice(0, 10)},60,Kimura`,
  );
  await choose(page, ['Date,Minutes,Drilled', ...rows].join('\n'));
  await button(page, 'Import 40 sessions').click();
  await expect(shown(page, '40 sessions imported')).toBeVisible();
  await page.goto('/mastery');
  await expect(button(page, /^Kimura Level/)).toContainText(/Level 2 of 5.*Drilled/);
});
