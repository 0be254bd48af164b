import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { PairingConstraintList } from '@/components/board/requests/PairingConstraintList';

export default function RequestsScreen() {
  const { t } = useTranslation();
  const { id, userId } = useLocalSearchParams<{ id: string; userId?: string }>();
  return (
    <BoardGate sessionId={id} title={t('board.requests.title')}>
      <PairingConstraintList sessionId={id} firstUserId={userId} />
    </BoardGate>
  );
}
