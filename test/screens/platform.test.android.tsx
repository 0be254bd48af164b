import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, FlatList } from 'react-native';

import { useHeldTag } from '@/store/board/heldTag';
import { showActionSheet } from '@/store/overlays';
import { renderBoardRoute } from '@test/boardServer/renderBoardRoute';
import { renderRoute } from '@test/renderRoute';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let backListeners: BackListener[];

beforeEach(() => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** Calls the newest listener first, until one handles the event. */
function pressBackButton() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  return act(async () => void backListeners.some((listener) => listener(event)));
}

const selectTag = () => fireEvent.press(screen.getByRole('button', { name: /^Chloe/ }));

test('the back button closes a sheet and keeps the screen', async () => {
  const { getPathname } = await renderRoute('/your-data');
  act(() => showActionSheet({ title: 'Options', actions: [] }));

  await pressBackButton();

  expect(screen.queryByText('Options')).toBeNull();
  expect(getPathname()).toBe('/your-data');
});

test('the back button asks before it discards typed text', async () => {
  await renderRoute('/group/new');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Sunday');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('the back button releases a selected tag and keeps the board', async () => {
  const { getPathname } = await renderBoardRoute('/board');
  selectTag();

  await pressBackButton();

  expect(useHeldTag.getState().userId).toBeNull();
  expect(getPathname()).toBe('/session/session-1/board');
});

test('a selected tag does not take the back button from a screen above the board', async () => {
  const { getPathname } = await renderBoardRoute('/board');
  selectTag();
  await act(async () => router.push('/your-data'));

  await pressBackButton();

  expect(getPathname()).toBe('/session/session-1/board');
});

test('the queue keeps clipped rows attached, since detaching a view cancels its gesture', async () => {
  await renderBoardRoute('/board');

  expect(screen.UNSAFE_getByType(FlatList).props.removeClippedSubviews).toBe(false);
});
