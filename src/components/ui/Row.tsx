import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: RowProps) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
