import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppProviders } from '@/components/shared/AppProviders';
import { iconFont } from '@/components/ui';
import { fonts } from '@/constants/theme';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useTheme } from '@/hooks/useTheme';
import { useAuthStore } from '@/store/auth';

export { CrashScreen as ErrorBoundary } from '@/components/shared/CrashScreen';

export default function RootLayout() {
  const { isRestored, account } = useAuthStore();
  const screenOptions = useStackOptions();
  const { isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
    [fonts.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
    [fonts.extrabold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
    ...iconFont,
  });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <StatusBar style="auto" />
      {/* Colours the native container, which shows around a screen during a transition. */}
      <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
        <Stack screenOptions={screenOptions}>
          <Stack.Protected guard={account?.isProfileComplete === true}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={account?.isProfileComplete === false}>
            <Stack.Screen name="profile-setup" />
          </Stack.Protected>
          <Stack.Protected guard={account === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </AppProviders>
  );
}
