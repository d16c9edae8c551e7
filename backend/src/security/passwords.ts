import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const normalized = (password: string) => password.normalize('NFKC');

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(normalized(password));

export async function passwordMatches(storedHash: string | null, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, normalized(password));
  // An unknown account takes as long to refuse as a wrong password.
  await hashPassword(password);
  return false;
}
