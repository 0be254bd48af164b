import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 58;

export default function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions(title: string, icon: IconName, focusedIcon: IconName) {
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }: { focused: boolean }) => (
        <Icon
          name={focused ? focusedIcon : icon}
          size={24}
          color={focused ? 'primary' : 'textSecondary'}
        />
      ),
    };
  }

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.small,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={getTabOptions(t('common.tabs.groups'), 'account-group-outline', 'account-group')}
      />
      <Tabs.Screen
        name="rankings"
        options={getTabOptions(t('common.tabs.rankings'), 'trophy-outline', 'trophy')}
      />
      <Tabs.Screen
        name="analysis"
        options={getTabOptions(t('common.tabs.analysis'), 'chart-line', 'chart-line')}
      />
      <Tabs.Screen
        name="settings"
        options={getTabOptions(t('common.tabs.settings'), 'cog-outline', 'cog')}
      />
    </Tabs>
  );
}
