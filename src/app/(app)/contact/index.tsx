import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '@/components/feedback/FeedbackForm';
import { FeedbackHistory } from '@/components/feedback/FeedbackHistory';
import { Screen, ScreenHeader, Text } from '@/components/ui';

export default function ContactScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('feedback.title')} />}>
      <Text color="textSecondary">{t('feedback.introduction')}</Text>
      <FeedbackForm />
      <FeedbackHistory />
    </Screen>
  );
}
