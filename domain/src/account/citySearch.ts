// The list is large: import this module lazily.
import { foldText } from '../shared/text';
import cities from './cities.json';
import type { City } from './profile';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

const foldPlace = (name: string) =>
  foldText(name.replace(/[-,()]/g, ' ').replace(/['‘’ʻ.]/g, ''))
    .replace(/[łøđðıßæ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\bsaint /g, 'st ');

/** Most populous first. */
const places = cities.rows.map((row) => ({ row, folded: foldPlace(row.slice(0, row.indexOf('|'))) }));

function toCity(row: string): City {
  const [name = '', country = '', lat, lng] = row.split('|');
  return { name, country, lat: Number(lat), lng: Number(lng) };
}

/** Names that start with the query, then those with a later word that does, each most populous first. */
export function searchCities(query: string, limit: number): City[] {
  const typed = foldPlace(query);
  if (!typed) return [];
  const starting = places.filter(({ folded }) => folded.startsWith(typed));
  const containing = places.filter(({ folded }) => folded.includes(` ${typed}`));
  const shown = [...new Set([...starting, ...containing])].slice(0, limit);
  // A small town that is typed in full must not be crowded out by longer names.
  const crowdedOut = starting.filter((place) => place.folded === typed && !shown.includes(place));
  return [...shown.slice(0, Math.max(0, limit - crowdedOut.length)), ...crowdedOut]
    .slice(0, limit)
    .map(({ row }) => toCity(row));
}
