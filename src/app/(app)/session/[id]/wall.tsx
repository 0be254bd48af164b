import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { FullScreenBoard } from '@/components/board/wall/FullScreenBoard';
import { useScreenAwake } from '@/hooks/useScreenAwake';

export default function WallDisplayScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  useScreenAwake();
  return (
    <BoardGate sessionId={id} title={t('board.menu.wall')}>
      <FullScreenBoard sessionId={id} />
    </BoardGate>
  );
}
