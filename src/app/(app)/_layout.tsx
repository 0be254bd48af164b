import { Stack } from 'expo-router';

import { useStackOptions } from '@/hooks/useStackOptions';

/** Keeps the tabs under a screen that a link opened directly. */
export const unstable_settings = { anchor: '(tabs)' };

/** Every route below this layout requires a signed-in user with a complete profile. */
export default function SignedInLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
