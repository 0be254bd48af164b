import { useEffect } from 'react';

import { i18n } from '@/locales';
import { callApi } from '@/services/api/client';
import { queryKeys } from '@/services/queryKeys';
import { feedbackQueueStore, flushFeedbackQueue } from '@/store/feedbackQueueStore';
import { showToast } from '@/store/overlays';

import { useIsOnline, useIsServerReachable } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

const RETRY_INTERVAL_MS = 30_000;

/** Newest first. */
export function useSentFeedback() {
  return usePagedQuery(queryKeys.feedback, (offset) =>
    callApi((api) => api.GET('/feedback', { params: { query: { offset } } })),
  );
}

/** Oldest first. */
export function useUnsentFeedback() {
  return feedbackQueueStore.useStore(({ value }) => value);
}

/** Tries to send the entry `id` now, and tells the user when it has to wait. */
export async function sendOrReportQueued(id: string) {
  await flushFeedbackQueue();
  const entry = feedbackQueueStore.getValue().find((other) => other.id === id);
  if (entry?.status === 'queued') showToast(i18n.t('feedback.queuedToast'), { tone: 'info' });
}

/** Sends queued messages at launch, on reconnect, and periodically while any remain. */
export function useFeedbackSender() {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const hasQueuedEntries = feedbackQueueStore.useStore(({ value }) =>
    value.some(({ status }) => status === 'queued'),
  );

  useEffect(() => {
    if (!hasQueuedEntries || !isOnline) return;
    if (isServerReachable) void flushFeedbackQueue();
    const timer = setInterval(flushFeedbackQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedEntries, isOnline, isServerReachable]);
}
