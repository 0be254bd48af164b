import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { expectError, getOutcome } from '../support/assertions.js';
import type { OperationInput } from '../support/operations.js';
import { startTestServer } from '../support/server.js';
import { listEventRules, listOperationRules } from './accessRules.js';
import { createClub } from './club.js';

const server = await startTestServer();
const club = await createClub(server);
const { owner } = club.users;

const SEED = 20_300_108;
const RUNS_PER_FIELD = 10;

/** Tried in every field before the random values: PostgreSQL stores neither NUL nor 2^31. */
const FIXED_VALUES = [null, -1, 2 ** 31, 'Text with \0', 'Text with \ud800'];

const valueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [[]], [null], { toString: null }),
  fc.constantFrom(-1, 0, 1, 0.5, 20, 21, 99, 200, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '%', "'; --", '__proto__', 'x'.repeat(3_000)),
  fc.constantFrom('0000-01-01T00:00:00Z', '2030-02-30T00:00:00Z', '2199-12-31T23:59:59-23:59'),
  fc.constantFrom(
    '00000000-0000-0000-0000-000000000000',
    club.users.outsider.id,
    club.users.player.id.toUpperCase(),
    club.users.removedMember.id,
    club.guest.id,
    club.activeGame.id,
    club.finishedGame.id,
    club.draft.id,
    club.live.id,
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [
    [key],
    ...listFieldPaths(field).map((path) => [key, ...path]),
  ]);
}

function replaceField(container: object, [key = '', ...path]: string[], value: unknown): object {
  const field =
    path.length > 0 ? replaceField(Reflect.get(container, key) as object, path, value) : value;
  return Object.assign(structuredClone(container), { [key]: field });
}

/** Replaces each field of a valid input in turn. A refused request must leave every row as it was. */
async function checkFields(
  input: OperationInput,
  send: (input: OperationInput) => Promise<unknown>,
) {
  for (const [index, path] of listFieldPaths(input).entries()) {
    const property = fc.asyncProperty(valueArbitrary, async (value) => {
      const outcome = await getOutcome(send({ ...replaceField(input, path, value) }));
      const isWritten = await club.reset();
      expect(outcome, path.join('.')).not.toBe('INTERNAL_ERROR');
      expect(isWritten && outcome !== 'OK', path.join('.')).toBe(false);
    });
    await fc.assert(property, {
      seed: SEED + index,
      numRuns: RUNS_PER_FIELD,
      examples: FIXED_VALUES.map((value): [unknown] => [value]),
      endOnFailure: true,
    });
  }
}

describe('a malformed or extreme field causes no internal error or partial write', () => {
  const operationRules = listOperationRules(club, owner.id).filter(
    ([, , input]) => listFieldPaths(input).length > 0,
  );

  it.each(operationRules)('in operation %s', (name, _, input) =>
    checkFields(input, (changedInput) => owner.call(name, changedInput)),
  );

  it.each(listEventRules(club))('in event %s', (name, _, input) =>
    checkFields(input, (changedInput) => owner.emit(name, changedInput)),
  );
});

describe('a malformed socket event', () => {
  const eventNames = [...new Set(listEventRules(club).map(([name]) => name))];

  it.each(eventNames)('%s is refused when its payload is not an object', async (name) => {
    for (const payload of [undefined, null, 7, 'text', [], Buffer.from('binary')]) {
      await expectError(owner.emit(name, payload), 'VALIDATION_FAILED');
    }
  });

  it('without a callback, or with an unknown name, leaves the socket usable', async () => {
    const socket = await owner.connect();
    for (const name of [...eventNames, 'unknown', 'error', '__proto__']) socket.emit(name, {}, 7);
    expect((await club.live.getSnapshot(owner)).session.id).toBe(club.live.id);
  });
});

describe('a malformed HTTP request', () => {
  it.each([
    ['truncated JSON', '/groups', 'application/json', '{"name":'],
    ['an empty body', '/groups', 'application/json', ''],
    ['a __proto__ key', '/groups', 'application/json', '{"__proto__":{"name":"Club"}}'],
    ['another media type', '/groups', 'application/xml', '<group/>'],
    ['deep nesting', '/groups', 'application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
    ['a broken escape in its path', '/groups/%E0%A4%A/leave', 'application/json', '{}'],
  ])('with %s is refused with an error code', async (_, url, contentType, payload) => {
    const headers = { 'content-type': contentType, authorization: `Bearer ${owner.token}` };
    const response = await server.app.inject({ method: 'POST', url, headers, payload });
    expect([response.statusCode, response.json()]).toMatchObject([
      400,
      { code: 'VALIDATION_FAILED' },
    ]);
  });
});
