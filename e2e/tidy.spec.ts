import { starterId } from '@hub/domain/learn/catalogue';
import { record } from './support/Athlete';
import { expect, test } from './support/fixtures';
import { button, expectAccessible, expectNothingClipped, radio, shown } from './support/screen';

const session = (date: string, content: object) => record('session', { date, durationMin: 60, ...content });
const roundsWith = (...names: string[]) => ({ rounds: names.map((partnerName) => ({ partnerName })) });

test.use({ viewport: { width: 320, height: 568 } });

test('two spellings of a partner merge, offline too, and the merge can be undone', async ({
  page,
  context,
  athlete,
}) => {
  const names = async () =>
    (await athlete.stored()).flatMap(({ rounds }) => rounds.map((round) => round.partnerName)).sort();
  await athlete.seed([
    session('2025-03-01', roundsWith('Jon', 'jon', 'Ana')),
    session('2025-03-02', roundsWith('John')),
  ]);
  await athlete.open(page, '/partners');
  await button(page, /^Ana /).waitFor();
  await expectAccessible(page);
  await button(page, /^Jon 2 rounds/i).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await button(page, 'Rename').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();

  await radio(page, 'John').click();
  await context.setOffline(true);
  await button(page, 'Merge').click();
  await expect(button(page, /^John 3 rounds/)).toBeVisible();
  await expectNothingClipped(page);
  await button(page, 'Undo').click();
  await expect(button(page, /^John 1 round/)).toBeVisible();

  await button(page, /^Ana /).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Ana  Souza');
  await button(page, 'Rename').click();
  await expect(button(page, /^Ana Souza 1 round/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(names).toEqual(['Ana Souza', 'John', 'Jon', 'jon']);
});

test('a duplicate technique merges into a starter, and its history follows', async ({ page, athlete }) => {
  const duplicate = record('technique', { title: 'Arm-bar' });
  const { id: techniqueId } = duplicate;
  await athlete.seed([
    duplicate,
    session('2025-03-01', { techniqueIds: [techniqueId], rounds: [{ subsFor: [techniqueId, techniqueId] }] }),
    record('rating', { techniqueId, level: 3, date: '2025-03-01' }),
    record('goal', {
      metric: 'technique_mastery',
      target: 4,
      techniqueId,
      startDate: '2025-03-01',
      deadline: '2025-06-01',
    }),
  ]);
  await athlete.open(page, '/tidy-techniques');
  await button(page, 'Arm-bar 1 session · looks like Armbar').waitFor();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await button(page, /^Arm-bar/).click();
  await button(page, 'Armbar Submissions').click();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Nothing to merge')).toBeVisible();

  const armbar = starterId('armbar');
  await expect
    .poll(() => athlete.stored())
    .toMatchObject([{ techniqueIds: [armbar], rounds: [{ subsFor: [armbar, armbar] }] }]);
  await expect.poll(() => athlete.stored('technique')).toEqual([]);
  await expect.poll(() => athlete.stored('goal')).toMatchObject([{ techniqueId: armbar }]);
  expect(await athlete.stored('rating')).toMatchObject([{ techniqueId: armbar, level: 3 }]);
});
