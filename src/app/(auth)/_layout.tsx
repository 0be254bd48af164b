import { Stack } from 'expo-router';

import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
