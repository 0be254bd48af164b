import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionEditor } from '@/components/session/editor/SessionEditor';
import { getNewSessionValues } from '@/components/session/editor/sessionForm';
import { QueryScreen } from '@/components/ui';
import { useGroup } from '@/hooks/useGroups';
import { useGroupSessions } from '@/hooks/useSessions';

export default function NewSessionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const group = useGroup(id);
  const upcoming = useGroupSessions(id, 'upcoming');
  const past = useGroupSessions(id, 'past');
  const latestSession = upcoming.data?.at(-1) ?? past.data?.[0];
  // The form reads its initial values once, so it waits for the session that they come from.
  const isReady = [upcoming, past].every((query) => query.data !== undefined || query.isFetched);

  return (
    <QueryScreen
      query={{ ...group, data: isReady ? group.data : undefined }}
      title={t('sessions.editor.createTitle')}
    >
      {(data) => (
        <SessionEditor
          group={data}
          initialValues={getNewSessionValues(data.courtCount, latestSession, new Date())}
          onSaved={(sessionId) => router.replace(`/session/${sessionId}`)}
        />
      )}
    </QueryScreen>
  );
}
