import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareCopies, markProse } from './compareCopies';

it('marks the words that differ', () => {
  const marked = markProse(['Keep the left elbow in', 'Keep the right elbow in']);
  expect(marked.map(([line]) => line?.changed)).toEqual(['left', 'right']);
});

it('shows every note whole', () => {
  const note = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n') });
  fc.assert(
    fc.property(fc.array(note, { minLength: 2, maxLength: 4 }), (notes) => {
      const shown = markProse(notes).map(([line]) => (line ? line.before + line.changed + line.after : ''));
      expect(shown).toEqual(notes);
    }),
    { seed: 1 },
  );
});

it('parts what differs from what is shared, and leaves out what no copy has', () => {
  const copy = (...drilled: string[]) => [
    { label: 'Duration', lines: ['1 h'] },
    { label: 'Notes', lines: [] },
    { label: 'Drilled', lines: drilled },
  ];
  const { differences, shared } = compareCopies([copy('Armbar'), copy('Armbar', 'Kimura')]);
  expect(shared.map(({ label }) => label)).toEqual(['Duration']);
  expect(differences[0]?.copies.map((lines) => lines.map(({ changed }) => changed))).toEqual([
    [''],
    ['', 'Kimura'],
  ]);
});
