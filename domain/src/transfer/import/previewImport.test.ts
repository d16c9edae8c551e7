import { describe, expect, test } from 'vitest';
import { starterId } from '../../learn/catalogue';
import { UNSPECIFIED_TECHNIQUE_ID } from '../../learn/vocabulary';
import { sessionBodySchema } from '../../sync/protocol';
import { column, preview, refusalOf } from '../test/preview';

const sessionsOf = (headers: string, ...rows: string[]) =>
  preview(column(`Minutes\t${headers}`, ...rows.map((cells) => `90\t${cells}`)));

describe('finding the table', () => {
  test.each([
    ['title rows', 'Training log, 2026\nExported,2026-04-01\n\nDate;Hours\n2026-03-02;1,5'],
    ['a row of units', 'Date,Duration\n,(h)\n2026-03-02,1.5'],
    ['a total', 'Date,Time\n2026-03-02,1:30\nTotal,45:10'],
    ['a repeated header', 'Date,Minutes\nDate,Minutes\n2026-03-02,90'],
    ['mixed line ends', 'Date|Minutes\r\n\n2026-03-02|"90"\r\n'],
    ['old Mac line ends', 'Date,Minutes\r2026-03-02,90\r'],
    ['a weekday column first', 'Day,Date,Minutes\nMon,2026-03-02,90'],
    ['an unknown name for the date', 'Wann?,Dauer\n2026-03-02,90'],
  ])('reads past %s', (_name, text) => {
    expect(preview(text)).toMatchObject({
      sessions: [{ date: '2026-03-02', durationMin: 90 }],
      problems: [],
    });
  });

  test('numbers rows as a spreadsheet does, whatever their line breaks', () => {
    const { sources, problems } = preview('Log\n\nDate,Minutes,Notes\n2026-03-02,90,"a\nb"\n\n2026-03-03,x,');
    expect([sources[0]?.row, problems[0]?.row]).toEqual([4, 6]);
  });

  test('asks for the columns of a file with no header, and takes the answer', () => {
    const text = '2026-03-02,Pads,90\n2026-03-03,,60';
    expect(refusalOf(text)).toMatchObject({
      code: 'missing_columns',
      missing: ['duration'],
      layout: { columns: [{ field: 'date' }, { samples: ['Pads'] }, { samples: ['90', '60'] }] },
    });
    expect(preview(text, { mapping: ['date', 'notes', 'duration'] }).sessions).toHaveLength(2);
  });

  test('leaves out a row whose cells an unquoted comma has moved', () => {
    expect(preview('Date,Hours,Notes\n2026-03-02,1,5,Good').problems).toMatchObject([
      { code: 'extra_cells' },
    ]);
  });

  test.each([
    [' \n', { code: 'empty_file' }],
    ['Dear diary, today I trained.\nIt went well, I think.', { code: 'not_a_table' }],
    ['[\n{\n"date": "2026-03-02",\n"durationMin": 90\n}\n]', { code: 'not_a_table' }],
    ['Date,Minutes,Notes\n2026-03-02,90,"Open\n2026-03-03,60,', { code: 'broken_quotes', row: 2 }],
    [`Date,Minutes${',x'.repeat(255)}\n`, { code: 'too_many_columns' }],
    [`Date,Minutes,Rounds\n${'2026-03-02,90,100\n'.repeat(10_001)}`, { code: 'too_much_detail' }],
  ])('refusal %#', (text, refusal) => expect(refusalOf(text)).toMatchObject(refusal));
});

describe('exports of watches and activity sites', () => {
  test('Strava', () => {
    const { sessions, activities } = preview(
      [
        'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Relative Effort,Elapsed Time,Moving Time,Perceived Exertion',
        '1,"Mar 2, 2026, 7:02:11 PM",No-gi BJJ open mat,Workout,Sharp,5412,0,48,5412.0,5100.0,8.0',
        '2,"Mar 3, 2026, 6:00:00 AM",Morning Run,Run,,1800,5.01,20,1800.0,1790.0,',
      ].join('\n'),
    );
    expect(sessions).toMatchObject([
      { durationMin: 90, discipline: 'bjj', giType: 'nogi', kind: 'open_mat', intensity: 4 },
      { durationMin: 30, discipline: 'other' },
    ]);
    expect(sessions[0]?.notes).toBe('No-gi BJJ open mat\nSharp');
    expect(activities).toEqual([
      { name: 'Workout', count: 1, suggested: true },
      { name: 'Run', count: 1, suggested: false },
    ]);
  });

  test.each([
    [
      'Garmin in German',
      'Aktivitätstyp,Datum,Favorit,Titel,Zeit,Ø Herzfrequenz,Beste Rundenzeit\nBoxen,2026-03-02 19:02:11,false,,01:30:10,141,00:03:00',
    ],
    [
      'Polar',
      'Name,Sport,Date,Start time,Duration,Total distance (km),Max speed (km/h),Calories\nA,BOXING,2026-03-02,19:02:11,01:30:10,,,812',
    ],
    [
      'Apple Health',
      'workoutActivityType,duration,durationUnit,creationDate,startDate,endDate\nHKWorkoutActivityTypeBoxing,90.17,min,2026-03-03 00:33:00 -0800,2026-03-02 23:02:11 -0800,2026-03-03 00:32:21 -0800',
    ],
  ])('%s', (_name, text) => {
    expect(preview(text).sessions).toMatchObject([
      { date: '2026-03-02', durationMin: 90, discipline: 'boxing' },
    ]);
  });
});

