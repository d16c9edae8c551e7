import { starterId } from '@hub/domain/learn/catalogue';
import { SETTINGS_ID } from '@hub/domain/progress/vocabulary';
import { generateLog } from '../bench/generateLog';
import { Athlete, record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { eveningOf, figure, group, link, scrollToEnd, session } from './support/progress';
import { button, expectAccessible, expectNothingClipped, radio, shown } from './support/screen';

const TODAY = '2027-01-06';

test('each range is held against the same stretch before, and earlier periods are a step away', async ({
  page,
  athlete,
}) => {
  await athlete.seed([
    session(TODAY, { durationMin: 90 }),
    session('2027-01-04', { discipline: 'judo' }),
    session('2027-01-01', { durationMin: 120 }),
    session('2026-12-29', { durationMin: 30 }),
  ]);
  await eveningOf(page, TODAY);
  await athlete.open(page);
  await expect(figure(page, 'hours')).toHaveText('2.5');
  // Friday the 1st lies past the same three days of last week.
  await expect(figure(page, 'hours-tile')).toContainText('▲ 2');
  await expect(figure(page, 'points-tile')).toContainText(/\+15.*30 in all/);

  await button(page, 'Earlier period').click();
  await expect(figure(page, 'sessions')).toHaveText('2');
  await expect(button(page, 'Earlier period')).toBeDisabled();
  await radio(page, 'Year').click();
  await expect(figure(page, 'hours')).toHaveText('4.5');
  await radio(page, 'All').click();
  await expect(figure(page, 'hours')).toHaveText('5');
  await radio(page, 'Judo').click();
  await expect(figure(page, 'hours')).toHaveText('1');
});

test('the streak and the week move on at midnight', async ({ page, athlete }) => {
  await athlete.seed([session('2027-01-07'), session('2027-01-08')]);
  await page.clock.install({ time: new Date('2027-01-10T23:55:00Z') });
  await athlete.open(page);
  await expect(figure(page, 'streak')).toHaveText('2');
  await expect(figure(page, 'hours')).toHaveText('2');
  await expect(page.getByRole('img', { name: /9 Jan: rest day/ })).toBeVisible();

  await page.clock.fastForward('06:00');
  await expect(figure(page, 'streak')).toHaveText('0');
  await expect(figure(page, 'hours')).toHaveText('0');
  await expect(page.getByRole('img', { name: /11 Jan: still open/ })).toBeVisible();
});

for (const { weekStart, week, hours, sessions } of [
  { weekStart: 1, week: '28 Dec – 3 Jan', hours: '1.5', sessions: 2 },
  { weekStart: 0, week: '3 Jan – 9 Jan', hours: '0.5', sessions: 1 },
]) {
  test(`Sunday 3 January 2027 lies in the week ${week} on every card and chart`, async ({
    page,
    athlete,
  }) => {
    await athlete.seed([
      record('settings', { weekStart }, SETTINGS_ID),
      session('2027-01-02'),
      session('2027-01-03', { durationMin: 30 }),
    ]);
    await eveningOf(page, '2027-01-03');
    await athlete.open(page);
    await expect(figure(page, 'hours')).toHaveText(hours);
    await expect(shown(page, `${sessions} of 2 this week`)).toBeVisible();
    const place = weekStart === 0 ? 0 : 6;
    const strip = page.getByRole('img', { name: /^\w{3},? \d+ \w{3}: / });
    await expect(strip.nth(place)).toHaveAccessibleName(/3 Jan: trained/);
    await scrollToEnd(page);
    await expect(group(page, 'Hours per week')).toContainText(
      new RegExp(`${week} · ${sessions} sessions?Gi ${hours} h`),
    );
    await expect(group(page, 'Training load')).toContainText(
      new RegExp(`${week} · ${sessions} sessions?Load ${Number(hours) * 180}`),
    );

    const calendar = group(page, 'Training calendar');
    await button(page, 'Training calendar: earlier').click();
    await expect(calendar).toContainText('2 Jan · 1 session');
    const { width, height } = (await calendar.getByRole('img').first().boundingBox())!;
    const row = (height - 20) / 7;
    await calendar
      .getByRole('img')
      .first()
      .click({ position: { x: width - 8, y: 20 + row * (place + 0.5) } });
    await expect(calendar).toContainText('3 Jan · 1 session30 min');
  });
}

test('a tapped bar and a hint lead to their sessions', async ({ page, athlete }) => {
  const subsAgainst = Array(3).fill(starterId('guillotine'));
  await athlete.seed([
    session(TODAY, { rounds: [{ subsAgainst }] }),
    session('2026-12-30', { durationMin: 45, giType: 'nogi' }),
  ]);
  await eveningOf(page, TODAY);
  await athlete.open(page);
  const chart = group(page, 'Hours per week');
  const plot = chart.getByRole('img', { name: /28 Dec – 3 Jan: No-gi 0.8 h/ });
  const { width } = (await plot.boundingBox())!;
  await plot.click({ position: { x: width - 38, y: 80 } });
  await chart.getByRole('link', { name: /28 Dec – 3 Jan · 1 session/ }).click();
  await expect(page).toHaveURL(/history\?from=2026-12-28&to=2027-01-03$/);
  await page.goBack();

  await link(page, /Guillotine caught you 3 times in 30 days. Try drilling/).click();
  await expect(page).toHaveURL(new RegExp(`history.*technique=${starterId('guillotine')}`));
});

test('a striker sees rounds, and nothing about submissions', async ({ page, server }) => {
  const boxer = await Athlete.register(server.url, { disciplines: ['boxing'] });
  await boxer.seed([
    session(TODAY, { discipline: 'boxing', giType: null, rounds: [{ partnerName: 'Jo' }, {}] }),
  ]);
  await eveningOf(page, TODAY);
  await boxer.open(page);
  await expect(figure(page, 'rounds')).toHaveText('2');
  await scrollToEnd(page);
  await expect(shown(page, /\bsub(s|mission)/i)).toHaveCount(0);
  await button(page, /^Sparring/).click();
  await expect(button(page, /^Jo/)).toContainText('1 round');
  await expect(shown(page, /\bsub(s|mission)/i)).toHaveCount(0);
});

for (const sessions of [0, 1, 1500]) {
  test(`with ${sessions} sessions, every Train screen is accessible and fits 320 points`, async ({
    page,
    athlete,
  }) => {
    await athlete.seed(generateLog({ sessions, today: TODAY, seed: 1 }));
    await page.setViewportSize({ width: 320, height: 568 });
    await eveningOf(page, TODAY);
    await athlete.open(page);
    if (sessions > 0) await radio(page, 'Year').click();
    await scrollToEnd(page);
    await expectAccessible(page);
    await expectNothingClipped(page);
    for (const route of [
      'goals',
      'edit-goal',
      'badges',
      'mastery',
      'sparring',
      'journey',
      'edit-promotion',
      'edit-prior-hours',
    ]) {
      await test.step(route, async () => {
        await page.goto(`/${route}`);
        await page.getByRole('heading', { level: 1 }).waitFor();
        await expectAccessible(page);
        await expectNothingClipped(page);
      });
    }
  });
}
