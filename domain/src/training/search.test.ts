import { describe, expect, it } from 'vitest';
import { starterId, starterTechniques } from '../learn/catalogue';
import titles from '../learn/text/en/titles.json';
import { findSessions, noteExcerpt, searchTermsOf, type SessionFilter } from './search';
import { sessionContentSchema } from './session';

const techniques = starterTechniques(titles);
const triangle = starterId('triangle');
const choke = techniques.find(({ aliases }) => aliases.includes('RNC'))!.id;
const sessions = [
  { date: '2027-01-04', giType: 'gi', notes: 'Tight HIPS (left side)', techniqueIds: [triangle] },
  {
    date: '2027-01-03',
    giType: 'nogi',
    kind: 'open_mat',
    rounds: [{ partnerName: 'João', subsFor: [choke] }],
  },
  { date: '2027-01-02', discipline: 'judo', rounds: [{ partnerName: 'Ana B', subsAgainst: [triangle] }] },
].map((fields) => sessionContentSchema.parse({ durationMin: 60, ...fields }));

const daysFound = (query: string, filter: SessionFilter = {}) =>
  findSessions(sessions, filter, searchTermsOf(query, techniques)).map(({ date }) => Number(date.slice(8)));

describe('findSessions', () => {
  it.each([
    ['  ', [4, 3, 2]],
    ['hips', [4]],
    ['(left', [4]],
    ['JOAO', [3]],
    ['rnc', [3]],
    ['Mata Leão', [3]],
    ['triangle', [4, 2]],
    ['triangle hips', [4]],
    ['triangle joão', []],
  ])('searches for "%s"', (query, days) => expect(daysFound(query)).toEqual(days));

  it.each<[SessionFilter, number[]]>([
    [{ from: '2027-01-03' }, [4, 3]],
    [{ from: '2027-01-03', to: '2027-01-03' }, [3]],
    [{ from: '2027-01-04', to: '2027-01-02' }, []],
    [{ discipline: 'judo' }, [2]],
    [{ giType: 'nogi' }, [3]],
    [{ kind: 'class' }, [4, 2]],
    [{ technique: triangle }, [4, 2]],
    [{ partner: 'name:anab' }, [2]],
    [{ technique: triangle, discipline: 'bjj' }, [4]],
  ])('filters by %j', (filter, days) => expect(daysFound('', filter)).toEqual(days));
});

describe('noteExcerpt', () => {
  const notes = `${'drill '.repeat(100)}then the Café\nsweep`;

  it('shows the words around a match deep in a note', () =>
    expect(noteExcerpt(notes, searchTermsOf('cafe', []))).toBe('…drill then the Café sweep'));

  it('otherwise shows the start', () => expect(noteExcerpt(notes, [])).toBe(`${notes.slice(0, 140)}…`));
});
