import { foldText } from '../../shared/text';

/** Lower-case words with one space between them: `HKWorkoutTypeBoxing` and `No-Gi` come apart. */
export const toWords = (text: string): string =>
  foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[^\p{L}\p{M}\p{N}]+/gu, ' '));

const phrasesOf = (list: string) => list.split(',').map(toWords);

/** Builds a look-up from comma-separated phrases to the key that they stand under. */
export function dictionary<Key extends string>(lists: Partial<Record<Key, string>>): Map<string, Key> {
  const entries = Object.entries(lists) as [Key, string][];
  return new Map(entries.flatMap(([key, list]) => phrasesOf(list).map((phrase) => [phrase, key] as const)));
}

/** Builds a search for the first key that has one of its phrases among some words. */
export function phraseFinder<Key extends string>(lists: Partial<Record<Key, string>>) {
  const patterns = (Object.entries(lists) as [Key, string][]).map(
    ([key, list]) => [key, new RegExp(`(?:^| )(?:${phrasesOf(list).join('|')})(?: |$)`)] as const,
  );
  return (words: string): Key | undefined => patterns.find(([, pattern]) => pattern.test(words))?.[0];
}