describe('labels', () => {
  test.each([
    ['Type', 'No Gi open mat', { discipline: 'bjj', giType: 'nogi', kind: 'open_mat' }],
    ['Type', 'Kick-boxing', { discipline: 'kickboxing', giType: null }],
    ['Tipo', 'Sem kimono', { giType: 'nogi' }],
    ['Gi?', 'yes', { giType: 'gi' }],
    ['No-Gi', 'x', { giType: 'nogi' }],
    [
      'Style\tSession type',
      'Jiu-Jitsu (Gi)\tComp prep',
      { discipline: 'bjj', giType: 'gi', kind: 'competition_prep' },
    ],
    ['Gi\tNo-gi', '\tx', { giType: 'nogi' }],
    ['RPE', '7', { intensity: 4 }],
    ['Intensity', '8/10', { intensity: 4 }],
    ['Intensity', '2 - light', { intensity: 2 }],
    ['Intensität', 'hart', { intensity: 4 }],
    ['Effort', '★★★☆☆', { intensity: 3 }],
  ])('%s: %s', (headers, cells, session) =>
    expect(sessionsOf(headers, cells).sessions).toMatchObject([session]),
  );

  test('rows that name no discipline get the one asked for', () => {
    expect(preview(column('Minutes', '90'), { discipline: 'judo' }).sessions[0]?.discipline).toBe('judo');
  });

  test('intensity is halved on a scale of ten, but not for one stray value, which goes into the notes', () => {
    expect(sessionsOf('Intensity', '4', '8', '10').sessions.map(({ intensity }) => intensity)).toEqual([
      2, 4, 5,
    ]);
    expect(sessionsOf('Intensity', '4', '7')).toMatchObject({
      sessions: [{ intensity: 4 }, { intensity: null, notes: 'Intensity: 7' }],
      warnings: [{ row: 3, code: 'unread_intensity' }],
    });
  });
});

describe('rounds and techniques', () => {
  test('counts, partners and named submissions become rounds of a valid session body', () => {
    const { sessions } = sessionsOf(
      'Rounds\tPartners\tSubs\tTapped',
      '3 x 5 min\tAna, Ben\tRNC x2; 1 arm bar\t1',
    );
    const choke = starterId('rear_naked_choke');
    expect(sessions[0]?.rounds).toMatchObject([
      { partnerName: 'Ana', minutes: 5, subsFor: [] },
      { partnerName: 'Ben' },
      {
        partnerName: null,
        subsFor: [choke, choke, starterId('armbar')],
        subsAgainst: [UNSPECIFIED_TECHNIQUE_ID],
      },
    ]);
    expect(sessionBodySchema.parse(sessions[0])).toEqual(sessions[0]);
  });

  test('submissions with no round count go into one round', () => {
    expect(sessionsOf('Subs for', '3').sessions[0]?.rounds.map(({ subsFor }) => subsFor.length)).toEqual([3]);
  });

  test('a count past the limit leaves its row out', () => {
    expect(sessionsOf('Rounds\tSubs', '101\t', '\t999999999999').problems).toMatchObject([
      { code: 'too_many_details' },
      { code: 'too_many_details' },
    ]);
  });

  test('names find starter techniques, then own ones, and each other name makes one technique', () => {
    const own = { id: crypto.randomUUID(), title: 'Lapel trap', aliases: [] };
    const text = column(
      'Minutes\tTechniques',
      '90\ttriangle, LAPEL TRAP, Moon sweep',
      '60\tmoon-sweep',
      '0\tLost',
    );
    const { sessions, techniques } = preview(text, {}, [own]);
    expect(techniques).toMatchObject([{ title: 'Moon sweep' }]);
    const made = techniques[0]?.id;
    expect(sessions.map(({ techniqueIds }) => techniqueIds)).toEqual([
      [starterId('triangle'), own.id, made],
      [made],
    ]);
  });
});
