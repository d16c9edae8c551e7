import type { SessionContent } from '../../training/session';
import { isStriking, type Discipline, type GiType } from '../../training/vocabulary';
import type { ImportField } from '../vocabulary';
import { YES_OR_NO, findDiscipline, findGiType, findKind, findOtherSport } from '../words/labels';
import { toWords } from '../words/matching';
import type { Columns } from './columns';
import { excerpt } from './refusal';
import type { Row } from './table';

export type Labels = Pick<SessionContent, 'discipline' | 'giType' | 'kind'> & {
  /** False for a run or a swim, which the athlete must ask for. */
  isCombat: boolean;
};

/** Apple Health puts this before each type's name. */
const APPLE_PREFIX = /^HKWorkoutActivityType/;

export const activityOf = (columns: Columns, row: Row): string =>
  excerpt(columns.text(row, 'activity') || columns.text(row, 'discipline')).replace(APPLE_PREFIX, '');

/** Reads "yes" or "no" under a header that says "Gi" or "No-gi". */
function tickedGiType(columns: Columns, row: Row): GiType | undefined {
  const answers = columns.raw(row, 'gi').map((cell) => YES_OR_NO.get(toWords(excerpt(cell))));
  const at = answers.includes('yes') ? answers.indexOf('yes') : answers.indexOf('no');
  if (at < 0) return undefined;
  const asksNoGi = /^no ?gi$/.test(toWords(columns.headers('gi')[at] ?? ''));
  return (answers[at] === 'yes') === asksNoGi ? 'nogi' : 'gi';
}

/** Each label is looked for in its own column first, then in the others: "No-gi open mat" fills two. */
export function readLabels(columns: Columns, row: Row, usual: Discipline): Labels {
  const wordsOf = (field: ImportField) => toWords(excerpt(columns.text(row, field)));
  const activity = toWords(activityOf(columns, row));
  const [art, gi, kind, title] = [wordsOf('discipline'), wordsOf('gi'), wordsOf('kind'), wordsOf('title')];
  const first = <Found>(find: (words: string) => Found | undefined, cells: string[]) =>
    cells.map((words) => (words ? find(words) : undefined)).find(Boolean);

  const named = first(findDiscipline, [art, activity, kind, gi, title]);
  const sport = findOtherSport(activity);
  const isUsual = !activity || (sport !== 'unrelated' && (findGiType(activity) ?? findKind(activity)));
  const discipline = named ?? (isUsual ? usual : 'other');

  const giType = tickedGiType(columns, row) ?? first(findGiType, [gi, kind, activity, art, title]);
  return {
    discipline,
    giType: isStriking(discipline) && !columns.isOwnExport ? null : (giType ?? null),
    kind: first(findKind, [kind, gi, activity, art, title]) ?? 'class',
    isCombat: columns.isOwnExport || Boolean(named ?? isUsual) || sport === 'combat',
  };
}
