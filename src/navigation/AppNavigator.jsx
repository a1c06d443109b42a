import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useServices } from '../hooks/useServices';
import { OverlayProvider } from '../overlays/OverlayProvider';
import { SetupNavigator } from '../screens/automotive/SetupNavigator';
import { useColors } from '../theme/ThemeContext';
import { IncomingLinks } from './IncomingLinks';
import { TabNavigator } from './TabNavigator';

function createNavigationTheme({ isDark, background }) {
  const theme = isDark ? DarkTheme : DefaultTheme;
  return { ...theme, colors: { ...theme.colors, background } };
}

export function AppNavigator() {
  const { isAutomotive } = useServices().config;
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      {isAutomotive ? (
        <SetupNavigator />
      ) : (
        <OverlayProvider>
          <TabNavigator />
          {isReady && <IncomingLinks />}
        </OverlayProvider>
      )}
    </NavigationContainer>
  );
}
