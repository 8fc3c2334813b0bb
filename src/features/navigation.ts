import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type Tabs = Record<'Today' | 'Projects' | 'Clients' | 'Insights' | 'Settings', undefined>;

/** Every screen and its parameters. Each feature adds its own in its `screens.ts`. */
export interface Routes {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
