import { expect, test } from 'vitest';
import { searchCities } from './citySearch';
import { citySchema } from './profile';

test('gives a city with its rounded centre', () => {
  const [city] = searchCities('sao paulo', 5);
  expect(citySchema.parse(city)).toEqual({ name: 'São Paulo', country: 'BR', lat: -23.55, lng: -46.64 });
});

test.each([
  [' LOND', 'London'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['st. petersburg', 'Saint Petersburg'],
  ['portland me', 'Portland, ME'],
  ['york', 'York'],
  ['janeiro', 'Rio de Janeiro'],
])('%s finds %s first', (query, name) => {
  expect(searchCities(query, 5)[0]?.name).toBe(name);
});

test('namesakes in one country can be told apart', () => {
  for (const name of ['springfield', 'santa cruz', 'newport']) {
    const labels = searchCities(name, 100).map((city) => city.name + city.country);
    expect(labels.length).toBeGreaterThan(3);
    expect(new Set(labels).size).toBe(labels.length);
  }
});

test('a short name typed in full is within the limit', () => {
  const names = searchCities('bar', 5).map(({ name }) => name);
  expect(names).toHaveLength(5);
  expect(names).toContain('Bar');
});

test('a blank query finds nothing', () => {
  expect(searchCities(' ', 5)).toEqual([]);
});
