import { expect, test } from 'vitest';
import { column, preview, refusalOf } from '../test/preview';

const minutesOf = (text: string, options = {}) =>
  preview(text, options).sessions.map((session) => session.durationMin);

test.each([
  '90',
  '90.0',
  '89,5',
  '90 min',
  '90mins',
  "90'",
  '90 Minuten',
  '~90',
  '1h 30m',
  '1h30',
  '1h30min',
  '1 hr, 30 min',
  '1 hour and 30 minutes',
  '1,5 Std.',
  '1.5h',
  '1½ h',
  '1 1/2 hours',
  '1 ч 30 мин',
  '1:30',
  '1:30 h',
  '01:30:00',
  '01:29:30',
  '01:30:00.4',
  '90:00 min',
  '5400 s',
  '5,400 s',
  'PT1H30M',
  '1h:30m',
  '18:00-19:30',
  '6–7:30pm',
  '23:00 - 00:30',
  '11:30 to 1:00',
])('%s is 90 minutes', (cell) => expect(minutesOf(column('Duration', cell))).toEqual([90]));

test.each([
  ['Hours', '1,5'],
  ['Mat hours', '1.500'],
  ['Duration (h)', '1.5'],
  ['duration_hours', '1.5'],
  ['durationMin', '90'],
  ['Time (s)', '5400'],
  ['Elapsed Time', '5400'],
  ['Seconds', '5,400'],
  ['Dauer in Minuten', '90'],
  ['Durée (hh:mm)', '1:30'],
  ['Duration (mm:ss)', '90:00'],
  ['Minutes', '1:30'],
  ['Session length', '90'],
  ['Длительность', '90'],
])('under "%s", %s is 90 minutes', (header, cell) => expect(minutesOf(column(header, cell))).toEqual([90]));

test.each([
  [['1.5', '2', '1'], 'hours', [90, 120, 60]],
  [['480', '540'], 'seconds', [8, 9]],
  [['5,400', '3,600'], 'seconds', [90, 60]],
  [['45:10', '1:28:40', '9:40'], 'minutes', [45, 89, 10]],
])('asks about %j, and reads it in %s', (cells, durationUnit, minutes) => {
  const text = column('Duration', ...cells);
  const { code, choices } = refusalOf(text);
  expect(code).toBe('ambiguous_duration_unit');
  expect(choices.map(({ answer }: any) => answer)).toContain(durationUnit);
  expect(minutesOf(text, { durationUnit })).toEqual(minutes);
});

test('an answer about bare numbers leaves 1:15 and stated units alone', () => {
  expect(minutesOf(column('Duration', '5', '1:15', '2h'), { durationUnit: 'minutes' })).toEqual([5, 75, 120]);
});

test.each([
  ['0', 'duration_range'],
  ['-60', 'duration_range'],
  ['601', 'duration_range'],
  ['1.5', 'unclear_duration'],
  ['60-90', 'invalid_duration'],
  ['1:75', 'invalid_duration'],
  ['5 km', 'invalid_duration'],
  ['#DIV/0!', 'invalid_duration'],
  ['--', 'missing_duration'],
])('among minutes, %s is left out as %s', (cell, code) => {
  expect(preview(column('Duration', '60', '90', cell)).problems).toMatchObject([{ row: 4, code }]);
});

test.each([
  ['Start\tEnd', '18:00\t19:30'],
  ['Von\tBis', '18.00 Uhr\t19.30 Uhr'],
  ['Début\tFin', '18h\t19h30'],
  ['Start time\tEnd time', '11:30 AM\t1:00 PM'],
  ['Time\tEnd', '23:30\t01:00'],
  ['Time\tDuration', '07:00\t90'],
  ['Start\tEnd\tMinutes', '18:00\t19:30\t'],
  ['Hours\tMinutes', '1\t30'],
  ['Hours\tMinutes', '1.5\t90'],
  ['Minutes\tMinutes', '\t90'],
])('"%s" with "%s" is 90 minutes', (headers, cells) =>
  expect(minutesOf(column(headers, cells))).toEqual([90]),
);

test('a session across midnight and a clock change keeps its day and its true length', () => {
  const text = 'Start,End\n2026-03-28 23:30:00 +0100,2026-03-29 03:30:00 +0200';
  expect(preview(text).sessions).toMatchObject([{ date: '2026-03-28', durationMin: 180 }]);
});
