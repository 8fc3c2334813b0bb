import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/services';
import { DeviceProvider } from '../ui/Device';
import { Icon, type IconName } from '../ui/Icon';
import { darkTheme, lightTheme } from '../ui/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { Startup } from './Startup';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

// With no first measurement the provider would draw nothing until one arrives.
const firstMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ services }: { services: Services }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    // Android draws edge to edge, so it no longer makes room for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {/* Measured above the keyboard, so that no room is kept for a home bar that it covers. */}
      <SafeAreaProvider initialMetrics={firstMetrics}>
        <PaperProvider theme={theme} settings={paperSettings}>
          <ErrorBoundary services={services}>
            <DeviceProvider services={services}>
              <Startup />
            </DeviceProvider>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}
