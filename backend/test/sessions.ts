import { randomUUID } from 'node:crypto';

/** A moment on the test clock's day, before the clock. */
export const at = (time: string) => `2027-01-06T${time}:00.000Z`;

/** The least that a PUT needs. */
export const plainSession = (fields: object = {}) => ({
  date: '2027-01-06',
  durationMin: 90,
  updatedAt: at('19:00'),
  ...fields,
});

/** A session as a device sends it. */
export const sessionEdit = (fields: object = {}) => ({
  ...plainSession(),
  createdAt: at('19:00'),
  editId: randomUUID(),
  ancestors: [] as string[],
  ...fields,
});

export const newSession = (fields: object = {}) => ({
  type: 'session',
  id: randomUUID(),
  edit: sessionEdit(fields),
});

/** Follows the cursor to the end. */
export async function pullAll(
  user: { get(path: string): Promise<{ status: number; body: any }> },
  cursor = '',
) {
  const pages: any[] = [];
  do {
    const { status, body } = await user.get(`/sync?cursor=${pages.at(-1)?.cursor ?? cursor}`);
    if (status !== 200) throw new Error(`Could not pull: ${JSON.stringify(body)}`);
    pages.push(body);
  } while (pages.at(-1).hasMore);
  return { pages, changes: pages.flatMap((page) => page.changes), cursor: pages.at(-1).cursor as string };
}
