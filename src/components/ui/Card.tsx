import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  tone?: 'default' | 'highlight' | 'premium';
  /** False when the children are rows that reach the card's edges. */
  isPadded?: boolean;
}

export function Card({ tone = 'default', isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], isPadded && styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. For long lists see `ScreenList`. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSliceProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that the rows together look like a `ListCard`. */
export function CardSlice({ index, rowCount, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.default,
        styles.slice,
        index === 0 && styles.firstSlice,
        index === rowCount - 1 && styles.lastSlice,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  default: { backgroundColor: colors.surface, borderColor: colors.border },
  highlight: { backgroundColor: colors.highlight, borderColor: colors.highlightBorder },
  premium: { backgroundColor: colors.premiumFill, borderColor: colors.premiumBorder },
  divider: { height: 1, backgroundColor: colors.divider },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
