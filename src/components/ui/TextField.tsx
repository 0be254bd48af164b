import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { countCharacters } from '@/utils/text';

import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextFieldProps
  extends TextInputProps, Pick<FieldProps, 'label' | 'hint' | 'error'> {
  /** Shows a character counter. Input beyond the limit is kept, for the form to reject. */
  counterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  counterLimit,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = counterLimit
    ? `${countCharacters(props.value ?? '')}/${counterLimit}`
    : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          styles.input,
          { color: colors.text },
          props.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.regular, fontSize: 16, paddingVertical: spacing.md },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
});
