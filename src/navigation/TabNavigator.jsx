import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListMusic from 'lucide-react-native/icons/list-music';
import Search from 'lucide-react-native/icons/search';
import { AccountScreen } from '../screens/account/AccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { EpisodeScreen } from '../screens/episode/EpisodeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { HistoryScreen } from '../screens/library/HistoryScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { LibrarySearchScreen } from '../screens/library/LibrarySearchScreen';
import { FeedAddressScreen } from '../screens/podcast/FeedAddressScreen';
import { PodcastScreen } from '../screens/podcast/PodcastScreen';
import { PodcastSettingsScreen } from '../screens/podcast/PodcastSettingsScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TABS = [
  { title: 'Library', icon: LibraryBig, component: LibraryScreen },
  { title: 'Search', icon: Search, component: SearchScreen },
  { title: 'Queue', icon: ListMusic, component: QueueScreen },
  { title: 'Downloads', icon: CircleArrowDown, component: DownloadsScreen },
];

const DETAIL_SCREENS = {
  Account: AccountScreen,
  Episode: EpisodeScreen,
  FeedAddress: FeedAddressScreen,
  History: HistoryScreen,
  Import: ImportScreen,
  LibrarySearch: LibrarySearchScreen,
  Podcast: PodcastScreen,
  PodcastSettings: PodcastSettingsScreen,
  Privacy: PrivacyScreen,
  Settings: SettingsScreen,
};

const SCREEN_OPTIONS = { headerShown: false };

/** Each tab has its own stack, so that the bars stay visible on detail screens. */
function TabStack({ tab }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={tab.title} component={tab.component} />
      {Object.entries(DETAIL_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const renderTabBar = props => <TabBar tabs={TABS} {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(tab => (
        <Tabs.Screen key={tab.title} name={`${tab.title}Tab`}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
