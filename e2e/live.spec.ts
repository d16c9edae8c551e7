import { starterId } from '@hub/domain/learn/catalogue';
import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import type { Page } from '@playwright/test';
import { record, type Athlete } from './support/Athlete';
import { expect, test } from './support/fixtures';
import {
  button,
  expectAccessible,
  expectNothingClipped,
  radio,
  shown,
  whenInstalled,
} from './support/screen';

const LATE_EVENING = Date.parse('2025-03-04T23:30:00Z');

const setMinute = (page: Page, minute: number) => page.clock.setFixedTime(LATE_EVENING + minute * 60_000);
const digits = (page: Page) => page.getByRole('timer');

/** Opens the live screen at 23:30, for an athlete who has trained with Ana and Ben. */
async function openLive(page: Page, athlete: Athlete) {
  const rounds = [{ partnerName: 'Ben' }, { partnerName: 'Ana' }];
  await athlete.seed([record('session', { date: '2025-03-01', durationMin: 90, giType: 'nogi', rounds })]);
  await setMinute(page, 0);
  await athlete.open(page, '/live');
}

async function savedSession(page: Page, athlete: Athlete) {
  await button(page, 'Save session').click();
  await expect.poll(() => athlete.stored()).toHaveLength(2);
  return (await athlete.stored()).find(({ date }) => date !== '2025-03-01');
}

test('rounds outlive reloads with no network, and 23:30 to 00:30 is 60 minutes on the first day', async ({
  page,
  context,
  athlete,
}) => {
  await openLive(page, athlete);
  await button(page, 'Start round 1').click();
  await expect(digits(page)).toHaveText('5:00');
  await radio(page, 'Ana').click();
  await whenInstalled(page);
  await context.setOffline(true);

  await setMinute(page, 2);
  await page.reload();
  await expect(digits(page)).toHaveText('3:00');
  await expect(radio(page, 'Ana')).toBeChecked();

  await setMinute(page, 5.5);
  await expect(digits(page)).toHaveText('0:30');
  await button(page, /I got a sub/).click();
  await radio(page, 'Triangle').click();
  await button(page, /I tapped/).click();
  await button(page, /I tapped/).click();
  await button(page, 'Undo sub').click();
  await expect(button(page, '1 I tapped')).toBeVisible();

  await setMinute(page, 13);
  await button(page, /^02 Round 2/).click();
  await button(page, 'Add a partner').click();
  await page.getByRole('dialog').getByRole('textbox').fill(' Chloé ');
  await button(page, 'Done').click();
  await button(page, 'Pause').click();

  await setMinute(page, 60);
  await expect(shown(page, 'Live · 1:00:00 on the mat')).toBeVisible();
  await expect(digits(page)).toHaveText('4:00');
  await expectAccessible(page);
  await button(page, 'Finish').click();
  await button(page, 'Save session').waitFor();
  await context.setOffline(false);
  await page.reload();

  expect(await savedSession(page, athlete)).toMatchObject({
    date: '2025-03-04',
    durationMin: 60,
    giType: 'nogi',
    rounds: [
      {
        partnerName: 'Ana',
        minutes: 5,
        subsFor: [starterId('triangle')],
        subsAgainst: [UNSPECIFIED_TECHNIQUE_ID],
      },
      { partnerName: 'Chloé', minutes: 5 },
      { partnerName: null, minutes: 1 },
    ],
  });
  await expect(button(page, /^Live session/)).toBeHidden();
});

test('a session left running overnight asks for its real length', async ({ page, athlete }) => {
  await openLive(page, athlete);
  await button(page, 'Start round 1').click();
  await setMinute(page, 8);
  await shown(page, 'Round 2 partner').waitFor();
  await radio(page, 'Ben').click();
  await button(page, 'Close').click();
  await expect(button(page, /^Live session running/)).toBeVisible();

  await setMinute(page, 11 * 60);
  await page.reload();
  await button(page, /^Live session left running/).click();
  await expectAccessible(page);
  await expect(button(page, 'I am still training')).toBeHidden();
  const length = page.getByRole('textbox', { name: 'Real length in minutes' });
  await length.fill('700');
  await button(page, 'Finish').click();
  await expect(shown(page, 'Enter 1 to 600 minutes.')).toBeVisible();
  await length.fill('75');
  await button(page, 'Finish').click();

  expect(await savedSession(page, athlete)).toMatchObject({
    date: '2025-03-04',
    durationMin: 75,
    rounds: [{ partnerName: null }, { partnerName: 'Ben' }],
  });
});

test('finishing can be taken back, and leaves another draft alone', async ({ page, athlete }) => {
  await athlete.open(page, '/log');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Morning drills');
  await button(page, /live/i).click();
  await button(page, 'Start round 1').click();
  await button(page, /I got a sub/).click();
  await button(page, 'Finish').click();
  await button(page, 'Undo').last().click();
  await expect(button(page, '1 I got a sub')).toBeVisible();

  await button(page, 'Finish').click();
  await button(page, 'Save session').click();
  await expect.poll(() => athlete.stored()).toMatchObject([{ notes: '' }]);
  await page.goto('/log');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Morning drills');
});

test('the bell strikes once to start a round and three times to end it, but never late', async ({
  page,
  athlete,
}) => {
  await page.addInitScript(() => {
    const signals = Object.assign(window, { strikes: 0, buzzes: 0 });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void signals.strikes++);
    };
    navigator.vibrate = (pattern) => !!(pattern >= 300 && ++signals.buzzes);
  });
  const signals = () => page.evaluate(() => [(window as any).strikes, (window as any).buzzes]);
  await openLive(page, athlete);
  await button(page, 'Start round 1').click();
  await expect.poll(signals).toEqual([1, 1]);
  await setMinute(page, 5);
  await expect.poll(signals).toEqual([4, 2]);
  await setMinute(page, 8);
  await expect(digits(page)).toHaveText('3:00');
  expect(await signals()).toEqual([4, 2]);
});

test('on a small phone, a boxer sets a length, sees no submissions, and discards', async ({
  page,
  athlete,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLive(page, athlete);
  await radio(page, 'Boxing').click();
  await expect(radio(page, '3:00')).toBeChecked();
  await page.getByLabel('Round minutes').fill('99');
  await expect(shown(page, 'Enter 0:10 to 1:00:00.')).toBeVisible();
  await page.getByLabel('Round minutes').fill('2,5');
  await expectAccessible(page);
  await button(page, 'Start round 1').click();
  await expect(digits(page)).toHaveText('2:30');
  await expect(button(page, /I got a sub/)).toBeHidden();
  await expectNothingClipped(page);

  await button(page, 'Timer options').click();
  await button(page, 'Discard session').click();
  await button(page, 'Discard').click();
  await button(page, 'Start round 1').waitFor();
  await page.reload();
  await expect(button(page, 'Start round 1')).toBeVisible();
});
