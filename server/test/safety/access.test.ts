import { describe, expect, it } from 'vitest';
import { getOutcome, requireDefined } from '../support/assertions.js';
import type { TestUser } from '../support/client.js';
import { getOperation, openApiDocument, operations } from '../support/operations.js';
import { startTestServer } from '../support/server.js';
import {
  listEventRules,
  listOperationRules,
  ROLES,
  type AccessRule,
  type Role,
} from './accessRules.js';
import { createClub } from './club.js';

const server = await startTestServer();
const club = await createClub(server);
const operationRules = listOperationRules(club, club.users.owner.id);
const otherGroup = club.otherSession.group;

function getExpectedOutcome([, minimumRole, , exceptions]: AccessRule, role: Role) {
  if (ROLES.indexOf(role) >= ROLES.indexOf(minimumRole)) return exceptions?.[role] ?? 'OK';
  if (role === 'anonymous') return 'UNAUTHENTICATED';
  return role === 'outsider' || role === 'removedMember' ? 'NOT_A_MEMBER' : 'FORBIDDEN';
}

/** Text that no response to `role` may hold. An outsider who joins by code becomes a member. */
function listSecrets(name: string, role: Role): string[] {
  const isLeader = role === 'coleader' || role === 'owner';
  const isMember = ROLES.indexOf(role) >= ROLES.indexOf('viewer') || name === 'joinGroup';
  return [
    '@example.com',
    ...(role === 'outsider'
      ? []
      : ['Other Club', 'Other Hall', otherGroup.id, otherGroup.inviteCode]),
    ...(isLeader ? [] : [club.group.inviteCode, club.constraint.id]),
    ...(isMember ? [] : ['Tuesday Shuttlers', club.live.form.venue, 'Player 1']),
  ];
}

async function expectAccess(
  rule: AccessRule,
  role: Role,
  send: (user: TestUser) => Promise<unknown>,
) {
  const user = club.users[role];
  const request = send(user);
  const outcome = await getOutcome(request);
  const responseText = JSON.stringify(await request.catch((error: unknown) => error));
  const isWritten = await club.reset();

  expect(outcome, `role=${role}`).toBe(getExpectedOutcome(rule, role));
  expect(isWritten && outcome !== 'OK', `a refusal of role=${role} wrote rows`).toBe(false);
  const visibleText = responseText.replace(`"email":"${user.email}"`, '');
  expect(
    listSecrets(rule[0], role).filter((secret) => visibleText.includes(secret)),
    `role=${role}`,
  ).toEqual([]);
}

describe('the access table', () => {
  it('has a row for every operation in openapi.json', () => {
    expect(new Set(operationRules.map(([name]) => name))).toEqual(
      new Set(operations.map(({ operationId }) => operationId)),
    );
  });

  it('is checked against an openapi.json that lists every route', () => {
    expect(JSON.parse(JSON.stringify(server.app.swagger().paths))).toEqual(openApiDocument.paths);
  });
});

describe('each of the seven roles', () => {
  it.each(operationRules.map(([name, minimumRole], index) => ({ name, minimumRole, index })))(
    'may call $name from $minimumRole up, and sees no secret',
    async ({ name, index }) => {
      for (const role of ROLES) {
        const rule = requireDefined(listOperationRules(club, club.users[role].id)[index]);
        await expectAccess(rule, role, (user) => user.call(name, rule[2]));
      }
    },
  );

  it.each(listEventRules(club))('may emit %s from %s up, and sees no secret', async (...rule) => {
    for (const role of ROLES) await expectAccess(rule, role, (user) => user.emit(rule[0], rule[2]));
  });
});

describe("an owner who sends another group's id under their own group or session", () => {
  const IDEMPOTENT_DELETIONS = ['leaveSession', 'deletePairingConstraint'];
  const nestedRules = operationRules.filter(([name]) =>
    /\{\w+Id\}.*\{\w+Id\}/.test(getOperation(name).path),
  );

  it.each(nestedRules)('reaches nothing with %s', async (name, _, input) => {
    const ownIds = { groupId: otherGroup.id, sessionId: club.otherSession.id };
    const outcome = await getOutcome(otherGroup.call(name, { ...input, ...ownIds }));
    await club.reset();
    expect(outcome).toBe(IDEMPOTENT_DELETIONS.includes(name) ? 'OK' : 'NOT_FOUND');
  });
});

describe('a refused join', () => {
  it('subscribes to no broadcast', async () => {
    const { outsider } = club.users;
    await getOutcome(club.live.getSnapshot(outsider));
    await club.live.call('addCourt', { court: 9 });
    await club.otherSession.getSnapshot(outsider);
    await club.reset();
    expect(outsider.listBroadcasts()).toEqual([]);
  });
});
