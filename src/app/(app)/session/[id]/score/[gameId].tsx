import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { ScoreEntry } from '@/components/score/ScoreEntry';
import { useScreenAwake } from '@/hooks/useScreenAwake';

export default function ScoreScreen() {
  const { t } = useTranslation();
  const { id, gameId } = useLocalSearchParams<{ id: string; gameId: string }>();
  useScreenAwake();
  return (
    <BoardGate sessionId={id} title={t('score.title')}>
      <ScoreEntry sessionId={id} gameId={gameId} />
    </BoardGate>
  );
}
