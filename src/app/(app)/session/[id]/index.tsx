import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionOverview } from '@/components/session/SessionOverview';
import { QueryScreen } from '@/components/ui';
import { useSession } from '@/hooks/useSessions';

export default function SessionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useSession(id)} title={t('sessions.title')}>
      {(session) => <SessionOverview session={session} />}
    </QueryScreen>
  );
}
