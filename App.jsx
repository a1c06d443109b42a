import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { RootFrame } from './src/components/RootFrame';
import { StartupGate } from './src/components/StartupGate';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ThemeProvider } from './src/theme/ThemeContext';

/** The entry point supplies the services and a safe-area provider. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <ThemeProvider>
            <RootFrame>
              <ErrorBoundary>
                <StartupGate>
                  <AppNavigator />
                </StartupGate>
              </ErrorBoundary>
            </RootFrame>
          </ThemeProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
