import { LinkRow, SettingGroup } from '../../components/SettingRows';
import { useOverlays } from '../../hooks/useOverlays';
import { useSettings } from '../../hooks/useSettings';
import { OptionSheet } from '../../overlays/sheets/SheetParts';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'rose', label: 'Rose' },
];

export function AppearanceSettings() {
  const { openSheet } = useOverlays();
  const [settings, updateSettings] = useSettings();
  const openThemes = () =>
    openSheet(
      <OptionSheet
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />,
    );
  return (
    <SettingGroup title="Appearance">
      <LinkRow
        label="Theme"
        value={
          THEME_OPTIONS.find(({ value }) => value === settings.theme).label
        }
        onPress={openThemes}
      />
    </SettingGroup>
  );
}
