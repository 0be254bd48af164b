import * as v from 'valibot';

import { countCharacters, normalizeText } from './text';

/** Typed text, trimmed and normalised, whose length is counted as the server counts it. */
export function createTextSchema(minLength: number, maxLength: number, message: string) {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.check(
      (text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength,
      message,
    ),
  );
}

export const CODE_LENGTH = 6;

/** Drops the spaces, hyphens and case with which people type or paste a code. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase()
    .slice(0, CODE_LENGTH);
}
