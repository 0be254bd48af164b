import { Stack } from 'expo-router';

<<<<<<< HEAD
import { useFeedbackSender } from '@/hooks/useFeedback';
import { useEntitlementCheck } from '@/hooks/usePremium';
=======
import { useRealtime } from '@/hooks/useBoard';
>>>>>>> 544f76f (Add the board's socket sync, score queue and drag primitives)
import { useStackOptions } from '@/hooks/useStackOptions';

/** Keeps the tabs under a screen that a link opened directly. */
export const unstable_settings = { anchor: '(tabs)' };

/** Every route below this layout requires a signed-in user with a complete profile. */
export default function SignedInLayout() {
<<<<<<< HEAD
  useEntitlementCheck();
  useFeedbackSender();
=======
  useRealtime();
>>>>>>> 544f76f (Add the board's socket sync, score queue and drag primitives)
  return <Stack screenOptions={useStackOptions()} />;
}
