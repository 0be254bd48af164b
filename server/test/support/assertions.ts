import { expect } from 'vitest';
import { ApiError, type ErrorCode } from '../../src/errors.js';

/** Resolves to the error code of a refused request, or to `OK`. */
export function getOutcome(request: Promise<unknown>): Promise<ErrorCode | 'OK'> {
  return request.then(
    () => 'OK',
    (error: unknown) => {
      if (error instanceof ApiError) return error.code;
      throw error;
    },
  );
}

export async function expectError(request: Promise<unknown>, code: ErrorCode): Promise<void> {
  expect(await getOutcome(request)).toBe(code);
}

export async function countOutcomes(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function requireDefined<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new Error('expected a defined value');
  return value;
}

export function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}
