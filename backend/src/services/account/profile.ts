import type { Profile, ProfileChange } from '@hub/domain/account/profile';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/tables/account';
import { notSignedIn } from '../../errors';

function toProfile(user: typeof users.$inferSelect | undefined): Profile {
  if (!user) throw notSignedIn();
  const { passwordHash, createdAt, ...fields } = user;
  return { ...fields, createdAt: createdAt.toISOString() };
}

export async function readProfile({ db }: Context, userId: string): Promise<Profile> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return toProfile(user);
}

export async function changeProfile(
  context: Context,
  userId: string,
  change: ProfileChange,
): Promise<Profile> {
  if (Object.keys(change).length === 0) return readProfile(context, userId);
  // jsonb refuses half an emoji.
  const city = change.city && { ...change.city, name: change.city.name.toWellFormed() };
  const [user] = await context.db
    .update(users)
    .set({ ...change, city })
    .where(eq(users.id, userId))
    .returning();
  return toProfile(user);
}
