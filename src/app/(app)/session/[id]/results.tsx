import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionResults } from '@/components/results/SessionResults';
import { QueryScreen } from '@/components/ui';
import { useSession } from '@/hooks/useSessions';

export default function ResultsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useSession(id)} title={t('results.title')}>
      {(session) => <SessionResults session={session} />}
    </QueryScreen>
  );
}
