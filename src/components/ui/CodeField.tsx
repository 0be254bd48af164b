import { StyleSheet } from 'react-native';

import { fonts } from '@/constants/theme';
import { normalizeCode } from '@/utils/validation';

import { TextField, type TextFieldProps } from './TextField';

/** A large field for a 6-character code, which accepts it as people type or paste it. */
export function CodeField({ onChangeText, ...props }: TextFieldProps) {
  return (
    <TextField
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      placeholder="······"
      onChangeText={(text) => onChangeText?.(normalizeCode(text))}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 68,
    fontFamily: fonts.extrabold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
