import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';

import type { Profile, Schemas } from '@/services/api/types';
import type { SocketOperations } from '@/services/socket';

import { createGroup, createSession } from './arrange';
import { API_URL } from './environment';
import { expect, type CreateUser } from './fixtures';
import { getData, type TestUser } from './users';

/** Sends one board request as `user`, from outside any device. A refusal throws. */
async function sendBoardRequest<Name extends keyof SocketOperations>(
  user: TestUser,
  name: Name,
  request: SocketOperations[Name][0],
): Promise<SocketOperations[Name][1]> {
  const socket = io(API_URL, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    const { data, error } = await socket.timeout(10_000).emitWithAck(name, request);
    if (error) throw new Error(`${name} failed: ${JSON.stringify(error)}`);
    return data;
  } finally {
    socket.disconnect();
  }
}

export type PlayerSeed = [
  displayName: string,
  grade?: Profile['grade'],
  gender?: Profile['gender'],
];

interface NightOptions extends Omit<NonNullable<Parameters<typeof createSession>[2]>, 'attendees'> {
  courtCount?: number;
  /** Queued after the member, as guests, which need no sign-in. */
  players: PlayerSeed[];
}

/** A live session led by Elena, who does not play. Sam, a member of grade C, is first in the queue. */
export async function createClubNight(
  createUser: CreateUser,
  { players, courtCount = 2, ...sessionOptions }: NightOptions,
) {
  const [leader, member] = await Promise.all([
    createUser('Elena', { gender: 'F', grade: 'B' }),
    createUser('Sam', { gender: 'M' }),
  ]);
  const group = await createGroup(leader, { courtCount, members: [member] });
  const guests = await createGuests(leader, group.id, players);
  const session = await createSession(leader, group, {
    status: 'live',
    attendees: [member, ...guests],
    ...sessionOptions,
  });
  return {
    leader,
    member,
    group,
    guests,
    sessionId: session.id,
    boardPath: `/session/${session.id}/board`,
  };
}

export async function createGuests(leader: TestUser, groupId: string, players: PlayerSeed[]) {
  const guests = [];
  for (const [displayName, grade = 'C', gender = 'unspecified'] of players) {
    guests.push(
      await getData(
        leader.api.POST('/groups/{groupId}/guests', {
          params: { path: { groupId } },
          body: { displayName, grade, gender },
        }),
      ),
    );
  }
  return guests;
}

export function getSnapshot(user: TestUser, sessionId: string) {
  return sendBoardRequest(user, 'join', { sessionId });
}

/** Auto-fills `court` and brings its game to `score`. Returns the game's id and version. */
export async function startGame(
  leader: TestUser,
  sessionId: string,
  court: number,
  score?: Schemas['Score'],
) {
  let { event } = await sendBoardRequest(leader, 'assign', {
    sessionId,
    gameId: null,
    version: 0,
    payload: { mode: 'auto', court },
  });
  const gameId = event.gameId ?? '';
  if (score)
    ({ event } = await sendBoardRequest(leader, 'score', {
      sessionId,
      gameId,
      version: event.version,
      payload: score,
    }));
  return { gameId, version: event.version, scorePath: `/session/${sessionId}/score/${gameId}` };
}

export const getCourt = (page: Page, court: number) =>
  page.getByRole('group', { name: `Court ${court}`, exact: true });

/** The tag of `name`, wherever it is within `scope`. */
export const getTag = (scope: Page | Locator, name: string) =>
  scope.getByLabel(new RegExp(`^${name} · Grade`));

export const getEmptySlot = (page: Page, court: number) =>
  getCourt(page, court)
    .getByRole('button', { name: /^Empty spot/ })
    .first();

export const getAddPointButton = (page: Page, side: 'A' | 'B') =>
  page.getByRole('button', { name: /^Add a point/ }).nth(side === 'A' ? 0 : 1);

export const getCourtScore = (page: Page, court: number, score: string) =>
  page.getByLabel(`Court ${court} score ${score}`, { exact: true });

export async function waitUntilLive(...pages: Page[]) {
  for (const page of pages)
    await expect(page.getByText('LIVE', { exact: true }).last()).toBeVisible();
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger on `source` and holds it there until the tag lifts. */
export async function liftTag(source: Locator) {
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  await source.scrollIntoViewIfNeeded();
  let position = await getCenter(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  await expect(page.getByTestId('drag-preview')).toBeVisible();

  return {
    async moveTo(end: { x: number; y: number }, stepCount = 8) {
      const start = position;
      for (let step = 1; step <= stepCount; step++) {
        position = {
          x: start.x + ((end.x - start.x) * step) / stepCount,
          y: start.y + ((end.y - start.y) * step) / stepCount,
        };
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [position],
        });
      }
    },
    drop: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function dragTag(source: Locator, target: Locator) {
  const drag = await liftTag(source);
  await drag.moveTo(await getCenter(target));
  await drag.drop();
}
