import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  ScreenHeader,
} from '@/components/ui';
import { useBoardValue } from '@/hooks/useBoard';
import { useClubAction } from '@/hooks/useClubMutation';
import { usePairingConstraints } from '@/hooks/usePairingConstraints';
import type { Schemas } from '@/services/api/types';

import { BoardScreenFrame } from '../BoardScreenFrame';
import { describeSide } from '../describeGame';
import { PairingConstraintSheet } from './PairingConstraintSheet';

function PairingConstraintRow({
  sessionId,
  constraint,
}: {
  sessionId: string;
  constraint: Schemas['PairingConstraint'];
}) {
  const { t } = useTranslation();
  const { runAction, isPending } = useClubAction();
  const names = useBoardValue(sessionId, (board) => describeSide(board, constraint.userIds)) ?? '';
  const params = { path: { sessionId, constraintId: constraint.id } };
  return (
    <ListRow
      icon={constraint.type === 'together' ? 'link-variant' : 'link-variant-off'}
      title={names}
      subtitle={t(`board.requests.${constraint.type}`)}
      trailing={
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('board.requests.remove', { names })}
          isDisabled={isPending}
          onPress={() =>
            runAction({
              request: (api) =>
                api.DELETE('/sessions/{sessionId}/pairing-constraints/{constraintId}', { params }),
            })
          }
        />
      }
    />
  );
}

/** With `firstUserId`, opens on the form for a new constraint of that player. */
export function PairingConstraintList({
  sessionId,
  firstUserId,
}: {
  sessionId: string;
  firstUserId?: string;
}) {
  const { t } = useTranslation();
  const query = usePairingConstraints(sessionId);
  const [formUserIds, setFormUserIds] = useState(firstUserId ? [firstUserId] : null);

  return (
    <BoardScreenFrame
      sessionId={sessionId}
      header={
        <ScreenHeader title={t('board.requests.title')} subtitle={t('board.requests.subtitle')} />
      }
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button icon="plus" label={t('board.requests.add')} onPress={() => setFormUserIds([])} />
        )
      }
    >
      <QueryState query={query}>
        {(constraints) =>
          constraints.length === 0 ? (
            <EmptyState
              icon="link-variant"
              title={t('board.requests.emptyTitle')}
              message={t('board.requests.emptyMessage')}
            />
          ) : (
            <ListCard>
              {constraints.map((constraint) => (
                <PairingConstraintRow
                  key={constraint.id}
                  sessionId={sessionId}
                  constraint={constraint}
                />
              ))}
            </ListCard>
          )
        }
      </QueryState>
      {formUserIds && (
        <PairingConstraintSheet
          sessionId={sessionId}
          initialUserIds={formUserIds}
          onClose={() => setFormUserIds(null)}
        />
      )}
    </BoardScreenFrame>
  );
}
