import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui';
import { useGroup } from '@/hooks/useGroups';
import { useSession } from '@/hooks/useSessions';
import type { GroupDetail, SessionDetail } from '@/services/api/types';

interface SessionWithGroupProps {
  title: string;
  children: (session: SessionDetail, group: GroupDetail) => ReactNode;
}

/** A `QueryScreen` over the route's session and then its group. */
export function SessionWithGroup(props: SessionWithGroupProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useSession(id)} title={props.title}>
      {(session) => <GroupLoader session={session} {...props} />}
    </QueryScreen>
  );
}

function GroupLoader({
  session,
  title,
  children,
}: SessionWithGroupProps & { session: SessionDetail }) {
  return (
    <QueryScreen query={useGroup(session.groupId)} title={title}>
      {(group) => children(session, group)}
    </QueryScreen>
  );
}
