import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Goes back, or to Groups when a link opened the current screen directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function HeaderBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s and `Badge`s at the trailing edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, actions, onBack = goBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.screenRow}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" weight="regular" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </HeaderBar>
  );
}

interface TabHeaderProps {
  title: string;
  /** The line above the title: text, or a control such as a group picker. */
  eyebrow?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, eyebrow, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.tabRow}>
        <View style={styles.titles}>
          {typeof eyebrow === 'string' ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : (
            eyebrow
          )}
          <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {actions}
      </View>
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  screenRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  tabRow: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: spacing.xs },
}));
