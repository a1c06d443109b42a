import { useNavigation } from '@react-navigation/native';
import { LinkRow, SettingGroup, ToggleRow } from '../../components/SettingRows';
import { useSettings } from '../../hooks/useSettings';

export function PrivacySettings() {
  const navigation = useNavigation();
  const [settings, updateSettings] = useSettings();
  return (
    <SettingGroup title="Privacy">
      <ToggleRow
        label="Remove tracking redirects"
        description="Get audio straight from the publisher"
        isOn={settings.removeTracking}
        onChange={removeTracking => updateSettings({ removeTracking })}
      />
      <LinkRow
        label="What leaves your device"
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingGroup>
  );
}
