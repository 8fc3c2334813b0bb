import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { backupScreens } from '../features/backup/screens';
import { businessScreens } from '../features/business/screens';
import { clientScreens } from '../features/clients/screens';
import { csvScreens } from '../features/csv/screens';
import { insightScreens } from '../features/insights/screens';
import { invoiceScreens } from '../features/invoices/screens';
import type { RouteParams, RouteProps, Routes } from '../features/navigation';
import { paymentScreens } from '../features/payments/screens';
import { projectScreens } from '../features/projects/screens';
import { settingScreens } from '../features/settings/screens';
import { timeScreens } from '../features/time/screens';
import { TODAY_LINK } from '../services/links';
import { useDevice } from '../ui/Device';
import { useTheme } from '../ui/theme';
import { pausedWhenCovered } from './pausedWhenCovered';
import { TabScreens } from './TabScreens';

const screens: { [Name in keyof Routes]: ComponentType<RouteProps<Name>> } = {
  Tabs: TabScreens,
  ...backupScreens,
  ...businessScreens,
  ...clientScreens,
  ...csvScreens,
  ...insightScreens,
  ...invoiceScreens,
  ...paymentScreens,
  ...projectScreens,
  ...settingScreens,
  ...timeScreens,
};

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactNode {
  const { links } = useDevice().services;
  const navigation = useNavigationContainerRef<RouteParams>();
  useEffect(
    () =>
      links.subscribe((url) => {
        // Going back to the tabs, in place of a reset, lets an edited form ask before it is left.
        if (url.startsWith(TODAY_LINK) && navigation.isReady()) {
          navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        }
      }),
    [links, navigation],
  );

  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, primary: colors.primary, background: colors.background, card: colors.surface },
  };
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={pausedWhenCovered}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name as keyof Routes} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
