import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SMTP_PORT } from './environment';

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** Starts a local SMTP server that keeps the latest message to each address. */
export async function startInbox() {
  const textByRecipient = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) textByRecipient.set(address, text);
        acknowledge();
      }, acknowledge);
    },
  });
  await new Promise<void>((resolve) => server.listen(SMTP_PORT, '127.0.0.1', resolve));

  return {
    /** The message has arrived by the time that `POST /auth/code` responds. */
    getSignInCode(email: string): string {
      const code = textByRecipient.get(email)?.match(/\b\d{6}\b/)?.[0];
      if (!code) throw new Error(`No sign-in code was mailed to email=${email}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
