import { buildUser } from '@test/buildUser';
import { setUpApp } from '@test/renderRoute';
import { failWithNetworkError, respondWithError, type ApiStubs } from '@test/stubApi';

import { expireToken, signIn } from './auth';
import { enqueueFeedback, feedbackQueueStore, flushFeedbackQueue } from './feedbackQueueStore';

const firstDraft = { category: 'suggestion', message: 'Please add a ladder' } as const;
const secondDraft = { category: 'bug', message: 'The timer stopped' } as const;

async function setUpQueue(stub: ApiStubs[string]) {
  const { api } = await setUpApp({ api: { 'POST /feedback': stub } });
  return { api, id: await enqueueFeedback(firstDraft) };
}

test('sends entries in order and removes them', async () => {
  const { api } = await setUpQueue({});
  await enqueueFeedback(secondDraft);

  await flushFeedbackQueue();

  expect(api.getBodies('POST /feedback')).toMatchObject([firstDraft, secondDraft]);
  expect(feedbackQueueStore.getValue()).toEqual([]);
});

test('concurrent flushes send an entry once', async () => {
  const { api } = await setUpQueue({});

  await Promise.all([flushFeedbackQueue(), flushFeedbackQueue()]);

  expect(api.getBodies('POST /feedback')).toHaveLength(1);
});

test('a retry repeats the id of the first attempt', async () => {
  const { api, id } = await setUpQueue(failWithNetworkError);
  await flushFeedbackQueue();

  await flushFeedbackQueue();

  expect(api.getBodies('POST /feedback')).toMatchObject([{ id }, { id }]);
});

test.each([
  { status: 500, code: 'INTERNAL_ERROR' },
  { status: 429, code: 'FEEDBACK_LIMIT_REACHED' },
])('an entry stays queued after status=$status', async ({ status, code }) => {
  await setUpQueue(respondWithError(status, code));

  await flushFeedbackQueue();

  expect(feedbackQueueStore.getValue()).toMatchObject([{ status: 'queued', errorCode: code }]);
});

test('a refused entry is kept and does not block the next one', async () => {
  const { api } = await setUpQueue(respondWithError(400, 'VALIDATION_FAILED'));
  await flushFeedbackQueue();
  api.stubs['POST /feedback'] = {};
  await enqueueFeedback(secondDraft);

  await flushFeedbackQueue();

  expect(feedbackQueueStore.getValue()).toMatchObject([{ ...firstDraft, status: 'refused' }]);
});

test('an entry rejected with status=401 is still queued at the next sign-in', async () => {
  await setUpQueue(respondWithError(401, 'UNAUTHENTICATED'));
  await flushFeedbackQueue();

  await signIn({ token: 'new-token', user: buildUser() });
  await feedbackQueueStore.waitUntilLoaded();

  expect(feedbackQueueStore.getValue()).toMatchObject([{ ...firstDraft, status: 'queued' }]);
});

test('another account does not send the entry', async () => {
  const { api } = await setUpQueue({});
  await expireToken();
  await signIn({ token: 'other-token', user: buildUser({ id: 'user-omar' }) });

  await flushFeedbackQueue();

  expect(api.getBodies('POST /feedback')).toEqual([]);
});
