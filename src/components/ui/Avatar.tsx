import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

/** The initials of `name` on a tint that is stable for that name. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const { avatars } = useTheme();
  const tints = Object.values(avatars);
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { fill, text } = tints[nameHash % tints.length] ?? avatars.teal;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill },
      ]}
    >
      <Text
        weight="extrabold"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
