import CircleUser from 'lucide-react-native/icons/circle-user';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { RootSizeContext, useRootSize } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { AccountContent } from '../account/AccountContent';
import { AppearanceSettings } from '../settings/AppearanceSettings';
import { DownloadSettings } from '../settings/DownloadSettings';
import { PlaybackSettings } from '../settings/PlaybackSettings';
import { PrivacySettings } from '../settings/PrivacySettings';
import { AddPodcastsPane } from './AddPodcastsPane';
import { PodcastsPane } from './PodcastsPane';
import { RAIL_WIDTH, SetupRail } from './SetupRail';

function AccountPane() {
  return (
    <ScrollContent topPadding={spacing.md}>
      <AccountContent />
    </ScrollContent>
  );
}

function SettingsPane() {
  return (
    <ScrollContent title="Settings" topPadding={spacing.md}>
      <PlaybackSettings />
      <DownloadSettings />
      <AppearanceSettings />
      <PrivacySettings />
    </ScrollContent>
  );
}

const PANES = {
  account: { title: 'Account', icon: CircleUser, component: AccountPane },
  podcasts: { title: 'Podcasts', icon: LibraryBig, component: PodcastsPane },
  add: { title: 'Add podcasts', icon: Search, component: AddPodcastsPane },
  settings: { title: 'Settings', icon: Settings, component: SettingsPane },
};

export function SetupScreen() {
  const { width, height } = useRootSize();
  const [paneName, setPaneName] = useState('account');
  const paneSize = useMemo(
    () => ({ width: width - RAIL_WIDTH, height }),
    [width, height],
  );
  const Pane = PANES[paneName].component;
  return (
    <View style={styles.screen}>
      <SetupRail panes={PANES} selectedName={paneName} onSelect={setPaneName} />
      <View style={styles.pane}>
        <RootSizeContext value={paneSize}>
          <Pane onOpenPane={setPaneName} />
        </RootSizeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});
