import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayProvider } from '../../overlays/OverlayProvider';
import { PrivacyScreen } from '../account/PrivacyScreen';
import { FeedAddressScreen } from '../podcast/FeedAddressScreen';
import { PodcastSettingsScreen } from '../podcast/PodcastSettingsScreen';
import { CarDisplayFrame } from './CarDisplayFrame';
import { SetupScreen } from './SetupScreen';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

/**
 * The whole interface on Automotive OS, which lets an app's own screens offer
 * only setup, settings and sign-in. The car draws browsing and playback.
 */
export function SetupNavigator() {
  return (
    <CarDisplayFrame>
      <OverlayProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen
            name="PodcastSettings"
            component={PodcastSettingsScreen}
          />
          <Stack.Screen name="FeedAddress" component={FeedAddressScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </CarDisplayFrame>
  );
}
