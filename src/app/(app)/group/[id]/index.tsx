import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GroupOverview } from '@/components/group/GroupOverview';
import { QueryScreen } from '@/components/ui';
import { useGroup } from '@/hooks/useGroups';

export default function GroupScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useGroup(id)} title={t('groups.detail.title')}>
      {(group) => <GroupOverview group={group} />}
    </QueryScreen>
  );
}
