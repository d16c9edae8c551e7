import type { Page } from '@playwright/test';
import { starterId } from '../domain/src/learn/catalogue';
import { SETTINGS_ID } from '../domain/src/progress/vocabulary';
import { record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, expectNothingClipped, radio, shown } from './support/screen';

const triangle = starterId('triangle');
const log = () => [
  record('session', {
    date: '2026-07-29',
    durationMin: 90,
    giType: 'gi',
    intensity: 4,
    notes: 'Hips first, then the grips.',
    techniqueIds: [triangle],
    rounds: [{ partnerName: 'João', minutes: 5, subsFor: [starterId('rear_naked_choke')] }],
  }),
  record('session', {
    date: '2026-07-28',
    durationMin: 60,
    giType: 'nogi',
    kind: 'open_mat',
    rounds: [{ partnerName: 'Partner B', subsAgainst: [triangle] }],
  }),
  record('session', { date: '2026-07-05', durationMin: 45, discipline: 'judo' }),
  record('session', { date: '2026-03-02', durationMin: 30, discipline: 'wrestling', kind: 'drilling' }),
  record('session', { date: '2025-12-31', durationMin: 120, discipline: 'boxing' }),
];
const ALL = ['Gi class', 'No-gi open mat', 'Judo class', 'Wrestling drilling', 'Boxing class'];

const card = (page: Page, title: string) => button(page, new RegExp(`^${title}`));
const searchBox = (page: Page) => page.getByRole('textbox', { name: /^Search/ });

/** The list reuses its rows, so their order on screen is not their order in the page. */
const expectListed = (page: Page, titles: string[]) =>
  expect
    .poll(() =>
      button(page, /^Delete .+, /).evaluateAll((buttons) =>
        buttons
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((each) => /^Delete (.+?),/.exec(each.ariaLabel!)![1]),
      ),
    )
    .toEqual(titles);

test.beforeEach(async ({ athlete, page }) => {
  await athlete.seed(log());
  await page.clock.install({ time: new Date('2026-07-29T20:00:00Z') });
});

test('lists by month, and searches notes, partners and techniques', async ({ athlete, page }) => {
  await athlete.open(page, '/history');
  await expectListed(page, ALL);
  await expect(shown(page, '3 sessions · 3.3 h')).toBeVisible();
  await expect(card(page, 'Gi class')).toContainText('Synced');
  for (const [query, titles] of Object.entries({
    GRIPS: ['Gi class'],
    'partner b': ['No-gi open mat'],
    joao: ['Gi class'],
    triangle: ['Gi class', 'No-gi open mat'],
    'mata leão': ['Gi class'],
    zzz: [],
  })) {
    await searchBox(page).fill(query);
    await expectListed(page, titles);
  }
  await button(page, 'Show all sessions').click();
  await expectListed(page, ALL);
});

test('filters by range, discipline, gi, kind and dates', async ({ athlete, page }) => {
  await athlete.open(page, '/history');
  for (const [range, count] of Object.entries({ Week: 2, Month: 3, Year: 4, All: 5 })) {
    await radio(page, range).click();
    await expectListed(page, ALL.slice(0, count));
  }
  for (const [choice, title] of Object.entries({
    Judo: 'Judo class',
    'No-gi': 'No-gi open mat',
    Drilling: 'Wrestling drilling',
  })) {
    await button(page, 'Filters').click();
    await radio(page, choice).click();
    await button(page, 'Show 1 session').click();
    await expectListed(page, [title]);
    await button(page, `Remove ${choice}`).click();
  }
  await button(page, 'Filters').click();
  await button(page, 'To: Pick…').click();
  await page.getByLabel('To', { exact: true }).fill('2026-03-02');
  await button(page, 'Show 2 sessions').click();
  await expectListed(page, ALL.slice(3));
});

test('a link presets filters, each of which can be removed', async ({ athlete, page }) => {
  await athlete.open(
    page,
    `/history?technique=${triangle}&partner=name:partnerb&discipline=bjj&from=2026-07-01&to=2026-07-31`,
  );
  await expectListed(page, ['No-gi open mat']);
  await button(page, 'Remove With Partner B').click();
  await expectListed(page, ALL.slice(0, 2));
  await button(page, /^Remove Triangle/).click();
  await button(page, 'Remove BJJ').click();
  await expectListed(page, ALL.slice(0, 3));
  await page.goto('/history?from=2026-02-31&to=soon&discipline=chess');
  await expectListed(page, ALL);
});

