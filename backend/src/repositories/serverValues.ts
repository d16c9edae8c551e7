import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { serverValues } from '../db/tables/system';

type Name = typeof serverValues.$inferSelect.name;

export async function readServerValue(db: Db, name: Name): Promise<string> {
  const [row] = await db.select().from(serverValues).where(eq(serverValues.name, name));
  if (!row) throw new Error(`The database has no ${name}`);
  return row.value;
}

/** The first process to start sets the value, and all keep to it. */
export async function initServerValue(db: Db, name: Name, value: string): Promise<string> {
  await db.insert(serverValues).values({ name, value }).onConflictDoNothing();
  return readServerValue(db, name);
}

export async function replaceServerValue(db: Db, name: Name, value: string): Promise<void> {
  await db
    .insert(serverValues)
    .values({ name, value })
    .onConflictDoUpdate({ target: serverValues.name, set: { value } });
}
