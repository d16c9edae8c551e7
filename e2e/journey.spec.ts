import { expect, test } from './support/fixtures';
import { eveningOf, figure, session } from './support/progress';
import { button, radio, shown } from './support/screen';

test('a promotion splits the hours and sets the rank, and earlier hours earn no points', async ({
  page,
  athlete,
}) => {
  await athlete.seed([session('2026-11-01'), session('2026-12-01', { durationMin: 120 })]);
  await eveningOf(page, '2027-01-06');
  await athlete.open(page, '/journey');
  await button(page, 'Add a promotion').click();
  await radio(page, 'Blue').click();
  await page.getByLabel('Date').fill('2027-02-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pick today or an earlier day.')).toBeVisible();
  await page.getByLabel('Date').fill('2026-12-01');
  await button(page, 'Save').click();
  await expect(button(page, /^Blue belt/)).toContainText('2 h at this rank');

  await button(page, /^Hours before the log/).click();
  await page.getByLabel('Hours before the log').fill('250,5');
  await button(page, 'Save').click();
  await expect(figure(page, 'lifetime-hours')).toHaveText('253.5');

  await button(page, 'Back').click();
  await expect(figure(page, 'points-tile')).toContainText('18 in all');
  await expect(shown(page, 'Blue belt')).toBeVisible();
});
