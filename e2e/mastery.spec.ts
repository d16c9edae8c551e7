import { starterId } from '@hub/domain/learn/catalogue';
import { record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { eveningOf, session } from './support/progress';
import { button } from './support/screen';

test('mastery rises at the fifth session, and falls back when that one is deleted', async ({
  page,
  athlete,
}) => {
  const drill = (day: number) => session(`2027-01-0${day}`, { techniqueIds: [starterId('kimura')] });
  await athlete.seed([1, 2, 3, 4].map(drill));
  await eveningOf(page, '2027-01-06');
  await athlete.open(page, '/mastery');
  const kimura = button(page, /^Kimura Level/);
  await expect(kimura).toContainText('Level 0 of 51 session to level 1 · Drilled 2 days ago');

  const fifth = drill(5);
  await athlete.seed([fifth]);
  await page.reload();
  await expect(kimura).toContainText('Level 1 of 55 sessions to level 2 · Drilled yesterday');

  const deletion = { date: '2027-01-05', durationMin: 60, deleted: true, ancestors: [fifth.edit.editId] };
  await athlete.seed([record('session', deletion, fifth.id)]);
  await page.reload();
  await expect(kimura).toContainText('Level 0 of 51 session to level 1 · Drilled 2 days ago');
});
