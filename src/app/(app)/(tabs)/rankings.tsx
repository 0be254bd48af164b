import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GroupRankings } from '@/components/rankings/GroupRankings';
import { RankingSkeleton } from '@/components/rankings/RankingSkeleton';
import { Button, EmptyState, QueryState, Screen, TabHeader } from '@/components/ui';
import { useGroups } from '@/hooks/useGroups';

export default function RankingsScreen() {
  const { t } = useTranslation();
  const groupsQuery = useGroups();
  const groups = groupsQuery.data ?? [];
  const defaultGroup = groups.find(({ liveSession }) => liveSession) ?? groups[0];

  if (defaultGroup) return <GroupRankings groups={groups} defaultGroup={defaultGroup} />;
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.rankings')} />}
      onRefresh={groupsQuery.refetch}
    >
      <QueryState query={groupsQuery} skeleton={<RankingSkeleton />}>
        {() => (
          <EmptyState
            icon="trophy-outline"
            title={t('rankings.empty.groupsTitle')}
            message={t('rankings.empty.groups')}
          >
            <Button label={t('rankings.empty.goToGroups')} onPress={() => router.navigate('/')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
