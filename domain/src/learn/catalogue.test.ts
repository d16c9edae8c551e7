import { expect, test } from 'vitest';
import { idSchema } from '../shared/fields';
import { isStarterId, starterId, starterTechniques } from './catalogue';
import { techniqueContentSchema } from './technique';
import { findTechniqueByName } from './techniqueSearch';
import titles from './text/en/titles.json';
import { UNSPECIFIED_TECHNIQUE_ID } from './vocabulary';

const starters = starterTechniques(titles);

test('ids are fixed and distinct', () => {
  expect(starterId('unspecified')).toBe(UNSPECIFIED_TECHNIQUE_ID);
  expect(starterId('armbar')).toBe('7ec40000-0000-4000-8000-000000000002');
  expect(new Set(starters.map(({ id }) => idSchema.parse(id))).size).toBe(starters.length);
  expect(starters.every(({ id }) => isStarterId(id))).toBe(true);
  expect(isStarterId(crypto.randomUUID())).toBe(false);
});

test('each starter is a valid technique', () => {
  for (const { id: _id, ...content } of starters)
    expect(techniqueContentSchema.parse(content)).toEqual(content);
});

test('each title and alias names one technique', () => {
  for (const technique of starters) {
    for (const name of [technique.title, ...technique.aliases]) {
      expect(findTechniqueByName(starters, name), name).toBe(technique);
    }
  }
});

test('every submission but the wrist lock has a defence', () => {
  const countered = new Set(starters.flatMap(({ counters }) => counters));
  const unanswered = starters.filter(({ id, category }) => category === 'submission' && !countered.has(id));
  expect(unanswered.map(({ title }) => title)).toEqual(['Wrist lock']);
});
