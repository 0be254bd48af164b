import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, ErrorBanner, SegmentedControl, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useAddPairingConstraint } from '@/hooks/usePairingConstraints';
import type { Schemas } from '@/services/api/types';

import { PlayerGrid } from '../PlayerGrid';

interface PairingConstraintSheetProps {
  sessionId: string;
  initialUserIds: string[];
  onClose: () => void;
}

export function PairingConstraintSheet({
  sessionId,
  initialUserIds,
  onClose,
}: PairingConstraintSheetProps) {
  const { t } = useTranslation();
  const isDoubles = useBoardValue(sessionId, ({ session }) => session.gameType === 'doubles');
  const [type, setType] = useState<Schemas['PairingType']>(isDoubles ? 'together' : 'apart');
  const [userIds, setUserIds] = useState(initialUserIds);
  const addConstraint = useAddPairingConstraint(sessionId, onClose);

  function togglePlayer(userId: string) {
    setUserIds(
      userIds.includes(userId)
        ? userIds.filter((id) => id !== userId)
        : [...userIds.slice(0, 1), userId],
    );
  }

  return (
    <BottomSheet
      title={t('board.requests.add')}
      subtitle={t('board.requests.pickTwo')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={addConstraint.error} />
          <Button
            label={t('board.requests.save')}
            isDisabled={userIds.length < 2}
            isPending={addConstraint.isPending}
            onPress={() => addConstraint.mutate({ type, userIds })}
          />
        </>
      }
    >
      <View style={styles.form}>
        {isDoubles && (
          <SegmentedControl
            label={t('board.requests.type')}
            value={type}
            onChange={setType}
            options={(['together', 'apart'] as const).map((value) => ({
              value,
              label: t(`board.requests.${value}`),
            }))}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {t(`board.requests.${type}Hint`)}
        </Text>
        <PlayerGrid sessionId={sessionId} selectedUserIds={userIds} onToggle={togglePlayer} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
