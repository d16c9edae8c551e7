import type { Technique } from '../learn/technique';
import { searchTechniques } from '../learn/techniqueSearch';
import { sessionsBetween } from '../progress/search';
import { EARLIEST_DATE, LATEST_DATE, type PlainDate } from '../shared/calendar';
import { foldText, tidySpaces } from '../shared/text';
import { partnerKey } from './partners';
import type { SessionContent } from './session';
import { techniquesNamedIn } from './techniquesNamed';
import type { Discipline, GiType, SessionKind } from './vocabulary';

/** A session must meet every part that is set. */
export interface SessionFilter {
  from?: PlainDate;
  to?: PlainDate;
  discipline?: Discipline;
  giType?: GiType;
  kind?: SessionKind;
  /** A technique's id: drilled, or a submission for or against. */
  technique?: string;
  /** A `partnerKey`. */
  partner?: string;
}

/** One typed word, folded, with the techniques whose title or alias holds it. */
export interface SearchTerm {
  word: string;
  techniqueIds: ReadonlySet<string>;
}

interface Searchable {
  text: string;
  techniqueIds: string[];
  partnerKeys: (string | null)[];
}

const EXCERPT = { length: 140, wordsBefore: 3 };

// Folding costs far more than comparing, and search runs on every keystroke.
const searchables = new WeakMap<SessionContent, Searchable>();

/** Worked out once a session. Calling it ahead makes the first keystroke as quick as the rest. */
export function prepareForSearch(session: SessionContent): Searchable {
  let searchable = searchables.get(session);
  if (!searchable) {
    searchable = {
      text: foldText([session.notes, ...session.rounds.map((round) => round.partnerName ?? '')].join(' ')),
      techniqueIds: [...new Set(techniquesNamedIn(session))],
      partnerKeys: session.rounds.map(partnerKey),
    };
    searchables.set(session, searchable);
  }
  return searchable;
}

export function searchTermsOf(query: string, techniques: readonly Technique[]): SearchTerm[] {
  return [...new Set(foldText(query).split(' '))].filter(Boolean).map((word) => ({
    word,
    techniqueIds: new Set(searchTechniques(techniques, word).map(({ id }) => id)),
  }));
}

const holds = ({ text, techniqueIds }: Searchable, term: SearchTerm) =>
  text.includes(term.word) ||
  (term.techniqueIds.size > 0 && techniqueIds.some((id) => term.techniqueIds.has(id)));

/** The sessions that pass the filter and hold every term. They come, and are given back, newest first. */
export function findSessions<Item extends SessionContent>(
  sessions: readonly Item[],
  { from = EARLIEST_DATE, to = LATEST_DATE, discipline, giType, kind, technique, partner }: SessionFilter,
  terms: readonly SearchTerm[] = [],
): Item[] {
  return sessionsBetween(sessions, from, to).filter(
    (session) =>
      (!discipline || session.discipline === discipline) &&
      (!giType || session.giType === giType) &&
      (!kind || session.kind === kind) &&
      (!technique || prepareForSearch(session).techniqueIds.includes(technique)) &&
      (!partner || prepareForSearch(session).partnerKeys.includes(partner)) &&
      terms.every((term) => holds(prepareForSearch(session), term)),
  );
}

export function mentionsAnyTerm(text: string, terms: readonly SearchTerm[]): boolean {
  if (terms.length === 0) return false;
  const folded = foldText(text);
  return terms.some(({ word }) => folded.includes(word));
}

/** The start of a note, or the part around the first word that was searched for. */
export function noteExcerpt(notes: string, terms: readonly SearchTerm[]): string {
  const words = tidySpaces(notes).split(' ');
  const hit = mentionsAnyTerm(notes, terms) ? words.findIndex((word) => mentionsAnyTerm(word, terms)) : 0;
  const start = hit > 2 * EXCERPT.wordsBefore ? hit - EXCERPT.wordsBefore : 0;
  const rest = words.slice(start).join(' ');
  const cut = rest.length > EXCERPT.length ? `${[...rest].slice(0, EXCERPT.length).join('')}…` : rest;
  return start > 0 ? `…${cut}` : cut;
}
