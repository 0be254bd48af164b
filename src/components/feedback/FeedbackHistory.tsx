import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  PageFooter,
  Row,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useSentFeedback, useUnsentFeedback } from '@/hooks/useFeedback';
import { getCodeMessage } from '@/services/api/errors';
import { removeFeedback, type UnsentFeedback } from '@/store/feedbackQueueStore';
import { confirmAction } from '@/store/overlays';

import { FeedbackCard } from './FeedbackCard';

/** The user's unsent messages, then the sent ones, newest first. */
export function FeedbackHistory() {
  const { t } = useTranslation();
  const sent = useSentFeedback();
  const unsentEntries = useUnsentFeedback()
    .filter((entry) => !sent.data?.some(({ id }) => id === entry.id))
    .reverse();

  return (
    <>
      <SectionHeader title={t('feedback.history')} />
      {unsentEntries.map((entry) => (
        <FeedbackCard key={entry.id} feedback={entry} status={entry.status}>
          {entry.status === 'refused' ? (
            <RefusalActions entry={entry} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {t(
                entry.errorCode === 'FEEDBACK_LIMIT_REACHED'
                  ? 'feedback.limitHint'
                  : 'feedback.queuedHint',
              )}
            </Text>
          )}
        </FeedbackCard>
      ))}
      {sent.data?.map((feedback) => (
        <FeedbackCard key={feedback.id} feedback={feedback} status="sent" />
      ))}
      {sent.data?.length === 0 && unsentEntries.length === 0 && (
        <Text color="textSecondary">{t('feedback.noMessages')}</Text>
      )}
      {sent.isPending && <SkeletonList rowCount={1} />}
      {sent.isLoadingError && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('feedback.historyUnavailable')}
          action={
            <Button variant="text" size="small" label={t('common.retry')} onPress={sent.refetch} />
          }
        />
      )}
      <PageFooter query={sent} />
    </>
  );
}

function RefusalActions({ entry }: { entry: UnsentFeedback }) {
  const { t } = useTranslation();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('feedback.removeTitle'),
      message: t('feedback.removeMessage'),
      confirmLabel: t('feedback.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeFeedback(entry.id);
  }

  return (
    <>
      <Text variant="caption" color="danger">
        {getCodeMessage(entry.errorCode)}
      </Text>
      <Row>
        <Button
          variant="dangerOutline"
          size="small"
          label={t('feedback.remove')}
          onPress={confirmRemoval}
          style={styles.action}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('feedback.edit')}
          onPress={() => router.push(`/contact/${entry.id}`)}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
