import { randomInt } from 'node:crypto';

// Omits the look-alike characters 0, O, 1, I and L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

export function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

export function isWellFormedInviteCode(code: string): boolean {
  return (
    code.length === CODE_LENGTH &&
    Array.from(code).every((character) => ALPHABET.includes(character))
  );
}
