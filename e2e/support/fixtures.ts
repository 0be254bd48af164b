import { once } from 'node:events';
import { createServer } from 'node:http';

import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sirv from 'sirv';

import type { Profile } from '@/services/api/types';

import { startApiServer, type ApiServer } from './apiServer';
import { WEB_BUILD_DIRECTORY, WEB_PORT, WEB_URL } from './environment';
import { startInbox, type Inbox } from './inbox';
import { signUp, type TestUser } from './users';

export { expect };

export type CreateUser = (displayName: string, profile?: Partial<Profile>) => Promise<TestUser>;

/** Opens `path` on a new device that is signed in as `user`, or signed out when `user` is null. */
export type OpenDevice = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

interface TestFixtures {
  createUser: CreateUser;
  openDevice: OpenDevice;
}

interface WorkerFixtures {
  inbox: Inbox;
  server: ApiServer;
  webServer: void;
}

/** The storage that src/store/auth.ts leaves after a sign-in. */
function getSignedInStorage({ token, id }: TestUser) {
  const value = JSON.stringify({
    version: 1,
    value: { token, userId: id, isProfileComplete: true },
  });
  return { cookies: [], origins: [{ origin: WEB_URL, localStorage: [{ name: 'auth', value }] }] };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  inbox: [
    async ({}, use) => {
      const inbox = await startInbox();
      await use(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({}, use) => {
      const server = await startApiServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  webServer: [
    async ({}, use) => {
      const webServer = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true }));
      await once(webServer.listen(WEB_PORT, '127.0.0.1'), 'listening');
      await use();
      webServer.close();
    },
    { scope: 'worker', auto: true },
  ],

  async createUser({ inbox, server }, use) {
    // An earlier test may have killed the server.
    await server.start();
    await use((displayName, profile) =>
      signUp(inbox, { displayName, gender: 'unspecified', grade: 'C', ...profile }),
    );
  },

  async openDevice({ browser, server }, use) {
    await server.start();
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (user, path = '/', options) => {
      const context = await browser.newContext({
        storageState: user ? getSignedInStorage(user) : undefined,
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
