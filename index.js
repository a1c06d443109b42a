import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/createServices';
import { getConfig } from './src/platform/config';
import { createPlatform } from './src/platform/createPlatform';
import { registerBackgroundRefresh } from './src/platform/registerBackgroundRefresh';

// The car, the lock screen and background fetch run this file without mounting
// a screen, so the services start here.
export const services = createServices(createPlatform(), getConfig());
services.start().catch(services.reportError);
registerBackgroundRefresh(services);

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
