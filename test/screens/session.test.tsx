import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { SessionDetail } from '@/services/api/types';
import { buildAttendee, buildGroupDetail, buildSessionDetail } from '@test/buildClub';
import { buildPlayer } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, respondWithError, type ApiStubs } from '@test/stubApi';

const SESSION_PATH = '/sessions/session-1';

function renderSession(subpath: string, overrides?: Partial<SessionDetail>, api?: ApiStubs) {
  return renderRoute(`/session/session-1${subpath}`, {
    api: {
      [`GET ${SESSION_PATH}`]: buildSessionDetail(overrides),
      'GET /groups/group-1': buildGroupDetail(),
      ...api,
    },
  });
}

describe('Session detail', () => {
  test.each([
    ['draft', 'owner', 'Publish'],
    ['published', 'owner', 'Start session'],
    ['published', 'member', 'Join'],
    ['live', 'member', 'Open board'],
    ['closed', 'member', 'Results'],
  ] as const)('status=%s offers role=%s "%s"', async (status, role, name) => {
    await renderSession('', { status, role });

    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  test('Join on a full session answers "Session full"', async () => {
    await renderSession(
      '',
      { role: 'member', capacity: 4, attendeeCount: 4 },
      { [`PUT ${SESSION_PATH}/attendees/user-elena`]: respondWithError(409, 'SESSION_FULL') },
    );

    await pressControl('Join');

    expect(await screen.findByText('Session full')).toBeOnTheScreen();
  });

  describe('check-in', () => {
    const route = `PUT ${SESSION_PATH}/attendees/user-omar/check-in`;
    const attendees = [buildAttendee('Omar')];

    test('shows before the server answers', async () => {
      await renderSession('', { attendees }, { [route]: () => new Promise(() => {}) });

      await pressControl('Check in Omar', 'switch');

      expect(screen.getByRole('switch', { name: 'Check in Omar' })).toBeChecked();
    });

    test('reverts when the request fails', async () => {
      await renderSession('', { attendees }, { [route]: failWithNetworkError });

      await pressControl('Check in Omar', 'switch');

      expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
      expect(screen.getByRole('switch', { name: 'Check in Omar' })).not.toBeChecked();
    });
  });

  test('cancelling a weekly session can end the series', async () => {
    const route = `POST ${SESSION_PATH}/cancel`;
    const { api } = await renderSession('', { isRepeatedWeekly: true }, { [route]: {} });
    await pressControl('More options');
    await pressControl('Cancel session');

    await pressControl('Cancel and stop repeating');

    expect(api.getBodies(route)).toEqual([{ stopsRepeating: true }]);
  });

  test('the shared text lists those who hold a spot', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderSession('', {
      attendees: [buildAttendee('Wei', { state: 'left' }), buildAttendee('Omar')],
    });

    await pressControl('Share');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('\n1. Omar\n') });
  });
});

describe('Session editor', () => {
  const updateRoute = `PUT ${SESSION_PATH}`;

  test('rejects a capacity below 4 without a request', async () => {
    const { api } = await renderSession('/edit');
    fireEvent.changeText(await screen.findByLabelText('Capacity'), '3');

    await pressControl('Save changes');

    expect(screen.getByText('Enter a number from 4 to 200.')).toBeOnTheScreen();
    expect(api.getBodies(updateRoute)).toEqual([]);
  });

  test("saving keeps another leader's change to an untouched field", async () => {
    const { api } = await renderSession('/edit', {}, { [updateRoute]: {} });
    fireEvent.changeText(await screen.findByLabelText('Venue'), 'Town Hall');
    api.stubs[`GET ${SESSION_PATH}`] = buildSessionDetail({ courts: [1, 2] });
    await act(() => jest.advanceTimersByTimeAsync(11_000));

    await pressControl('Save changes');

    expect(api.getBodies(updateRoute)).toMatchObject([{ venue: 'Town Hall', courts: [1, 2] }]);
  });

  test('locks the game type once a game exists', async () => {
    await renderSession('/edit', { hasGames: true });

    expect(await screen.findByRole('radio', { name: 'Singles' })).toBeDisabled();
  });

  test("a new session inherits the previous one's settings", async () => {
    const previousSession = buildSessionDetail({ selectionMode: 'minimizeRepeats' });
    const { api } = await renderRoute('/group/group-1/new-session', {
      api: {
        'GET /groups/group-1': buildGroupDetail(),
        'GET /groups/group-1/sessions': { items: [previousSession], nextOffset: null },
        'POST /groups/group-1/sessions': previousSession,
      },
    });

    await pressControl('Save draft');

    expect(api.getBodies('POST /groups/group-1/sessions')).toMatchObject([
      { status: 'draft', form: { venue: previousSession.venue, selectionMode: 'minimizeRepeats' } },
    ]);
  });
});

test('a new guest is added to the session', async () => {
  await renderSession(
    '/add-players',
    {},
    {
      'POST /groups/group-1/guests': buildPlayer('Tom', { kind: 'guest' }),
      [`PUT ${SESSION_PATH}/attendees/user-tom`]: {},
    },
  );
  await pressControl(/New guest/);
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Tom');
  await pressControl(/Beginner/, 'radio');

  await pressControl('Add guest');

  expect(await screen.findByText('Tom added')).toBeOnTheScreen();
});
