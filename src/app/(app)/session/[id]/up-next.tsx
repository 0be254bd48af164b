import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { UpNextList } from '@/components/board/upNext/UpNextList';

export default function UpNextScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BoardGate sessionId={id} title={t('board.upNext.title')}>
      <UpNextList sessionId={id} />
    </BoardGate>
  );
}
