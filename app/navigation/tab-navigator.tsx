import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHaptics } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/icon';
import { colors, fonts } from '@/constants/theme';

import { HomeScreen } from '../screens/home-screen';
import { LibraryScreen } from '../screens/library-screen';
import { ReportsScreen } from '../screens/reports-screen';
import { SettingsScreen } from '../screens/settings-screen';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant',
  Library: 'dumbbell',
  Reports: 'chart-box',
  Settings: 'cog',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const playHaptic = useHaptics();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarAccessibilityLabel: name,
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.secondary,
      tabBarAllowFontScaling: false,
      tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[name]} size={22} color={color} />,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    };
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenListeners={{ tabPress: () => playHaptic('selection') }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
});
