import { expect, test } from 'vitest';
import { preview, refusalOf } from '../test/preview';

const file = (...dates: string[]) => ['Date\tMinutes', ...dates.map((date) => `${date}\t90`)].join('\n');
const datesOf = (text: string, options = {}) => preview(text, options).sessions.map(({ date }) => date);

test.each([
  '2026-03-13',
  '2026/3/13',
  '2026. 03. 13.',
  '20260313',
  '20260313T193000Z',
  '2026-03-13T23:30:00-08:00',
  '2026-03-13T00:30:00.000+0530',
  '2026-03-13 23:59:59 UTC',
  '2026-03-13 7:02 PM',
  '13/03/2026',
  '3/13/26',
  '13.3.26',
  '13.03.2026 19.30',
  '13/03/2026 à 19h30',
  'Fri 13/03/2026',
  'mar. 13/03/2026',
  '13-Mar-26',
  '13MAR2026',
  "13 Mar '26",
  'Mar 13, 2026, 7:02:11 PM',
  'Mar 13, 2026 at 7pm',
  'Friday, March 13th, 2026',
  'Fri Mar 13 2026 19:02:11 GMT+0100 (Central European Standard Time)',
  'Fri, 13 Mar 2026 19:02:11 +0100',
  'the 13th of March 2026',
  'Freitag, 13. März 2026',
  '13. Mrz 26',
  'vendredi 13 mars 2026',
  '13 de marzo de 2026',
  '13 de março de 2026',
  '13 mrt. 2026',
  '13 marca 2026 r.',
  '13. maaliskuuta 2026',
  '2026. március 13.',
  '13 марта 2026 г.',
  '2026年3月13日',
  '２０２６-０３-１３',
  '46094',
  '46094.99',
])('%s is 13 March 2026', (cell) => expect(datesOf(file(cell))).toEqual(['2026-03-13']));

test.each([
  ['mar, 7 abr 2026', '2026-04-07'],
  ['1er juil. 2026', '2026-07-01'],
  ['2 Sept 98', '1998-09-02'],
  ['29 Feb 2024', '2024-02-29'],
])('%s is %s', (cell, date) => expect(datesOf(file(cell))).toEqual([date]));

test.each([
  ['29 Feb 2026', 'invalid_date'],
  ['31/04/2026', 'invalid_date'],
  ['2 jui 2026', 'invalid_date'],
  ['2-4 March 2026', 'invalid_date'],
  ['March 2026', 'invalid_date'],
  ['0026-03-02', 'invalid_date'],
  ['1772478000', 'invalid_date'],
  ['2 March', 'missing_year'],
  ['13/3', 'missing_year'],
  ['', 'missing_date'],
])('"%s" is left out as %s', (cell, code) => {
  expect(preview(file('2026-03-01', cell)).problems).toMatchObject([{ row: 3, code }]);
});

test('one date that fits a single order settles the whole column', () => {
  expect(datesOf(file('03/04/2026', '13/04/2026'))).toEqual(['2026-04-03', '2026-04-13']);
  expect(datesOf(file('03/04/2026', '04/13/2026'))).toEqual(['2026-03-04', '2026-04-13']);
  expect(datesOf(file('03/03/2026', '2026-04-05'))).toEqual(['2026-03-03', '2026-04-05']);
});

test('asks about dates that read both ways, and shows each reading', () => {
  const text = file('03/03/2026', '03/04/2026');
  expect(refusalOf(text)).toMatchObject({
    code: 'ambiguous_date_order',
    row: 3,
    value: '03/04/2026',
    choices: [
      { answer: 'dmy', reading: '2026-04-03' },
      { answer: 'mdy', reading: '2026-03-04' },
    ],
  });
  expect(datesOf(text, { dateOrder: 'mdy' })).toEqual(['2026-03-03', '2026-03-04']);
});

test('asks when rows disagree, and leaves out those against the answer', () => {
  const text = file('13/04/2026', '04/14/2026', '05/04/2026');
  expect(refusalOf(text)).toMatchObject({ code: 'ambiguous_date_order', value: '05/04/2026' });
  expect(preview(text, { dateOrder: 'dmy' }).problems).toMatchObject([{ row: 3, code: 'invalid_date' }]);
});

test('asks when a two-digit year may come first', () => {
  const text = file('26-03-02', '26-03-04');
  expect(refusalOf(text).choices).toContainEqual({ answer: 'ymd', reading: '2026-03-02' });
  expect(datesOf(text, { dateOrder: 'ymd' })).toEqual(['2026-03-02', '2026-03-04']);
});
