import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';

import type { User } from '@/services/api/types';
import { feedbackQueueStore, type UnsentFeedback } from '@/store/feedbackQueueStore';
import { startBoardServer } from '@test/boardServer/boardServer';
import { buildAnalysis, buildPlayedGame } from '@test/buildAnalysis';
import { buildGame } from '@test/buildBoard';
import {
  buildAttendee,
  buildGroupDetail,
  buildGroupSummary,
  buildSessionDetail,
} from '@test/buildClub';
import { buildRankingRow, buildResult, buildSeason } from '@test/buildResults';
import { buildPlayer, buildUser } from '@test/buildUser';
import { renderRoute } from '@test/renderRoute';

interface HostNode {
  type: string;
  children: (HostNode | string)[] | null;
}

interface RouteCase {
  url: string;
  /** Text that only the loaded screen shows. */
  expectedText: string | RegExp;
  user?: User | null;
  /** Runs after the first render. */
  finishLoading?: () => Promise<void> | void;
}

function layOutWall() {
  fireEvent(screen.getByTestId('wall-area'), 'layout', {
    nativeEvent: { layout: { width: 1024, height: 700 } },
  });
}

async function openRefusedMessage() {
  const entry: UnsentFeedback = {
    id: 'feedback-1',
    category: 'bug',
    message: 'The timer stops.',
    createdAt: new Date().toISOString(),
    status: 'refused',
    errorCode: null,
  };
  await act(() => feedbackQueueStore.update(() => [entry]));
  act(() => router.push(`/contact/${entry.id}`));
}

/** By file under src/app, without the extension. */
const ROUTE_CASES: Record<string, RouteCase> = {
  '(app)/(tabs)/analysis': { url: '/analysis', expectedText: 'Priya' },
  '(app)/(tabs)/index': { url: '/', expectedText: 'Tuesday Shuttlers' },
  '(app)/(tabs)/rankings': { url: '/rankings', expectedText: 'Priya' },
  '(app)/(tabs)/settings': { url: '/settings', expectedText: 'Rating 1500' },
  '(app)/contact/[id]': {
    url: '/contact',
    expectedText: 'Edit message',
    finishLoading: openRefusedMessage,
  },
  '(app)/contact/index': { url: '/contact', expectedText: 'Category' },
  '(app)/delete-account': { url: '/delete-account', expectedText: 'What happens' },
  '(app)/games': { url: '/games', expectedText: /Daniel/ },
  '(app)/group/[id]/edit': { url: '/group/group-1/edit', expectedText: 'Group name' },
  '(app)/group/[id]/index': { url: '/group/group-1', expectedText: 'K7M2QX' },
  '(app)/group/[id]/new-session': { url: '/group/group-1/new-session', expectedText: 'Venue' },
  '(app)/group/new': { url: '/group/new', expectedText: 'Group name' },
  '(app)/inbox': { url: '/inbox', expectedText: 'Nothing announced yet' },
  '(app)/join': { url: '/join', expectedText: 'Invite code' },
  '(app)/premium': { url: '/premium', expectedText: 'What Premium includes' },
  '(app)/profile': { url: '/profile', expectedText: 'Display name' },
  '(app)/session/[id]/add-players': { url: '/session/session-1/add-players', expectedText: 'Omar' },
  '(app)/session/[id]/board': { url: '/session/session-1/board', expectedText: 'Chloe' },
  '(app)/session/[id]/edit': { url: '/session/session-1/edit', expectedText: 'Save changes' },
  '(app)/session/[id]/index': { url: '/session/session-1', expectedText: 'Omar' },
  '(app)/session/[id]/league': { url: '/session/session-1/league', expectedText: /Priya/ },
  '(app)/session/[id]/requests': {
    url: '/session/session-1/requests',
    expectedText: 'No requests',
  },
  '(app)/session/[id]/results': { url: '/session/session-1/results', expectedText: /Priya/ },
  '(app)/session/[id]/score/[gameId]': {
    url: '/session/session-1/score/game-1',
    expectedText: 'Wei',
  },
  '(app)/session/[id]/up-next': {
    url: '/session/session-1/up-next',
    expectedText: 'No games lined up',
  },
  '(app)/session/[id]/wall': {
    url: '/session/session-1/wall',
    expectedText: 'Chloe',
    finishLoading: layOutWall,
  },
  '(app)/your-data': { url: '/your-data', expectedText: 'What we keep' },
  '(auth)/sign-in': { url: '/sign-in', expectedText: 'Send code', user: null },
  '(auth)/verify': {
    url: '/verify?email=elena@example.com',
    expectedText: /elena@example.com/,
    user: null,
  },
  '+not-found': { url: '/unknown', expectedText: 'Back to Groups' },
  'invite/[code]': { url: '/invite/K7M2QX', expectedText: /been invited/ },
  'profile-setup': {
    url: '/profile-setup',
    expectedText: 'Your name tag',
    user: buildUser({ isProfileComplete: false }),
  },
};

