import { expect, test } from 'vitest';
import { checkDraft } from './checkDraft';
import { blankSession, toDraftFields } from './draft';
import { recentPartners } from './partners';
import { usualChoices } from './usual';

const TODAY = '2027-01-06';
const giClass = { durationMin: 90, discipline: 'bjj', giType: 'gi', kind: 'class' } as const;
const openMat = { durationMin: 120, discipline: 'bjj', giType: 'nogi', kind: 'open_mat' } as const;
const check = (change: object) =>
  checkDraft({ ...toDraftFields(blankSession(TODAY, giClass)), ...change }, TODAY);

test.each(['90', ' 90 min', '1h 30m', '1,5 h', '1:30'])('reads "%s" as 90 minutes', (durationMin) => {
  expect(check({ durationMin }).content?.durationMin).toBe(90);
});

test.each([
  ['durationMin', '0', 'minutes_range'],
  ['durationMin', '601', 'minutes_range'],
  ['durationMin', '', 'minutes_range'],
  ['durationMin', 'long', 'minutes_range'],
  ['date', '2026-02-30', 'invalid_date'],
  ['date', '2027-01-07', 'future_date'],
])('refuses %s "%s"', (field, typed, code) => {
  expect(check({ [field]: typed })).toEqual({ content: null, errors: { [field]: { code } } });
});

test("the usual choices follow the weekday's habit, and otherwise the latest weeks", () => {
  const sessions = [
    ...['2027-01-05', '2027-01-04', '2026-12-31'].map((date) => ({ date, ...giClass })),
    ...['2026-12-30', '2026-12-23'].map((date) => ({ date, ...openMat })),
  ];
  expect(usualChoices(sessions, TODAY, 'bjj')).toEqual(openMat);
  expect(usualChoices(sessions, '2027-01-08', 'bjj')).toEqual(giClass);
  expect(usualChoices([], TODAY, 'boxing')).toMatchObject({ discipline: 'boxing', giType: null });
});

test('names that differ in case or spacing are one partner', () => {
  const rounds = ['ana  silva', 'Bo', null, 'Ana Silva'].map((partnerName) => ({
    partnerUserId: null,
    partnerName,
  }));
  expect(recentPartners([{ rounds }], 5).map(({ partnerName }) => partnerName)).toEqual(['Ana Silva', 'Bo']);
});
