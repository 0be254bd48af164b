import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useInputStyles } from './Field';
import { Icon } from './Icon';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={[inputStyles.box, styles.input, { color: colors.text }]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: sizes.touchTarget, fontFamily: fonts.regular, fontSize: 16 },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
