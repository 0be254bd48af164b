import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { respondWithError } from '@test/stubApi';

const MESSAGE = 'Please add a ladder!';

function renderContact() {
  const items: object[] = [];
  return renderRoute('/contact', {
    api: {
      'GET /feedback': () => ({ items, nextOffset: null }),
      'POST /feedback': ({ body }) => {
        items.push(Object.assign({ createdAt: '2026-03-01T09:00:00.000Z' }, body));
        return {};
      },
    },
  });
}

async function sendMessage(message: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), message);
  await pressControl('Send message');
}

async function renderRefusedMessage() {
  const { api } = await renderContact();
  api.stubs['POST /feedback'] = respondWithError(400, 'VALIDATION_FAILED');
  await sendMessage(MESSAGE);
  await screen.findByText('Not sent');
  return { api };
}

test('sends the category and the trimmed message', async () => {
  const { api } = await renderContact();
  fireEvent.press(screen.getByRole('radio', { name: 'Bug' }));

  await sendMessage(`  ${MESSAGE}\n`);

  await waitFor(() =>
    expect(api.getBodies('POST /feedback')).toMatchObject([{ category: 'bug', message: MESSAGE }]),
  );
});

test('confirms a sent message, lists it and clears the field', async () => {
  await renderContact();

  await sendMessage(MESSAGE);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText(/Your message has been sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test.each([9, 2001])('rejects a message of %i characters and keeps it', async (length) => {
  await renderContact();

  await sendMessage('a'.repeat(length));

  expect(await screen.findByText('Write between 10 and 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByText(`${length}/2000`)).toBeOnTheScreen();
});

test('a message written offline shows as queued', async () => {
  await renderContact();
  act(() => onlineManager.setOnline(false));

  await sendMessage(MESSAGE);

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test('a queued message is sent on reconnect from another screen', async () => {
  const { api } = await renderContact();
  act(() => onlineManager.setOnline(false));
  await sendMessage(MESSAGE);
  await screen.findByText('Queued');
  act(() => router.replace('/your-data'));

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(api.getBodies('POST /feedback')).toHaveLength(1));
});

test('a message is retried after a server error', async () => {
  const { api } = await renderContact();
  api.stubs['POST /feedback'] = respondWithError(500, 'INTERNAL_ERROR');
  await sendMessage(MESSAGE);
  await screen.findByText(/Message saved/);
  api.stubs['POST /feedback'] = {};

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText(/Your message has been sent/)).toBeOnTheScreen();
});

test('editing a refused message replaces it', async () => {
  const { api } = await renderRefusedMessage();
  api.stubs['POST /feedback'] = {};
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();

  await sendMessage('Please add a league ladder');

  expect(await screen.findByText(/Your message has been sent/)).toBeOnTheScreen();
  expect(screen.getByText('Your messages')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('deleting a refused message asks first', async () => {
  await renderRefusedMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Delete this message?')).toBeOnTheScreen();
});
