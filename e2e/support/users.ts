import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/services/api/generated';
import type { Profile } from '@/services/api/types';

import { API_URL } from './environment';
import type { Inbox } from './inbox';

export interface TestUser extends Profile {
  id: string;
  email: string;
  token: string;
  /** The typed API, signed in as this user. A failed request throws. */
  api: Client<paths>;
}

function createApi(token?: string) {
  const api = createClient<paths>({
    baseUrl: API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url} status=${response.status} ${await response.text()}`,
      );
    },
  });
  return api;
}

/** Resolves with the response body of a request made through `TestUser.api`. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}

export function createEmail(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs a new user up with a mailed code and completes their profile. */
export async function signUp(inbox: Inbox, profile: Profile): Promise<TestUser> {
  const email = createEmail();
  await createApi().POST('/auth/code', { body: { email } });
  const { token, user } = await getData(
    createApi().POST('/auth/verify', { body: { email, code: inbox.getSignInCode(email) } }),
  );
  const api = createApi(token);
  await api.PUT('/me/profile', { body: profile });
  return { ...profile, id: user.id, email, token, api };
}
