import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRef } from 'react';

import { EmailForm } from '@/components/auth/EmailForm';
import { SignInArtwork } from '@/components/auth/SignInArtwork';
import { Banner, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/hooks/useTheme';
import { usePendingInvite } from '@/store/pendingInvite';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAccessory } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasInvite = usePendingInvite((state) => state.inviteCode !== null);
  const scrollView = useRef<ScrollView>(null);

  return (
    <Screen header={isFocused && <StatusBar style="light" />} banner={null} isScrollable={false}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // Keeps the form in view when the keyboard shortens the screen.
        onLayout={() => scrollView.current?.scrollToEnd()}
      >
        <SignInArtwork />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.form}>
            <Text role="heading" variant="title">
              {t('auth.signIn')}
            </Text>
            {hasInvite && (
              <Banner tone="primary" icon="email-open-outline" message={t('auth.invited')} />
            )}
            <EmailForm />
            {SignInAccessory && <SignInAccessory />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  panel: {
    marginTop: -spacing.xl,
    padding: spacing.xl,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.background,
  },
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.lg },
}));
