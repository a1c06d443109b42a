import { LinkRow, SettingGroup, ToggleRow } from '../../components/SettingRows';
import { StepperRow } from '../../components/StepperRow';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { SpeedSheet } from '../../overlays/sheets/SpeedSheet';
import {
  SKIP_BACK_RANGE,
  SKIP_FORWARD_RANGE,
} from '../../settings/settingsSchema';
import { formatSeconds, formatSpeed } from '../../utils/format';

const SKIP_PRESETS = [10, 15, 30, 45, 60];

export function PlaybackSettings() {
  const { player } = useServices().platform;
  const { openSheet } = useOverlays();
  const [settings, updateSettings] = useSettings();
  const openSpeed = () =>
    openSheet(
      <SpeedSheet
        title="Default speed"
        description="For podcasts without a speed of their own."
        initialValue={settings.speed}
        onChange={speed => updateSettings({ speed })}
      />,
    );

  return (
    <SettingGroup title="Playback">
      <StepperRow
        label="Skip back"
        value={settings.skipBackSec}
        range={SKIP_BACK_RANGE}
        presets={SKIP_PRESETS}
        formatValue={formatSeconds}
        onChange={skipBackSec => updateSettings({ skipBackSec })}
      />
      <StepperRow
        label="Skip forward"
        value={settings.skipForwardSec}
        range={SKIP_FORWARD_RANGE}
        presets={SKIP_PRESETS}
        formatValue={formatSeconds}
        onChange={skipForwardSec => updateSettings({ skipForwardSec })}
      />
      <LinkRow
        label="Default speed"
        value={formatSpeed(settings.speed)}
        onPress={openSpeed}
      />
      {player.supportsSkipSilence && (
        <ToggleRow
          label="Skip silence"
          isOn={settings.skipSilence}
          onChange={skipSilence => updateSettings({ skipSilence })}
        />
      )}
      <ToggleRow
        label="Next and previous skip by time"
        description="On steering wheels and headsets"
        isOn={settings.nextSkipsByTime}
        onChange={nextSkipsByTime => updateSettings({ nextSkipsByTime })}
      />
    </SettingGroup>
  );
}
