import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '@/components/feedback/FeedbackForm';
import { Banner, Screen, ScreenHeader } from '@/components/ui';
import { getCodeMessage } from '@/services/api/errors';
import { feedbackQueueStore } from '@/store/feedbackQueueStore';

/** Corrects a message that the server refused. */
export default function EditFeedbackScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once: sending removes the entry before this screen has closed.
  const [entry] = useState(() => feedbackQueueStore.getValue().find((other) => other.id === id));

  if (!entry) return <Redirect href="/contact" />;
  return (
    <Screen header={<ScreenHeader title={t('feedback.editTitle')} />}>
      <Banner tone="danger" icon="alert-circle-outline" message={getCodeMessage(entry.errorCode)} />
      <FeedbackForm editedEntry={entry} />
    </Screen>
  );
}
