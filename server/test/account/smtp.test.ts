import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { signInCodes } from '../../src/db/schema.js';
import { eq } from 'drizzle-orm';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';

const REFUSED_EMAIL = 'refused@example.com';

const inbox: ParsedMail[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    callback(address === REFUSED_EMAIL ? new Error(`<${address}> is unknown`) : null);
  },
  onData(stream, _session, callback) {
    simpleParser(stream).then((mail) => {
      inbox.push(mail);
      callback();
    }, callback);
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

const { port } = listener.address() as AddressInfo;
const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Shuttleboard <club@example.com>');
const server = await startTestServer({}, { mailer });
const client = server.createClient();

describe('the SMTP mailer', () => {
  it('delivers a code that signs in', async () => {
    const email = 'kim@example.com';
    await client.call('requestCode', { body: { email } });
    expect(inbox).toMatchObject([
      { to: { text: email }, from: { value: [{ address: 'club@example.com' }] } },
    ]);
    const code = inbox[0]?.text?.match(/\d{6}/)?.[0];
    expect((await client.call('verifyCode', { body: { email, code } })).user.email).toBe(email);
  });

  it('is never given an address that holds a header', async () => {
    const body = { email: 'kim@example.com\r\nBcc: lee@example.com' };
    await expectError(client.call('requestCode', { body }), 'VALIDATION_FAILED');
  });

  it('reports a refused message, counts no request and logs no address', async () => {
    await expectError(
      client.call('requestCode', { body: { email: REFUSED_EMAIL } }),
      'MAIL_UNAVAILABLE',
    );
    expect(await server.database.$count(signInCodes, eq(signInCodes.email, REFUSED_EMAIL))).toBe(0);
    const log = server.logLines.splice(0).join();
    expect(log).toContain('Sending a sign-in code failed');
    expect(log).not.toContain(REFUSED_EMAIL);
  });
});
