import { record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { eveningOf, figure, group, link, session } from './support/progress';
import { button, radio, shown } from './support/screen';

const TODAY = '2027-01-06';

test.beforeEach(({ page }) => eveningOf(page, TODAY));

test('a goal is made, falls behind, is met, and is deleted with its points', async ({ page, athlete }) => {
  await athlete.seed([session(TODAY, { durationMin: 90 }), session('2027-01-02', { durationMin: 30 })]);
  await athlete.open(page, '/goals');
  await button(page, 'New goal').click();
  await page.getByLabel('Target', { exact: true }).fill('2,5');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a whole number.')).toBeVisible();
  await page.getByLabel('Target', { exact: true }).fill('10');
  await page.getByLabel('Deadline').fill('2027-01-05');
  await button(page, 'Save').click();
  await expect(shown(page, 'This cannot be before the start.')).toBeVisible();
  await page.getByLabel('Deadline').fill('2027-01-10');
  await button(page, 'Save').click();
  const goal = button(page, /hours by 10 Jan/);
  await expect(goal).toContainText('1.5 of 10On pace · 5 days left');

  await goal.click();
  await page.getByLabel('Start').fill('2027-01-01');
  await button(page, 'Save').click();
  await expect(goal).toContainText('2 of 10Behind');

  await goal.click();
  await page.getByLabel('Target', { exact: true }).fill('2');
  await button(page, 'Save').click();
  await expect(goal).toContainText('Met 6 Jan');
  const points = async () => (await athlete.api('GET', `/me/stats?today=${TODAY}&weekStart=1`)).points;
  await expect.poll(points).toBe(32);

  await goal.click();
  await page.getByLabel('Target', { exact: true }).fill('7');
  await button(page, 'Delete goal').click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
  await button(page, 'Undo').click();
  await goal.click();
  await button(page, 'Delete goal').click();
  await expect.poll(points).toBe(12);
});

test('a mastery goal needs a technique, and is met by a level set by hand', async ({ page, athlete }) => {
  await athlete.open(page, '/goals');
  await button(page, 'New goal').click();
  await radio(page, 'Mastery').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await button(page, /Pick a technique/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('rnc');
  await page.getByRole('dialog').getByText('Rear naked choke', { exact: true }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Rear naked choke to level 3/)).toContainText('0 of 3');

  await page.goto('/mastery');
  await button(page, /^Rear naked choke Level 0/).click();
  await radio(page, '3').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Rear naked choke Level 3/)).toBeVisible();
  await page.goto('/goals');
  await expect(button(page, /^Rear naked choke to level 3/)).toContainText('Met 6 Jan');
});

test('the weekly streak follows the target that the athlete sets', async ({ page, athlete }) => {
  await athlete.seed(['2026-12-22', '2026-12-29', '2026-12-31'].map((date) => session(date)));
  await athlete.open(page);
  await link(page, /^1 week on target/).click();
  await button(page, 'Lower the weekly target').click();
  await expect(shown(page, '1 session a week')).toBeVisible();
  await button(page, 'Back').click();
  await expect(link(page, /^2 weeks on target/)).toContainText('0 of 1 this week');
});

test('badges show when they were earned, or how near they are', async ({ page, athlete }) => {
  await athlete.seed([
    ...['2027-01-02', '2027-01-03', '2027-01-05'].map((date) => session(date)),
    record('goal', { metric: 'sessions', target: 2, startDate: '2027-01-01', deadline: '2027-01-04' }),
  ]);
  await athlete.open(page);
  await figure(page, 'points-tile').click();
  await expect(figure(page, 'total-points')).toHaveText('38');
  await expect(shown(page, '1 goal met · 20 each')).toBeVisible();
  await expect(group(page, 'First session')).toContainText('Earned 2 Jan 2027');
  await expect(group(page, 'Goal getter')).toContainText('Earned 3 Jan 2027');
  await expect(group(page, '3-day streak')).toContainText('Earned 5 Jan 2027');
  await expect(group(page, '10 hours')).toContainText('3 of 10Log 10 hours on the mat');
});
