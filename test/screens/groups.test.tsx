import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { GroupSummary } from '@/services/api/types';
import { buildGroupDetail, buildGroupSummary, buildSessionDetail } from '@test/buildClub';
import { buildUser } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, respondWithError } from '@test/stubApi';

function renderGroups(overrides?: Partial<GroupSummary>) {
  return renderRoute('/', { api: { 'GET /groups': [buildGroupSummary(overrides)] } });
}

describe('Groups', () => {
  test('shows the empty state to a user without groups', async () => {
    await renderRoute('/', { api: { 'GET /groups': [] } });

    expect(
      await screen.findByText('No groups yet – create one or enter an invite code.'),
    ).toBeOnTheScreen();
  });

  test('Retry loads the groups after a failure', async () => {
    const { api } = await renderRoute('/', { api: { 'GET /groups': failWithNetworkError } });
    await screen.findByText('No connection');
    api.stubs['GET /groups'] = [buildGroupSummary()];

    await pressControl('Retry');

    expect(await screen.findByText('Tuesday Shuttlers')).toBeOnTheScreen();
  });

  test('keeps the groups under the offline bar while offline', async () => {
    await renderGroups();
    await screen.findByText('Tuesday Shuttlers');

    act(() => onlineManager.setOnline(false));
    await act(() => jest.advanceTimersByTimeAsync(11_000));

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Tuesday Shuttlers')).toBeOnTheScreen();
  });

  test.each([
    ['You’re next', { queuePosition: 1 }],
    ['Number 5 in the queue', { queuePosition: 5 }],
    ['Go to court 4', { state: 'playing', court: 4 }],
    ['You’re resting', { state: 'resting' }],
    ['You’re signed up', { checkedIn: false }],
  ] as const)('the live card says "%s"', async (expectedText, status) => {
    await renderGroups({
      liveSession: buildSessionDetail({ status: 'live' }),
      playerStatus: {
        checkedIn: true,
        state: 'waiting',
        court: null,
        queuePosition: null,
        estimatedStartAt: null,
        ...status,
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the inbox button names the unread count', async () => {
    await renderRoute('/', {
      api: {
        'GET /groups': [],
        'GET /announcements': { items: [], nextOffset: null, unreadCount: 2 },
      },
    });

    expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });
});

describe('Create group', () => {
  test('keeps the name after a failed request', async () => {
    await renderRoute('/group/new', { api: { 'POST /groups': failWithNetworkError } });
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Sunday Smash');

    await pressControl('Create group');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Sunday Smash');
  });

  test('asks before going back discards the name', async () => {
    const { getPathname } = await renderRoute('/group/new');
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Group name'), 'Sunday Smash'),
    );

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(getPathname()).toBe('/group/new');
  });
});

describe('Join by code', () => {
  test('normalises a code typed with spaces in lower case', async () => {
    const { api } = await renderRoute('/join', {
      api: { 'POST /groups/join': buildGroupDetail() },
    });
    fireEvent.changeText(screen.getByLabelText('Invite code'), ' k7m 2qx ');

    await pressControl('Join group');

    expect(api.getBodies('POST /groups/join')).toEqual([{ inviteCode: 'K7M2QX' }]);
  });

  test('explains a refused code', async () => {
    await renderRoute('/join?code=K7M2QX', {
      api: { 'POST /groups/join': respondWithError(404, 'INVITE_CODE_INVALID') },
    });

    await pressControl('Join group');

    expect(await screen.findByText(/No group has that code/)).toBeOnTheScreen();
  });

  test('an invite link fills the code in', async () => {
    await renderRoute('/invite/k7m2qx');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
  });
});

describe('Profile setup', () => {
  const newUser = buildUser({ isProfileComplete: false, displayName: null, grade: null });

  test('requires a name and a grade', async () => {
    await renderRoute('/', { user: newUser });

    await pressControl('Continue');

    expect(screen.getByText('Use 2 to 20 characters.')).toBeOnTheScreen();
    expect(screen.getByText(/Choose the closest grade/)).toBeOnTheScreen();
  });

  test('sends the name trimmed and in NFC', async () => {
    const { api } = await renderRoute('/', {
      user: newUser,
      api: { 'PUT /me/profile': buildUser(), 'GET /me': buildUser() },
    });
    fireEvent.changeText(screen.getByLabelText('Display name'), ' Chloe\u0301 ');
    await pressControl(/Beginner/, 'radio');

    await pressControl('Continue');

    expect(api.getBodies('PUT /me/profile')).toEqual([
      { displayName: 'Chlo\u00e9', gender: 'unspecified', grade: 'E' },
    ]);
  });
});
