import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { signInCodes } from '../../src/db/schema.js';
import { purgeExpiredCodes } from '../../src/modules/auth/auth.service.js';
import { countOutcomes, createArray, expectError, requireDefined } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const { clock } = server;
const client = server.createClient();

const createEmail = () => `${randomUUID()}@example.com`;
const sendCodeRequest = (email: string) => client.call('requestCode', { body: { email } });
const verifyCode = (email: string, code: string) =>
  client.call('verifyCode', { body: { email, code } });

async function requestCode(email = createEmail()) {
  await sendCodeRequest(email);
  const code = server.mailer.getLastCode();
  return { email, code };
}

function guessConcurrently(email: string, guessCount: number) {
  return countOutcomes(createArray(guessCount, () => verifyCode(email, 'wrong')));
}

describe('a sign-in code', () => {
  it('creates an account without a profile on its first use', async () => {
    const { email, code } = await requestCode();
    const { token } = await verifyCode(email, code);
    expect(await server.createClient(token).call('getUser')).toMatchObject({
      email,
      isProfileComplete: false,
      rating: 1500,
    });
  });

  it('signs in to the same account however the email and code are spaced or cased', async () => {
    const user = await server.signInAs('kim@example.com');
    const { code } = await requestCode(' Kim@Example.COM ');
    const spacedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    expect((await verifyCode('KIM@example.com', spacedCode)).user.id).toBe(user.id);
  });

  it('is requested with the same reply for a known and an unknown email', async () => {
    const { email } = await server.signInAs();
    expect(await sendCodeRequest(email)).toEqual(await sendCodeRequest(createEmail()));
  });

  it('is stored only as a bcrypt hash', async () => {
    const { email, code } = await requestCode();
    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    expect(row?.codeHash).toMatch(/^\$2[aby]\$/);
    expect(Object.values(requireDefined(row))).not.toContain(code);
  });

  it('is refused with status 400 when wrong, so that the app does not sign out', async () => {
    const { email } = await requestCode();
    const response = await client.sendRequest('verifyCode', { body: { email, code: 'wrong' } });
    expect([response.statusCode, response.json()]).toMatchObject([400, { code: 'CODE_INVALID' }]);
  });

  it('does not work for another email', async () => {
    const { code } = await requestCode();
    await expectError(verifyCode(createEmail(), code), 'CODE_INVALID');
  });

  it('works once, even when it is sent three times at once', async () => {
    const { email, code } = await requestCode();
    expect(await countOutcomes(createArray(3, () => verifyCode(email, code)))).toEqual({
      OK: 1,
      CODE_INVALID: 2,
    });
  });

  it('expires after 10 minutes', async () => {
    const [first, second] = [await requestCode(), await requestCode()];
    clock.advance({ minutes: 9, seconds: 59 });
    await verifyCode(first.email, first.code);
    clock.advance({ seconds: 1 });
    await expectError(verifyCode(second.email, second.code), 'CODE_INVALID');
  });

  it('is cancelled by a new one', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);
    await expectError(verifyCode(email, code), 'CODE_INVALID');
  });

  it('still works after four wrong guesses', async () => {
    const { email, code } = await requestCode();
    await guessConcurrently(email, 4);
    expect((await verifyCode(email, code)).user.email).toBe(email);
  });

  it('ends after five wrong guesses, parallel ones included', async () => {
    const { email, code } = await requestCode();
    await guessConcurrently(email, 5);
    await expectError(verifyCode(email, code), 'CODE_INVALID');
  });

  it('is purged after a day', async () => {
    await requestCode();
    clock.advance({ hours: 26 });
    const { email } = await requestCode();
    await purgeExpiredCodes(server.context);
    expect(await server.database.select().from(signInCodes)).toMatchObject([{ email }]);
  });
});

describe('the sign-in limits', () => {
  it('allow five requests an hour per normalised email, parallel ones included', async () => {
    const email = createEmail();
    const requests = createArray(6, (index) =>
      sendCodeRequest(index % 2 ? email : email.toUpperCase()),
    );
    expect(await countOutcomes(requests)).toEqual({ OK: 5, CODE_REQUEST_LIMIT_REACHED: 1 });
    clock.advance({ hours: 1 });
    expect(await sendCodeRequest(email)).toEqual({});
  });

  it('pause an email for a day after 30 wrong guesses', async () => {
    const { email } = await requestCode();
    await server.database
      .update(signInCodes)
      .set({ failedAttemptCount: 28 })
      .where(eq(signInCodes.email, email));
    const { code } = await requestCode(email);

    expect(await guessConcurrently(email, 4)).toEqual({ CODE_INVALID: 2, SIGN_IN_PAUSED: 2 });
    await expectError(verifyCode(email, code), 'SIGN_IN_PAUSED');
    await expectError(sendCodeRequest(email), 'SIGN_IN_PAUSED');
    clock.advance({ hours: 25 });
    expect(await sendCodeRequest(email)).toEqual({});
  });
});
