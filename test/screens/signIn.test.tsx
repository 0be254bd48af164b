import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@test/buildUser';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, respondWithError } from '@test/stubApi';

const VERIFY_URL = '/verify?email=elena@example.com';

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send code' })));
}

test('a protected route redirects a signed-out user to sign-in', async () => {
  const { getPathname } = await renderRoute('/settings', { user: null });

  expect(getPathname()).toBe('/sign-in');
});

test('requests a code for the normalised email', async () => {
  const { api } = await renderRoute('/', { user: null, api: { 'POST /auth/code': {} } });

  await submitEmail(' Elena@Example.com ');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(api.getBodies('POST /auth/code')).toEqual([{ email: 'elena@example.com' }]);
});

test('rejects a malformed email without a request', async () => {
  const { api } = await renderRoute('/', { user: null });

  await submitEmail('elena');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('offers a retry and keeps the email when the server is unreachable', async () => {
  await renderRoute('/', { user: null, api: { 'POST /auth/code': failWithNetworkError } });

  await submitEmail('elena@example.com');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('elena@example.com');
});

test('shows the retry message when the request times out', async () => {
  await renderRoute('/', { user: null, api: { 'POST /auth/code': () => new Promise(() => {}) } });

  await submitEmail('elena@example.com');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

test('shows "Code invalid" for a refused code', async () => {
  await renderRoute(VERIFY_URL, {
    user: null,
    api: { 'POST /auth/verify': respondWithError(400, 'CODE_INVALID') },
  });

  fireEvent.changeText(screen.getByLabelText('Code'), '123 456');

  expect(await screen.findByText(/Code invalid/)).toBeOnTheScreen();
});

test('a first sign-in leads to profile setup', async () => {
  const user = buildUser({ isProfileComplete: false, displayName: null, grade: null });
  await renderRoute(VERIFY_URL, {
    user: null,
    api: { 'POST /auth/verify': { token: 'token', user } },
  });

  fireEvent.changeText(screen.getByLabelText('Code'), '123456');

  expect(await screen.findByText('Your name tag')).toBeOnTheScreen();
});
