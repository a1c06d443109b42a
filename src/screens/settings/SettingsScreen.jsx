import { DetailScreen } from '../../components/DetailScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { LinkRow, SettingGroup } from '../../components/SettingRows';
import { useLibraryFiles } from '../../hooks/useLibraryFiles';
import { AccountCard } from './AccountCard';
import { AppearanceSettings } from './AppearanceSettings';
import { DownloadSettings } from './DownloadSettings';
import { PlaybackSettings } from './PlaybackSettings';
import { PrivacySettings } from './PrivacySettings';

function LibraryFileSettings() {
  const { importOpml, exportOpml, exportBackup, restoreBackup } =
    useLibraryFiles();
  return (
    <>
      <SettingGroup title="Subscriptions">
        <LinkRow label="Import OPML" onPress={() => importOpml()} />
        <LinkRow label="Export OPML" onPress={() => exportOpml()} />
      </SettingGroup>
      <SettingGroup title="Backup">
        <LinkRow
          label="Back up"
          description="Subscriptions, positions, queue and settings"
          onPress={() => exportBackup()}
        />
        <LinkRow label="Restore a backup" onPress={() => restoreBackup()} />
      </SettingGroup>
    </>
  );
}

export function SettingsScreen() {
  return (
    <DetailScreen title="Settings">
      <ScrollContent title="Settings">
        <AccountCard />
        <PlaybackSettings />
        <DownloadSettings />
        <LibraryFileSettings />
        <AppearanceSettings />
        <PrivacySettings />
      </ScrollContent>
    </DetailScreen>
  );
}
