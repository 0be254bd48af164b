import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const pool = server.database.$client;
const client = server.createClient();

describe('the log', () => {
  it('is JSON that holds no code, token or email of a sign-in', async () => {
    const email = 'kim@example.com';
    await client.call('requestCode', { body: { email } });
    const code = server.mailer.getLastCode();
    const { token } = await client.call('verifyCode', { body: { email, code } });
    await expectError(client.call('verifyCode', { body: { email, code } }), 'CODE_INVALID');
    await server.createClient(token).call('getUser');
    await server.createClient(token).connect();

    // Numbers such as timestamps could hold the six digits by chance.
    const entries = server.logLines.map((line): unknown =>
      JSON.parse(line, (_, value: unknown) => (typeof value === 'number' ? 0 : value)),
    );
    expect(entries).not.toEqual([]);
    for (const secret of [email, code, token])
      expect(JSON.stringify(entries)).not.toContain(secret);
  });

  it('describes a failed query without its parameters', async () => {
    const email = 'lee@example.com';
    await pool.query(
      `alter table sign_in_codes add constraint always_fails check (false) not valid`,
    );
    const response = await client.sendRequest('requestCode', { body: { email } });
    await pool.query('alter table sign_in_codes drop constraint always_fails');

    const log = server.logLines.splice(0).join();
    expect(log).toContain('always_fails');
    expect(log).not.toMatch(/lee@example|\$2[aby]\$/);
    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain('always_fails');
  });
});
