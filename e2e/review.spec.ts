import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { SETTINGS_ID } from '../domain/src/progress/vocabulary';
import { record, type Athlete } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, expectNothingClipped, shown } from './support/screen';

const session = { date: '2026-07-29', durationMin: 90, giType: 'gi', notes: 'As first written' };
const notesOf = async (athlete: Athlete) => (await athlete.stored()).map(({ notes }) => notes).sort();

async function editNotes(page: Page, notes: string) {
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await button(page, /^Save/).click();
  await expect(button(page, 'Delete session')).toBeVisible();
}

/** Opens one session in two browsers. The first edits it, and its edit is held back from the server. */
async function editApart(athlete: Athlete, first: Page, second: Page) {
  const seeded = record('session', session);
  await athlete.seed([seeded]);
  for (const page of [first, second]) {
    await athlete.open(page, `/session/${seeded.id}`);
    await expect(shown(page, 'Synced')).toBeVisible();
  }
  await first.context().route('**/api/**', (route) => route.abort());
  await editNotes(first, 'Keep the left elbow in');
  await expect(shown(first, /^Local$/)).toBeVisible();
  return {
    id: seeded.id,
    async reconnect() {
      await first.context().unrouteAll();
      await first.goto('/history');
      await button(first, '1 record needs your review').click();
    },
  };
}

for (const [choice, kept] of Object.entries({
  'Keep A': ['Keep the right elbow in'],
  'Keep B': ['Keep the left elbow in'],
  'Keep both': ['Keep the left elbow in', 'Keep the right elbow in'],
})) {
  test(`a conflict between two browsers is settled by "${choice}"`, async ({ athlete, page, newDevice }) => {
    const other = await newDevice();
    const { id, reconnect } = await editApart(athlete, page, other);
    await editNotes(other, 'Keep the right elbow in');
    await expect.poll(() => notesOf(athlete)).toEqual(['Keep the right elbow in']);
    await reconnect();
    await expect(shown(page, 'Notes · differs')).toBeVisible();
    await expect(page.getByText('left', { exact: true })).toHaveCSS('text-decoration-line', 'underline');
    await button(page, choice).click();
    await expect(shown(page, 'Nothing to review')).toBeVisible();
    await expect.poll(() => notesOf(athlete)).toEqual(kept);
    await expect.poll(async () => (await athlete.api('GET', `/sessions/${id}`)).syncState).toBe('synced');
    await other.goto('/history');
    for (const notes of kept) await expect(shown(other, notes)).toBeVisible();
  });
}

test('an edit survives a later delete on another device', async ({ athlete, page, newDevice }) => {
  const other = await newDevice();
  const { reconnect } = await editApart(athlete, page, other);
  await button(other, 'Delete session').click();
  await expect.poll(() => notesOf(athlete)).toEqual([]);
  await reconnect();
  await expect(button(page, 'Keep deleted')).toBeVisible();
  await expect(button(page, 'Keep both')).toHaveCount(0);
  await button(page, 'Keep B').click();
  await expect.poll(() => notesOf(athlete)).toEqual(['Keep the left elbow in']);
});

test('three copies and other records read at 320 points, and a choice can be undone', async ({
  athlete,
  page,
}) => {
  const id = randomUUID();
  await athlete.seed([
    ...[60, 75, 90].map((durationMin) =>
      record(
        'session',
        { ...session, durationMin, rounds: [{ partnerName: 'Partner A', minutes: durationMin / 15 }] },
        id,
      ),
    ),
    ...[2, 4].map((weeklyTarget) => record('settings', { weeklyTarget }, SETTINGS_ID)),
  ]);
  await page.setViewportSize({ width: 320, height: 568 });
  await athlete.open(page, '/review');
  await expect(button(page, 'Keep all 3')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Training settings' }).getByRole('button')).toHaveText([
    'Keep A',
    'Keep B',
  ]);
  await expectAccessible(page);
  await expectNothingClipped(page);

  const conflicts = async () => (await athlete.api('GET', `/sessions/${id}`)).conflicts;
  await button(page, 'Keep C').click();
  await expect.poll(conflicts).toHaveLength(0);
  await button(page, 'Undo').click();
  await expect.poll(conflicts).toHaveLength(2);
  await button(page, 'Keep all 3').click();
  await expect
    .poll(async () => (await athlete.stored()).map(({ durationMin }) => durationMin).sort())
    .toEqual([60, 75, 90]);
});

test('a refused session says why, and can be sent again', async ({ athlete, page }) => {
  const seeded = record('session', session);
  await athlete.seed([seeded]);
  await athlete.open(page, `/session/${seeded.id}`);
  // Spoils the edit on its way, so that the real server refuses it.
  await page.context().route('**/api/sessions/*', (route) =>
    route.continue({
      postData: route.request().postData()?.replace('"durationMin":90', '"durationMin":900'),
    }),
  );
  await editNotes(page, 'Second thoughts');
  await expect(shown(page, /Something in it is not valid/)).toBeVisible();
  await page.context().unrouteAll();
  await page.goto('/review');
  await button(page, 'Try again').click();
  await expect.poll(() => notesOf(athlete)).toEqual(['Second thoughts']);
});