test('the calendar follows the week start and shows a day', async ({ athlete, page }) => {
  await athlete.seed([record('settings', { weekStart: 0 }, SETTINGS_ID)]);
  await athlete.open(page, '/history');
  await expectListed(page, ALL);
  await button(page, 'Show calendar').click();
  const sunday = button(page, /^Sunday,? 5 July 2026, 1 session$/);
  const monday = button(page, /^Monday,? 6 July 2026, no sessions$/);
  expect((await sunday.boundingBox())!.y).toBe((await monday.boundingBox())!.y);
  await sunday.click();
  await expectListed(page, ['Judo class']);
  await monday.click();
  await expect(shown(page, 'No sessions on 6 Jul 2026')).toBeVisible();
  await button(page, 'Previous year').click();
  await expectListed(page, ['Boxing class']);
});

test('a swipe deletes without opening the session, and undo brings it back whole', async ({
  athlete,
  page,
}) => {
  const contents = async () =>
    (await athlete.stored())
      .map(({ editId, ancestors, updatedAt, ...content }) => content)
      .sort((a, b) => a.date.localeCompare(b.date));
  const before = await contents();
  await athlete.open(page, '/history');
  await expectListed(page, ALL);
  const { y } = (await card(page, 'Gi class').boundingBox())!;
  await page.mouse.move(300, y + 70);
  await page.mouse.down();
  await page.mouse.move(150, y + 70, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Delete').click();
  await expectListed(page, ALL.slice(1));
  await expect(button(page, 'Delete')).toHaveCount(0);
  await expect.poll(contents).toHaveLength(4);
  await button(page, 'Undo').click();
  await expectListed(page, ALL);
  await expect.poll(contents).toEqual(before);
  await card(page, 'Gi class').click();
  await expect(page).toHaveURL(/\/session\//);
});

test('a session shows in full, and deleting it there returns to the same search', async ({
  athlete,
  page,
}) => {
  await athlete.open(page, '/history');
  await searchBox(page).fill('triangle');
  await card(page, 'Gi class').click();
  await expect(page.getByText('+9')).toBeVisible();
  await expect(button(page, /^Sessions with Triangle/)).toBeVisible();
  await expect(page.getByText(/▲ Rear naked choke/)).toBeVisible();
  await button(page, 'Delete session').click();
  await expectListed(page, ['No-gi open mat']);
  await button(page, 'Undo').click();
  await expectListed(page, ALL.slice(0, 2));
});

test('a session deleted on one device goes on both', async ({ athlete, page, newDevice }) => {
  const other = await athlete.open(await newDevice(), '/history');
  await expectListed(other, ALL);
  await athlete.open(page, '/history');
  await button(page, /^Delete Gi class/).click();
  await expect.poll(() => athlete.stored()).toHaveLength(4);
  await other.reload();
  await expectListed(other, ALL.slice(1));
});

test('dates logged in London stay put in Los Angeles', async ({ athlete, newDevice }) => {
  const page = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: new Date('2026-07-28T23:30:00-07:00') });
  await athlete.open(page, '/history');
  await expect(card(page, 'Gi class')).toContainText(/Wed,? 29 Jul/);
  await expect(card(page, 'No-gi open mat')).toContainText(/Tue,? 28 Jul/);
});

test('every view is accessible and unclipped at 320 points', async ({ athlete, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await athlete.open(page, '/history');
  const check = async (sign: string | RegExp) => {
    await expect(button(page, sign)).toBeVisible();
    await expectAccessible(page);
    await expectNothingClipped(page);
  };
  await check(/^Delete Gi class/);
  await button(page, 'Filters').click();
  await check('Show 5 sessions');
  await button(page, 'Close').click();
  await button(page, 'Show calendar').click();
  await check('Previous month');
  await card(page, 'Gi class').click();
  await check('Repeat');
});
