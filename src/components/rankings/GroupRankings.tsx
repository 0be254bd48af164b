import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { useBoardSubscription } from '@/hooks/useBoard';
import { useLiveResults } from '@/hooks/useResults';
import type { GroupSummary, Session } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';

import { SeasonRankings } from './SeasonRankings';
import { SessionRankings } from './SessionRankings';

const SCOPES = ['session', 'season'] as const;

function LiveResultsSubscription({ session }: { session: Session }) {
  useBoardSubscription(session.id);
  useLiveResults(session);
  return null;
}

interface GroupRankingsProps {
  groups: GroupSummary[];
  defaultGroup: GroupSummary;
}

export function GroupRankings({ groups, defaultGroup }: GroupRankingsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [groupId, setGroupId] = useState(defaultGroup.id);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('season');
  const group = groups.find(({ id }) => id === groupId) ?? defaultGroup;
  const ScopeRankings = scope === 'season' ? SeasonRankings : SessionRankings;

  function showGroupPicker() {
    showActionSheet({
      title: t('rankings.pickGroup'),
      actions: groups.map(({ id, name }) => ({
        label: name,
        isSelected: id === group.id,
        onPress: () => setGroupId(id),
      })),
    });
  }

  return (
    <>
      {isFocused && group.liveSession && <LiveResultsSubscription session={group.liveSession} />}
      <ScopeRankings
        key={group.id}
        group={group}
        groupPicker={
          groups.length > 1
            ? { title: t('rankings.pickGroup'), value: group.name, onPress: showGroupPicker }
            : group.name
        }
        scopeControl={
          <SegmentedControl
            label={t('rankings.scope.label')}
            options={SCOPES.map((value) => ({ value, label: t(`rankings.scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        }
      />
    </>
  );
}