const buildPage = <Item,>(...items: Item[]) => ({ items, nextOffset: null });

const API_STUBS = {
  'GET /announcements': { ...buildPage(), unreadCount: 0 },
  'GET /feedback': buildPage(),
  'GET /groups': [buildGroupSummary()],
  'GET /groups/group-1': buildGroupDetail(),
  'GET /groups/group-1/seasons': [buildSeason()],
  'GET /groups/group-1/seasons/season-2/rankings': [buildRankingRow('Priya')],
  'GET /groups/group-1/sessions': buildPage(),
  'GET /me/analysis': buildAnalysis(),
  'GET /me/deletion-preview': { ownedGroups: [] },
  'GET /me/games': buildPage(buildPlayedGame()),
  'GET /sessions/session-1': buildSessionDetail({
    status: 'live',
    attendees: [buildAttendee('Omar')],
  }),
  'GET /sessions/session-1/pairing-constraints': [],
  'GET /sessions/session-1/rankings': [buildRankingRow('Priya')],
  'GET /sessions/session-1/standings': { teams: [], players: [buildRankingRow('Priya')] },
  'GET /sessions/session-1/results': {
    games: [buildResult()],
    players: ['Elena', 'Omar', 'Priya', 'Wei'].map((name) => buildPlayer(name)),
  },
};

async function renderCase({ url, user, finishLoading }: RouteCase) {
  const server = await startBoardServer({
    games: [buildGame({ fixtureRound: 1 })],
    session: { format: 'individualLeague', leagueRoundCount: 1 },
  });
  await renderRoute(url, { user, api: API_STUBS, apiUrl: server.url });
  await server.advanceTime(200);
  await finishLoading?.();
}

/** VoiceOver reads an accessible view as one element, so it cannot reach a control inside one. */
function listUnreachableControls() {
  return screen
    .queryAllByRole(/^(button|checkbox|radio|switch)$/)
    .filter((control) => {
      for (let view = control.parent; view; view = view.parent)
        if (typeof view.type === 'string' && view.props.accessible) return true;
      return false;
    })
    .map(({ props }) => props.accessibilityLabel);
}

/** A string or number outside `Text` is an error on a phone, and renders in a browser. */
function listStringsOutsideText(node: HostNode | null): string[] {
  if (!node || node.type === 'Text') return [];
  return (node.children ?? []).flatMap((child) =>
    typeof child === 'string' ? [child] : listStringsOutsideText(child),
  );
}

test('every route file has a case', () => {
  const routeNames = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace(/\.tsx$/, ''));

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

test.each(Object.entries(ROUTE_CASES))(
  '%s renders a valid native tree',
  async (_routeName, routeCase) => {
    await renderCase(routeCase);

    expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
    expect(listUnreachableControls()).toEqual([]);
    expect(screen.getAllByText(routeCase.expectedText)[0]).toBeOnTheScreen();
  },
);
