import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OverlaysContext } from '../../src/hooks/useOverlays';
import { ServicesContext } from '../../src/hooks/useServices';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
export const WAIT_OPTIONS = { timeout: 20000 };

export function renderScreen(app, element) {
  render(
    <ServicesContext value={app}>
      <Provider store={app.store}>
        <SafeAreaInsetsContext value={INSETS}>
          <OverlaysContext value={{ showToast: jest.fn() }}>
            <NavigationContainer>{element}</NavigationContainer>
          </OverlaysContext>
        </SafeAreaInsetsContext>
      </Provider>
    </ServicesContext>,
  );
}

export const findRow = title =>
  screen.findByRole(
    'button',
    { name: new RegExp(`^${title} · `) },
    WAIT_OPTIONS,
  );

export async function runAccessibilityAction(title, actionName) {
  fireEvent(await findRow(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
