import { expect, test } from 'vitest';
import { starterTechniques } from './catalogue';
import { findTechniqueByName, searchTechniques } from './techniqueSearch';
import titles from './text/en/titles.json';

const starters = starterTechniques(titles);
const search = (query: string) => searchTechniques(starters, query).map(({ title }) => title);

test.each([
  ['RNC', 'Rear naked choke'],
  ['mata leão', 'Rear naked choke'],
  [' MATA-LEAO ', 'Rear naked choke'],
  ['naked rear', 'Rear naked choke'],
  ['arm bar', 'Armbar'],
  ['juji-gatame', 'Armbar'],
  ['d’arce', "D'Arce choke"],
  ['o soto', 'Osoto gari'],
  ['tri', 'Triangle'],
  ['guillotine defense', 'Guillotine defence'],
  ['plata', 'Omoplata'],
])('%s finds %s first', (query, title) => {
  expect(search(query)[0]).toBe(title);
});

test('a whole title beats its start, which beats a later word', () => {
  expect(search('triangle').slice(0, 3)).toEqual(['Triangle', 'Triangle escape', 'Arm triangle']);
});

test('a blank query keeps everything, and nonsense finds nothing', () => {
  expect(searchTechniques(starters, '  ')).toEqual(starters);
  expect(search('(zzz*')).toEqual([]);
});

test('finding by name takes whole names only, and prefers a title to an alias', () => {
  const own = { title: 'Sleeper', aliases: [] };
  expect(findTechniqueByName([...starters, own], 'sleeper')).toBe(own);
  expect(findTechniqueByName(starters, 'Knee-Slice')?.title).toBe('Knee cut');
  expect(findTechniqueByName(starters, 'knee')).toBeUndefined();
  expect(findTechniqueByName(starters, '')).toBeUndefined();
});
