import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { GroupEditor } from '@/components/group/GroupEditor';
import { QueryScreen } from '@/components/ui';
import { useGroup } from '@/hooks/useGroups';

export default function EditGroupScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useGroup(id)} title={t('groups.form.editTitle')}>
      {(group) => <GroupEditor group={group} />}
    </QueryScreen>
  );
}
