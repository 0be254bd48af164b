import { Stack } from 'expo-router';

import { TurnBanner } from '@/components/board/TurnBanner';
import { ScoreConflictDialog } from '@/components/score/ScoreConflictDialog';
import { useFeedbackSender } from '@/hooks/useFeedback';
import { useEntitlementCheck } from '@/hooks/usePremium';
import { useRealtime } from '@/hooks/useBoard';
import { useStackOptions } from '@/hooks/useStackOptions';

/** Keeps the tabs under a screen that a link opened directly. */
export const unstable_settings = { anchor: '(tabs)' };

/** Every route below this layout requires a signed-in user with a complete profile. */
export default function SignedInLayout() {
  useEntitlementCheck();
  useFeedbackSender();
  useRealtime();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <TurnBanner />
      <ScoreConflictDialog />
    </>
  );
}
