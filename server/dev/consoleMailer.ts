import type { Mailer } from '../src/adapters/mailer.js';

export const consoleMailer: Mailer = {
  send({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
    return Promise.resolve();
  },
};
