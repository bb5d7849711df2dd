import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../constants/limits';

/** Counts code points, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Shortens a generated name to the name limit without splitting a character. */
export function truncateName(
  name: string,
  maxLength = MAX_NAME_LENGTH,
): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}

/** The name of a plan or a model. */
export const nameInputSchema = z
  .string()
  .trim()
  .min(1, { error: 'Enter a name.' })
  .refine(name => countCharacters(name) <= MAX_NAME_LENGTH, {
    error: `Use at most ${MAX_NAME_LENGTH} characters.`,
  });
