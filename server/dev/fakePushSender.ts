import type { PushSender } from '../src/adapters/pushSender.js';

export interface FakePushSender extends PushSender {
  messages: { userIds: string[]; title: string; body: string }[];
}

export function createFakePushSender(log: (line: string) => void = console.log): FakePushSender {
  const messages: FakePushSender['messages'] = [];
  return {
    messages,
    send(userIds, title, body) {
      messages.push({ userIds, title, body });
      log(`Push to ${userIds.length} user(s): ${title} | ${body}`);
      return Promise.resolve();
    },
  };
}
