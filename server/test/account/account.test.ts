import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { authTokens } from '../../src/db/schema.js';
import { purgeExpiredTokens } from '../../src/modules/auth/token.service.js';
import { createArray, expectError } from '../support/assertions.js';
import type { TestClient } from '../support/client.js';
import { dumpTables } from '../support/database.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const { clock } = server;

describe('a token', () => {
  it('is stored only as a hash', async () => {
    const { token } = await server.createUser();
    expect(await dumpTables(server.database)).not.toContain(token);
  });

  it('expires after 90 days unused, for requests and sockets', async () => {
    const user = await server.createUser();
    clock.advance({ days: 91 });
    await expectError(user.call('getUser'), 'UNAUTHENTICATED');
    await expectError(user.connect(), 'UNAUTHENTICATED');
  });

  it('lasts as long as it is used', async () => {
    const user = await server.createUser();
    clock.advance({ days: 89 });
    await user.call('getUser');
    clock.advance({ days: 89 });
    expect((await user.call('getUser')).id).toBe(user.id);
  });

  it('is purged once it has expired', async () => {
    await server.createUser();
    clock.advance({ days: 91 });
    const { id: userId } = await server.createUser();
    await purgeExpiredTokens(server.context);
    expect(await server.database.select().from(authTokens)).toMatchObject([{ userId }]);
  });

  it('ends with its socket at sign-out', async () => {
    const user = await server.createUser();
    await user.connect();
    await user.call('signOut');
    await expect.poll(() => user.isConnected).toBe(false);
    await expectError(user.call('getUser'), 'UNAUTHENTICATED');
  });

  it('outlasts a sign-out on another device', async () => {
    const user = await server.createUser();
    await (await server.signInAs(user.email)).call('signOut');
    expect((await user.call('getUser')).id).toBe(user.id);
  });
});

describe('a profile', () => {
  async function saveName(displayName: string, fields = {}) {
    const user = await server.signInAs();
    return user.call('updateProfile', {
      body: { displayName, gender: 'F', grade: 'B', ...fields },
    });
  }

  it.each([
    ['trimmed', '  Kim \n Lee ', 'Kim Lee'],
    ['NFC', '김민수'.normalize('NFD'), '김민수'],
    ['counted in code points', '🏸'.repeat(20), '🏸'.repeat(20)],
    ['kept as text', `<b>"O'Neil"; --`, `<b>"O'Neil"; --`],
  ])('has a name that is %s', async (_, typedName, displayName) => {
    expect(await saveName(typedName)).toMatchObject({ displayName, isProfileComplete: true });
  });

  it.each([' K ', '🏸', 'K'.repeat(21), 'Ki\0m', '\u200b\u200b', 'Kim\ud800'])(
    'refuses the name %j',
    async (name) => {
      await expectError(saveName(name), 'VALIDATION_FAILED');
    },
  );

  it('cannot set the rating or premium', async () => {
    const fields = { rating: 3000, premiumUntil: '2099-01-01T00:00:00Z' };
    expect(await saveName('Kim', fields)).toMatchObject({ rating: 1500, premiumUntil: null });
  });

  it('is required to create a group', async () => {
    const user = await server.signInAs();
    const body = { name: 'Club', courtCount: 2 };
    await expectError(user.call('createGroup', { body }), 'PROFILE_INCOMPLETE');
  });
});

describe('feedback', () => {
  function sendFeedback(user: TestClient, fields = {}) {
    const body = { category: 'suggestion', message: 'Please add a ladder.', ...fields };
    return user.call('sendFeedback', { body });
  }

  it('is stored once when it is sent several times with one id', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    await Promise.all(createArray(5, () => sendFeedback(user, { id })));
    expect((await user.call('listFeedback')).items).toMatchObject([{ id }]);
  });

  it("does not reveal another user's message with the same id", async () => {
    const { id } = await sendFeedback(await server.createUser());
    const otherUser = await server.createUser();
    const message = 'A different\nmessage';
    expect(await sendFeedback(otherUser, { id, message })).toMatchObject({ message });
    expect((await otherUser.call('listFeedback')).items).toMatchObject([{ message }]);
  });

  it.each([9, 2001])('of %i characters is refused', async (length) => {
    const user = await server.createUser();
    await expectError(sendFeedback(user, { message: 'x'.repeat(length) }), 'VALIDATION_FAILED');
  });

  it('is limited to 20 messages a day', async () => {
    const user = await server.createUser();
    await Promise.all(createArray(20, () => sendFeedback(user)));
    await expectError(sendFeedback(user), 'FEEDBACK_LIMIT_REACHED');
    clock.advance({ hours: 25 });
    expect((await sendFeedback(user)).category).toBe('suggestion');
  });
});
