import { OptionRow } from '../../components/OptionRow';
import { SettingGroup } from '../../components/SettingRows';
import { useSettings } from '../../hooks/useSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'rose', label: 'Rose' },
];

export function AppearanceSettings() {
  const [settings, updateSettings] = useSettings();
  return (
    <SettingGroup title="Appearance">
      <OptionRow
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />
    </SettingGroup>
  );
}
