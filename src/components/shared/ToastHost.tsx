import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Pressable, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { hideToast, useOverlayStore } from '@/store/overlays';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const ICONS = { info: 'information', success: 'check-circle', error: 'alert-circle' } as const;

/** Stays mounted, because a `KeyboardAvoidingView` misses a keyboard that opened before it. */
export function ToastHost() {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" testID="toast-host" style={styles.host}>
      <CurrentToast />
    </KeyboardAvoidingView>
  );
}

function CurrentToast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.tone === 'error' || toast.action;
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <View
      style={[
        styles.container,
        { marginBottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <View role="alert" style={styles.toast}>
        <Icon name={ICONS[tone]} color="onInverseSurface" />
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="extrabold" color="onInverseSurface">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  container: { marginHorizontal: spacing.lg, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
}));
