import { SettingGroup, ToggleRow } from '../../components/SettingRows';
import { useSettings } from '../../hooks/useSettings';

export function DownloadSettings() {
  const [settings, updateSettings] = useSettings();
  return (
    <SettingGroup title="Downloads">
      <ToggleRow
        label="Auto-download on Wi-Fi only"
        isOn={settings.wifiOnlyDownloads}
        onChange={wifiOnlyDownloads => updateSettings({ wifiOnlyDownloads })}
      />
      <ToggleRow
        label="Delete played downloads"
        isOn={settings.autoDeletePlayed}
        onChange={autoDeletePlayed => updateSettings({ autoDeletePlayed })}
      />
    </SettingGroup>
  );
}
