/** One part of a record in words: a line for each value. */
export interface Fact {
  label: string;
  lines: string[];
  /** Running text, which is compared word by word. */
  isProse?: boolean;
}

/** `changed` is what sets this copy apart, and stands between the other two. */
export interface MarkedLine {
  before: string;
  changed: string;
  after: string;
}

export interface Difference {
  label: string;
  /** The lines of each copy. */
  copies: MarkedLine[][];
}

function sharedLength(lists: readonly string[][]): number {
  const [first = []] = lists;
  const parting = first.findIndex((word, index) => lists.some((list) => list[index] !== word));
  return parting === -1 ? first.length : parting;
}

/** Marks the stretch of each text between the start and the end that all share. */
export function markProse(texts: readonly string[]): MarkedLine[][] {
  const words = texts.map((text) => text.split(/(\s+)/));
  const start = sharedLength(words);
  const end = sharedLength(words.map((list) => list.slice(start).reverse()));
  return words.map((list, copy) => {
    const cut = list.length - end;
    const line = {
      before: list.slice(0, start).join(''),
      changed: list.slice(start, cut).join(''),
      after: list.slice(cut).join(''),
    };
    return texts[copy] ? [line] : [];
  });
}

const markLines = (copies: readonly string[][]): MarkedLine[][] =>
  copies.map((lines) =>
    lines.map((line) =>
      copies.every((other) => other.includes(line))
        ? { before: line, changed: '', after: '' }
        : { before: '', changed: line, after: '' },
    ),
  );

/** Sorts the facts of a record's copies, which list them in one order, into those that differ and the rest. */
export function compareCopies(copies: readonly Fact[][]): { differences: Difference[]; shared: Fact[] } {
  const differences: Difference[] = [];
  const shared: Fact[] = [];
  copies[0]?.forEach((fact, index) => {
    const values = copies.map((facts) => facts[index]?.lines ?? []);
    if (new Set(values.map((lines) => JSON.stringify(lines))).size > 1) {
      const marked = fact.isProse ? markProse(values.map((lines) => lines.join('\n'))) : markLines(values);
      differences.push({ label: fact.label, copies: marked });
    } else if (fact.lines.length > 0) shared.push(fact);
  });
  return { differences, shared };
}
