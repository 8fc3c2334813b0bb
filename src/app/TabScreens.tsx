import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { ClientsScreen } from '../features/clients/ClientsScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import type { Tabs } from '../features/navigation';
import { ProjectsScreen } from '../features/projects/ProjectsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import { t } from '../i18n/text';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';
import { pausedWhenCovered } from './pausedWhenCovered';

const tabs: { name: keyof Tabs; icon: IconName; screen: ComponentType }[] = [
  { name: 'Today', icon: 'timer-outline', screen: TodayScreen },
  { name: 'Projects', icon: 'briefcase-outline', screen: ProjectsScreen },
  { name: 'Clients', icon: 'account-multiple-outline', screen: ClientsScreen },
  { name: 'Insights', icon: 'chart-bar', screen: InsightsScreen },
  { name: 'Settings', icon: 'cog-outline', screen: SettingsScreen },
];

const Tab = createBottomTabNavigator<Tabs>();

export function TabScreens(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={pausedWhenCovered}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ name, icon }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'quiet';
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.target}
          >
            <View style={styles.tab}>
              <View style={[styles.pill, selected && { backgroundColor: colors.secondaryContainer }]}>
                <Icon name={icon} tone={tone} />
              </View>
              <Text
                kind="caption"
                tone={tone}
                maxFontSizeMultiplier={1.15}
                style={selected && styles.selected}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  target: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selected: { fontWeight: '700' },
});
