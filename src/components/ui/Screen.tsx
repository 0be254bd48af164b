import { useState, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from '@/components/shared/OfflineBar';
import { sizes, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

type RefreshHandler = () => Promise<unknown>;

/** Props shared by the scroll view and the list: padding, keyboard handling and pull to refresh. */
function useScrollProps(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [styles.content, { paddingBottom: spacing.xl + insets.bottom }],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScreenProps {
  /** A `ScreenHeader` or `TabHeader`, which also covers the top safe area. */
  header: ReactNode;
  /** The strip under the header. Defaults to the offline bar. */
  banner?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False gives the children the whole unpadded area, for a `ScreenList` or a custom layout. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function Screen({
  header,
  banner = <OfflineBar />,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {banner}
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            contentContainerStyle={[contentContainerStyle, styles.stack]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
}

/** The virtualised body of a `Screen` with `isScrollable={false}`. Pair it with `CardSlice`. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>) {
  const styles = useStyles();
  return (
    <FlatList
      initialNumToRender={16}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={styles.listFooter}
      {...useScrollProps(onRefresh)}
      {...props}
    />
  );
}

const centeredColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
} as const;

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { ...centeredColumn, flexGrow: 1, padding: spacing.lg },
  stack: { gap: spacing.md },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { gap: spacing.md, marginTop: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: { ...centeredColumn, gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
