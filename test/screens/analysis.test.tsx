import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Circle } from 'react-native-svg';

import type { Schemas } from '@/services/api/types';
import { buildAnalysis, buildPlayedGame } from '@test/buildAnalysis';
import { buildPlayer } from '@test/buildUser';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, respondWithError } from '@test/stubApi';

function renderAnalysis(analysis: Partial<Schemas['Analysis']> = {}, items = [buildPlayedGame()]) {
  return renderRoute('/analysis', {
    api: {
      'GET /me/analysis': buildAnalysis(analysis),
      'GET /me/games': { items, nextOffset: null },
    },
  });
}

test('shows the win rate, the record and the mean margin', async () => {
  await renderAnalysis({ winRate: 0.7, wins: 7, losses: 3, meanMargin: 3.14 });

  expect(await screen.findByLabelText('Win rate: 70%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Record: 7–3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg. margin: +3.1')).toBeOnTheScreen();
});

test('shows the empty state without a game', async () => {
  await renderAnalysis({ gameCount: 0, totalGameCount: 0 }, []);

  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});

test('the upgrade prompt of a limited analysis opens Premium', async () => {
  const { getPathname } = await renderAnalysis({
    isLimited: true,
    gameCount: 10,
    totalGameCount: 37,
  });

  expect(await screen.findByText('Last 10 of 37 games')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Upgrade' }));

  expect(getPathname()).toBe('/premium');
});

test('omits the upgrade prompt when no game is hidden', async () => {
  await renderAnalysis();

  expect(await screen.findByText('1 game')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('a chart has a text alternative with its extremes', async () => {
  const finishedAt = '2025-03-04T12:00:00.000Z';
  await renderAnalysis({
    timeline: [1512, 1488, 1530, 1521].map((rating) => ({ finishedAt, rating, winRate: 0.5 })),
  });

  expect(
    await screen.findByLabelText(/from 1512 .* to 1521 .* Lowest 1488, highest 1530/),
  ).toBeOnTheScreen();
});

test('a chart of one game draws its marker inside the canvas', async () => {
  await renderAnalysis();

  const chart = await screen.findByLabelText(/^Rating over time: 1512/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  const { cx, cy } = chart.findByType(Circle).props;
  expect(cx).toBeGreaterThan(100);
  expect(cx).toBeLessThan(200);
  expect(cy).toBeGreaterThan(0);
});

test('omits the win rate chart while every game ended level', async () => {
  await renderAnalysis({
    winRate: null,
    timeline: [{ finishedAt: '2025-03-04T12:00:00.000Z', winRate: null, rating: 1500 }],
  });

  expect(await screen.findByText('Rating over time')).toBeOnTheScreen();
  expect(screen.queryByText('Win rate over time')).toBeNull();
});

test('switches from partner records to opponent records', async () => {
  await renderAnalysis();
  expect(await screen.findByLabelText('Priya: won 1, lost 0')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Opponents' }));

  expect(screen.getByLabelText('Daniel: won 1, lost 0')).toBeOnTheScreen();
});

test('names a former player "Former member" in the game list', async () => {
  const formerPlayer = buildPlayer('Wei', { kind: 'former', displayName: null, grade: null });
  await renderAnalysis({}, [buildPlayedGame({ opponents: [formerPlayer], partners: [] })]);

  expect(await screen.findByText('v Former member')).toBeOnTheScreen();
});

test('refetches when the tab is shown again', async () => {
  const { api } = await renderAnalysis();
  await screen.findByText('1 game');
  act(() => router.navigate('/settings'));
  api.stubs['GET /me/analysis'] = buildAnalysis({ gameCount: 2 });

  act(() => router.navigate('/analysis'));

  expect(await screen.findByText('2 games')).toBeOnTheScreen();
});

test('keeps the cached analysis while offline', async () => {
  await renderAnalysis();
  await screen.findByText('1 game');
  act(() => router.navigate('/settings'));
  act(() => onlineManager.setOnline(false));

  await act(async () => router.navigate('/analysis'));

  expect(screen.getByLabelText('Record: 1–0')).toBeOnTheScreen();
});

test('Retry loads the analysis after a failure', async () => {
  const { api } = await renderRoute('/analysis', {
    api: { 'GET /me/analysis': failWithNetworkError },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stubs['GET /me/analysis'] = buildAnalysis();

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Record: 1–0')).toBeOnTheScreen();
});

describe('the game list', () => {
  const firstPage = { items: [buildPlayedGame()], nextOffset: 1 };

  test('appends the next page without repeating a game', async () => {
    const items = [buildPlayedGame(), buildPlayedGame({ id: 'game-2', pointsAgainst: 9 })];
    await renderRoute('/games', {
      api: {
        'GET /me/games': ({ query }) =>
          query.offset === '0' ? firstPage : { items, nextOffset: null },
      },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

    expect(await screen.findByText('21–9')).toBeOnTheScreen();
    expect(screen.getAllByText('21–15')).toHaveLength(1);
  });

  test('keeps its rows and offers Retry when the next page fails', async () => {
    const { api } = await renderRoute('/games', { api: { 'GET /me/games': firstPage } });
    const moreButton = await screen.findByRole('button', { name: 'Show more' });
    api.stubs['GET /me/games'] = respondWithError(500, 'INTERNAL_ERROR');

    fireEvent.press(moreButton);

    expect(
      await screen.findByRole('button', { name: 'Retry' }, { timeout: 5000 }),
    ).toBeOnTheScreen();
    expect(screen.getByText('21–15')).toBeOnTheScreen();
  });
});
