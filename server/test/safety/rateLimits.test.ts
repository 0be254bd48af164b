import { describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/rateLimiter.js';
import { countOutcomes, createArray, expectError } from '../support/assertions.js';
import { startTestServer, type TestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const createLimit = (points: number) => ({ points, duration: 3_600 });
const rateLimits = {
  anonymous: createLimit(2),
  request: createLimit(20),
  socketEvent: createLimit(3),
  leagueSchedule: createLimit(1),
};
const server = await startTestServer({ rateLimits, trustedProxies: ['127.0.0.1'] });
const serverWithoutProxy = await startTestServer({ rateLimits });

function createForwardedClient(target: TestServer, forwardedFor: string) {
  return target.createClient('', { 'x-forwarded-for': forwardedFor });
}

function guessCode(target: TestServer, forwardedFor: string) {
  const body = { email: 'kim@example.com', code: '123456' };
  return createForwardedClient(target, forwardedFor).call('verifyCode', { body });
}

describe('the limit per address', () => {
  it('counts each client behind a trusted proxy separately', async () => {
    expect(await countOutcomes(createArray(3, () => guessCode(server, '192.0.2.1')))).toEqual({
      CODE_INVALID: 2,
      RATE_LIMITED: 1,
    });
    await expectError(guessCode(server, '192.0.2.2'), 'CODE_INVALID');
  });

  it('ignores the addresses that a client puts before its own', async () => {
    const guesses = createArray(3, (index) => guessCode(server, `198.51.100.${index}, 192.0.2.3`));
    expect(await countOutcomes(guesses)).toEqual({ CODE_INVALID: 2, RATE_LIMITED: 1 });
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const guesses = createArray(3, (index) => guessCode(serverWithoutProxy, `192.0.2.${index}`));
    expect(await countOutcomes(guesses)).toEqual({ CODE_INVALID: 2, RATE_LIMITED: 1 });
  });

  it('counts socket handshakes without a valid token, behind the proxy too', async () => {
    const connect = (address: string) => createForwardedClient(server, address).connect();
    expect(await countOutcomes(createArray(3, () => connect('192.0.2.4')))).toEqual({
      UNAUTHENTICATED: 2,
      RATE_LIMITED: 1,
    });
    await expectError(connect('192.0.2.5'), 'UNAUTHENTICATED');
  });

  it('applies neither to signed-in users nor to health checks', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.6' };
    await countOutcomes(createArray(3, () => guessCode(server, '192.0.2.6')));
    const client = server.createClient((await server.createUser()).token, headers);
    expect(await countOutcomes([client.call('getUser'), client.call('getHealth')])).toEqual({
      OK: 2,
    });
  });

  it('admits by default 200 people on one Wi-Fi who each request and enter a code twice', () => {
    expect(DEFAULT_RATE_LIMITS.anonymous.points).toBeGreaterThanOrEqual(200 * 4);
  });
});

describe('the limits per user', () => {
  it("refuse one user's excess requests and not another's", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    expect(await countOutcomes(createArray(21, () => user.call('getUser')))).toEqual({
      OK: 20,
      RATE_LIMITED: 1,
    });
    expect((await otherUser.call('getUser')).id).toBe(otherUser.id);
  });

  it('refuse excess socket events', async () => {
    const session = await TestSession.create(server, { players: 0 });
    expect(await countOutcomes(createArray(4, () => session.getSnapshot()))).toEqual({
      OK: 3,
      RATE_LIMITED: 1,
    });
  });

  it('refuse excess league schedules', async () => {
    const session = await TestSession.create(server);
    const body = { format: 'individualLeague', roundCount: 1 };
    await session.call('previewLeague', { body });
    await expectError(session.call('previewLeague', { body }), 'RATE_LIMITED');
  });
});
