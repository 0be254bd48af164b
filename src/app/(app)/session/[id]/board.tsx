import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { LiveBoard } from '@/components/board/LiveBoard';
import { useScreenAwake } from '@/hooks/useScreenAwake';

export default function BoardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  useScreenAwake();
  return (
    <BoardGate sessionId={id} title={t('board.title')}>
      <LiveBoard sessionId={id} />
    </BoardGate>
  );
}
