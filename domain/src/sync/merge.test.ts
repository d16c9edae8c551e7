import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  adoptStamp,
  ancestorsFrom,
  clampStamp,
  currentHeads,
  lineageAfter,
  mergeEdit,
  viewHeads,
} from './merge';
import type { Lineage } from './records';
import { SYNC_LIMITS } from './vocabulary';

type Note = Lineage & { text: string };

const NOW = Date.parse('2027-01-06T12:00:00.000Z');
const DAY = 86_400_000;
const seeded = { seed: 20270106, numRuns: 500 };

const edit = (editId: string, parents: readonly Note[], text: string, now = NOW, deleted = false): Note => ({
  ...lineageAfter(parents, editId, now, deleted),
  text,
});
const mergeAll = (edits: readonly Note[], heads: readonly Note[] = []) => edits.reduce(mergeEdit, heads);

/** Edits that each descend from any few earlier ones, with clocks that disagree and often tie. */
const histories = fc
  .array(
    fc.record({
      parents: fc.uniqueArray(fc.nat(11), { maxLength: 3 }),
      text: fc.constantFrom('a', 'b', 'c'),
      skewDays: fc.constantFrom(-900, -1, 0, 0, 1, 900),
      deleted: fc.boolean(),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((steps) => {
    const edits: Note[] = [];
    for (const { parents, text, skewDays, deleted } of steps) {
      const earlier = parents.flatMap((index) => edits[index] ?? []);
      edits.push(edit(`edit-${edits.length}`, earlier, text, NOW + skewDays * DAY, deleted));
    }
    return edits;
  });

/** A history, and the same edits shuffled with each sent twice. */
const deliveries = histories.chain((edits) =>
  fc.tuple(fc.constant(edits), fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 })),
);

describe('for any history', () => {
  test('the order of arrival and repeats make no difference', () => {
    fc.assert(
      fc.property(
        deliveries,
        ([edits, delivered]) => void expect(mergeAll(delivered)).toEqual(mergeAll(edits)),
      ),
      seeded,
    );
  });

  test('a known edit gives back the very same heads', () => {
    fc.assert(
      fc.property(histories, (edits) => {
        const heads = mergeAll(edits);
        for (const known of edits) expect(mergeEdit(heads, known)).toBe(heads);
      }),
      seeded,
    );
  });

  test('exactly the edits that nothing replaced remain', () => {
    fc.assert(
      fc.property(deliveries, ([edits, delivered]) => {
        const replaced = new Set(edits.flatMap((each) => each.ancestors));
        expect(new Set(mergeAll(delivered))).toEqual(
          new Set(edits.filter((each) => !replaced.has(each.editId))),
        );
      }),
      seeded,
    );
  });

  test('two replicas that trade only their heads end with everything', () => {
    fc.assert(
      fc.property(deliveries, fc.nat(24), ([edits, delivered], cut) => {
        const [left, right] = [mergeAll(delivered.slice(0, cut)), mergeAll(delivered.slice(cut))];
        expect(mergeAll(left, right)).toEqual(mergeAll(edits));
        expect(mergeAll(right, left)).toEqual(mergeAll(edits));
      }),
      seeded,
    );
  });

  test('an edit of the current copy becomes current, and one of all heads ends the conflict', () => {
    fc.assert(
      fc.property(histories, (edits) => {
        const heads = mergeAll(edits);
        const next = edit('next', currentHeads(heads), 'new', NOW - 2_000 * DAY);
        expect(viewHeads(mergeEdit(heads, next))).toEqual({
          current: next,
          conflicts: viewHeads(heads).conflicts,
        });
        expect(mergeEdit(heads, edit('resolved', heads, 'new'))).toHaveLength(1);
      }),
      seeded,
    );
  });
});

describe('concurrent edits', () => {
  const base = edit('base', [], 'first');

  test('the later is current and the earlier a conflict', () => {
    const [earlier, later] = [edit('z', [base], 'phone', NOW + 5), edit('a', [base], 'tablet', NOW + 9)];
    expect(viewHeads(mergeAll([base, later, earlier]))).toEqual({ current: later, conflicts: [earlier] });
  });

  test('the same change on two devices is no conflict, nor are two deletes', () => {
    expect(viewHeads(mergeAll([edit('a', [base], 'same'), edit('b', [base], 'same')])).conflicts).toEqual([]);
    const deletes = [edit('a', [base], 'one', NOW, true), edit('b', [base], 'other', NOW, true)];
    expect(viewHeads(mergeAll(deletes)).conflicts).toEqual([]);
  });

  test("taking the server's stamp can change which is current", () => {
    const heads = mergeAll([
      edit('fast', [base], 'x', NOW + 900 * DAY),
      edit('right', [base], 'y', NOW + 60_000),
    ]);
    const adopted = adoptStamp(heads, { editId: 'fast', updatedAt: new Date(NOW).toISOString() });
    expect(adopted.map((head) => head.editId)).toEqual(['right', 'fast']);
  });
});

test('only a stamp more than a day ahead is clamped', () => {
  const stamp = (ms: number) => new Date(NOW + ms).toISOString();
  expect([-900 * DAY, DAY, DAY + 1].map((ms) => clampStamp(stamp(ms), NOW))).toEqual(
    [-900 * DAY, DAY, 0].map(stamp),
  );
});

test('a chain at its limit forgets the oldest edit, never the parent', () => {
  const ancestors = Array.from({ length: SYNC_LIMITS.ancestors }, (_, index) => `old-${index}`);
  expect(ancestorsFrom([{ ...edit('parent', [], ''), ancestors }])).toEqual([
    ...ancestors.slice(1),
    'parent',
  ]);
});
