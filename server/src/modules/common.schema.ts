import { z } from 'zod';
import { genderEnum, gradeEnum, roleEnum } from '../db/schema.js';
import { PAGE_SIZE } from '../limits.js';

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal in memory too. */
export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= '2000' && value < '2200', 'expected a year from 2000 to 2199')
  .transform((value) => new Date(value));
export const versionSchema = z.int32().min(0);
export const courtSchema = z.int().min(1).max(20);

export const genderSchema = z.enum(genderEnum.enumValues).meta({ id: 'Gender' });
export const gradeSchema = z.enum(gradeEnum.enumValues).meta({ id: 'Grade' });
export const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });

export const groupParamsSchema = z.object({ groupId: idSchema });
export const groupUserParamsSchema = groupParamsSchema.extend({ userId: idSchema });
export const sessionParamsSchema = z.object({ sessionId: idSchema });
export const gameParamsSchema = sessionParamsSchema.extend({ gameId: idSchema });

/** The response of an operation that has nothing to return. */
export const emptyResponse = { 200: z.object({}).meta({ id: 'Empty' }) };

export async function respondEmpty(operation: Promise<unknown>): Promise<Record<string, never>> {
  await operation;
  return {};
}

// Control characters other than tab and line breaks, and lone surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\r\n]|\p{Cs}/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Typed text: trimmed, NFC, and counted in code points. Single-line text has its spaces folded. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  { isMultiline = false } = {},
) {
  return z
    .string()
    .overwrite((text) => (isMultiline ? text : text.replace(/\s+/g, ' ')).trim().normalize('NFC'))
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'expected no control characters')
    .refine((text) => text === '' || VISIBLE_CHARACTER_PATTERN.test(text), 'expected visible text')
    .refine((text) => {
      const codePointCount = Array.from(text).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** A typed code, without spaces or hyphens and with full-width characters folded to ASCII. */
export const typedCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase());

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextOffset: z.int().nullable() });
}

/** Runs a query for one row more than a page, which shows whether another page follows. */
export async function readPage<Item>(
  query: { limit(limit: number): { offset(offset: number): PromiseLike<Item[]> } },
  offset: number,
) {
  const rows = await query.limit(PAGE_SIZE + 1).offset(offset);
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
