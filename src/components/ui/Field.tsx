import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';
import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Shown opposite the label, such as "12/20". */
  counter?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and the hint or error below it. */
export function Field({ label, hint, error, counter, style, children }: FieldProps) {
  const message = error ?? hint;
  useScreenReaderMessage(error);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" color="textSecondary" isTabular>
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {message ? (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});

/** The outlined box of a text or picker control. */
export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
