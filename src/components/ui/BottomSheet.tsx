import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTER_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the children are rows that reach the sheet's edges. */
  isPadded?: boolean;
  children: ReactNode;
}

/**
 * The children render at the app's root: they see no context of the screen, route parameters
 * included, and the state of a text input belongs in a component among them.
 */
export function BottomSheet({ isVisible = true, ...props }: SheetProps & { isVisible?: boolean }) {
  if (!isVisible) return null;
  return (
    <Overlay placement="flex-end" onDismiss={props.onClose}>
      <Sheet {...props} />
    </Overlay>
  );
}

function Sheet({ title, subtitle, onClose, footer, isPadded = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.sheet,
        { marginTop: insets.top + spacing.xl, paddingBottom: Math.max(insets.bottom, spacing.lg) },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isPadded && styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  title: { fontSize: 18, lineHeight: 24 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
