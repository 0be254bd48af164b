import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { renderRoute } from '@test/renderRoute';

type Announcement = Schemas['Announcement'];

const unread: Announcement = {
  id: 'announcement-2',
  type: 'cancelled',
  isRead: false,
  createdAt: '2026-03-02T09:00:00.000Z',
  sessionId: 'session-1',
  groupName: 'Tuesday Shuttlers',
  startsAt: '2026-03-03T19:00:00.000Z',
  endsAt: '2026-03-03T22:00:00.000Z',
  venue: 'Riverside Sports Hall',
};
const read: Announcement = {
  ...unread,
  id: 'announcement-1',
  type: 'published',
  isRead: true,
  createdAt: '2026-03-01T09:00:00.000Z',
};

function renderInbox(initialItems: Announcement[]) {
  let items = initialItems;
  return renderRoute('/inbox', {
    api: {
      'GET /announcements': () => ({
        items,
        nextOffset: null,
        unreadCount: items.filter(({ isRead }) => !isRead).length,
      }),
      'POST /announcements/read': () => {
        items = items.map((item) => ({ ...item, isRead: true }));
        return {};
      },
    },
  });
}

test('shows the empty state without an announcement', async () => {
  await renderInbox([]);

  expect(await screen.findByText('Nothing announced yet')).toBeOnTheScreen();
});

test('marks announcements read up to the newest one shown', async () => {
  const { api } = await renderInbox([unread, read]);

  await waitFor(() =>
    expect(api.getBodies('POST /announcements/read')).toEqual([{ until: unread.createdAt }]),
  );
});

test('an announcement stays highlighted after it is marked read', async () => {
  const { api } = await renderInbox([unread, read]);
  await waitFor(() => expect(api.getBodies('POST /announcements/read')).toHaveLength(1));

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test('sends no request when everything is read', async () => {
  const { api } = await renderInbox([read]);

  await screen.findByText('New session');

  expect(api.getBodies('POST /announcements/read')).toEqual([]);
});

test('an announcement opens its session', async () => {
  const { getPathname } = await renderInbox([read]);

  fireEvent.press(await screen.findByText('New session'));

  expect(getPathname()).toBe('/session/session-1');
});
