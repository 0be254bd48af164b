import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { i18n } from '@/locales';
import { callApi } from '@/services/api/client';
import { getErrorCode, isRefusal } from '@/services/api/errors';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';

import { createAccountStore } from './createAccountStore';
import { showToast } from './overlays';

export const FEEDBACK_CATEGORIES = ['suggestion', 'bug', 'other'] as const;

const unsentFeedbackSchema = v.object({
  /** The server stores each id once, which makes a repeated request harmless. */
  id: v.string(),
  category: v.picklist(FEEDBACK_CATEGORIES),
  message: v.string(),
  createdAt: v.string(),
  /** A `refused` entry is not sent again; it stays until the user edits or deletes it. */
  status: v.picklist(['queued', 'refused']),
  /** The server's error code for the latest attempt. */
  errorCode: v.nullable(v.string()),
});

export type UnsentFeedback = v.InferOutput<typeof unsentFeedbackSchema>;
export type FeedbackDraft = Pick<UnsentFeedback, 'category' | 'message'>;

/** Oldest first. */
export const feedbackQueueStore = createAccountStore<UnsentFeedback[]>({
  name: 'feedback',
  kind: 'queue',
  version: 1,
  schema: v.array(unsentFeedbackSchema),
  initialValue: [],
});

/** Resolves with the new entry's id once it is on disk. It replaces the entry `replacedId`. */
export async function enqueueFeedback(draft: FeedbackDraft, replacedId?: string): Promise<string> {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  await feedbackQueueStore.update((entries) => [
    ...entries.filter((entry) => entry.id !== replacedId),
    { ...draft, id, createdAt, status: 'queued', errorCode: null },
  ]);
  return id;
}

export function removeFeedback(id: string): Promise<void> {
  return feedbackQueueStore.update((entries) => entries.filter((entry) => entry.id !== id));
}

let activeFlush: Promise<void> | undefined;

/** Sends the queued entries in order, until one fails temporarily. Concurrent calls share one run. */
export function flushFeedbackQueue(): Promise<void> {
  activeFlush ??= sendQueuedEntries().finally(() => {
    activeFlush = undefined;
  });
  return activeFlush;
}

async function sendQueuedEntries() {
  await feedbackQueueStore.waitUntilLoaded();
  let entry = findQueuedEntry();
  while (entry && (await sendEntry(entry))) entry = findQueuedEntry();
}

function findQueuedEntry() {
  return feedbackQueueStore.getValue().find(({ status }) => status === 'queued');
}

/** Resolves with false when the entry is still queued. */
async function sendEntry({ id, category, message }: UnsentFeedback): Promise<boolean> {
  try {
    await callApi((api) => api.POST('/feedback', { body: { id, category, message } }));
  } catch (error) {
    const errorCode = getErrorCode(error);
    // After a 401 the entry waits for the account's next sign-in.
    const isRefused = isRefusal(error) && errorCode !== 'UNAUTHENTICATED';
    const status = isRefused ? 'refused' : 'queued';
    await feedbackQueueStore.update((entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, status, errorCode } : entry)),
    );
    if (isRefused) showToast(i18n.t('feedback.refusedToast'), { tone: 'error' });
    return isRefused;
  }
  showToast(i18n.t('feedback.sentToast'));
  // The sent list is refetched first, so that the message never leaves the screen.
  await queryClient.invalidateQueries({ queryKey: queryKeys.feedback });
  await removeFeedback(id);
  return true;
}
