import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { enqueueFeedback } from '@/store/feedbackQueueStore';
import { scoreQueueStore } from '@/store/scoreQueueStore';
import { buildPlayer, buildUser } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, type ApiStubs } from '@test/stubApi';

const DRAFT = { category: 'bug', message: 'The timer stopped' } as const;

describe('notifications', () => {
  async function denyPermission(canAskAgain: boolean) {
    const permission = { ...(await getPermissionsAsync()), granted: false, canAskAgain };
    jest.mocked(getPermissionsAsync).mockResolvedValueOnce(permission);
  }

  test('a toggle is stored on the server', async () => {
    const { api } = await renderRoute('/settings', {
      api: { 'PUT /me/notification-settings': buildUser({ isTurnPushEnabled: false }) },
    });

    fireEvent.press(await screen.findByRole('switch', { name: 'Your turn' }));

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Your turn' })).not.toBeChecked(),
    );
    expect(api.getBodies('PUT /me/notification-settings')).toEqual([
      { isSessionPushEnabled: true, isTurnPushEnabled: false },
    ]);
  });

  test('a toggle reverts when saving fails', async () => {
    await renderRoute('/settings', {
      api: { 'PUT /me/notification-settings': failWithNetworkError },
    });

    fireEvent.press(await screen.findByRole('switch', { name: 'Your turn' }));

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Your turn' })).toBeChecked());
  });

  test('a denied permission links to the system settings', async () => {
    await denyPermission(false);
    await renderRoute('/settings');

    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('granting the permission removes the hint', async () => {
    await denyPermission(true);
    await renderRoute('/settings');

    await pressControl('Allow notifications');

    expect(requestPermissionsAsync).toHaveBeenCalled();
    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  });
});

describe('profile', () => {
  test('a saved name shows in Settings', async () => {
    const { api } = await renderRoute('/settings');
    await pressControl(/elena@example.com/);
    const renamedUser = buildUser({ displayName: 'Lena' });
    Object.assign(api.stubs, { 'PUT /me/profile': renamedUser, 'GET /me': renamedUser });

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Lena');
    await pressControl('Save');

    expect(await screen.findByText('Lena')).toBeOnTheScreen();
    expect(api.getBodies('PUT /me/profile')).toEqual([
      { displayName: 'Lena', gender: 'F', grade: 'B' },
    ]);
  });

  test('a failed save keeps the input', async () => {
    await renderRoute('/profile', { api: { 'PUT /me/profile': failWithNetworkError } });

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Lena');
    await pressControl('Save');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Lena');
  });
});

describe('sign-out', () => {
  async function renderWithUnsentMessage() {
    const app = await renderRoute('/settings', { api: { 'POST /feedback': failWithNetworkError } });
    await act(() => enqueueFeedback(DRAFT));
    return app;
  }

  test('warns about an unsent message', async () => {
    await renderWithUnsentMessage();

    await pressControl('Sign out');

    expect(await screen.findByText(/1 message hasn’t been sent/)).toBeOnTheScreen();
  });

  test('warns about an unsent score', async () => {
    await renderRoute('/settings');
    await act(() =>
      scoreQueueStore.update(() => [
        {
          id: 'entry-1',
          type: 'score',
          sessionId: 'session-1',
          gameId: 'game-1',
          previousScore: { scoreA: 0, scoreB: 0 },
          nextScore: { scoreA: 1, scoreB: 0 },
          sentVersion: null,
        },
      ]),
    );

    await pressControl('Sign out');

    expect(await screen.findByText(/1 score change hasn’t been sent/)).toBeOnTheScreen();
  });

  test('returns to sign-in once confirmed', async () => {
    const { getPathname } = await renderWithUnsentMessage();
    await pressControl('Sign out');

    await pressControl('Sign out anyway');

    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
  });
});

describe('account deletion', () => {
  function renderDeletion(api?: ApiStubs) {
    return renderRoute('/delete-account', {
      api: { 'GET /me/deletion-preview': { ownedGroups: [] }, 'DELETE /me': {}, ...api },
    });
  }

  async function typeConfirmation(text: string) {
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  }

  test('names the successor of each owned group', async () => {
    const ownedGroups = [
      { id: 'group-1', name: 'Tuesday Shuttlers', successor: buildPlayer('Priya') },
      { id: 'group-2', name: 'Early Birds', successor: null },
    ];
    await renderDeletion({ 'GET /me/deletion-preview': { ownedGroups } });

    expect(await screen.findByText('Priya becomes the owner')).toBeOnTheScreen();
    expect(screen.getByText(/Will be deleted/)).toBeOnTheScreen();
  });

  test('is disabled until the confirmation word is typed', async () => {
    await renderDeletion();

    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('signs out and clears the device, unsent messages included', async () => {
    const { getPathname } = await renderDeletion({ 'POST /feedback': failWithNetworkError });
    await act(() => enqueueFeedback(DRAFT));
    await typeConfirmation('delete ');

    await pressControl('Delete my account');

    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('keeps the user signed in when the request fails', async () => {
    const { getPathname } = await renderDeletion({ 'DELETE /me': failWithNetworkError });
    await typeConfirmation('DELETE');

    await pressControl('Delete my account');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/delete-account');
  });
});
