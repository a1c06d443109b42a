import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/DetailScreen';
import { OptionRow } from '../../components/OptionRow';
import { PendingScreen } from '../../components/PendingScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { LinkRow, SettingGroup, ToggleRow } from '../../components/SettingRows';
import { StepperRow } from '../../components/StepperRow';
import { useOverlays } from '../../hooks/useOverlays';
import { SpeedSheet } from '../../overlays/sheets/SpeedSheet';
import { usePodcastQuery } from '../../store/libraryEndpoints';
import { formatDate, formatSeconds, formatSpeed } from '../../utils/format';
import { useUpdatePreferences } from './useUpdatePreferences';

const TRIM_RANGE = { min: 0, max: 600, step: 5 };
const TRIM_PRESETS = [0, 15, 30, 60, 120];
const DOWNLOAD_LIMIT_OPTIONS = [
  { value: null, label: 'All' },
  ...[1, 2, 3, 5, 10].map(value => ({ value, label: `Latest ${value}` })),
];

const formatTrim = seconds => (seconds === 0 ? 'Off' : formatSeconds(seconds));

function TrimRow(props) {
  return (
    <StepperRow
      range={TRIM_RANGE}
      presets={TRIM_PRESETS}
      formatValue={formatTrim}
      {...props}
    />
  );
}

function PlaybackGroup({ podcast }) {
  const { openSheet, closeSheet } = useOverlays();
  const defaultSpeed = useSelector(state => state.settings.speed);
  const updatePreferences = useUpdatePreferences(podcast.id);

  function resetSpeed() {
    closeSheet();
    updatePreferences({ speed: null });
  }
  const openSpeed = () =>
    openSheet(
      <SpeedSheet
        title="Speed"
        description="For this podcast only."
        initialValue={podcast.speed ?? defaultSpeed}
        onChange={speed => updatePreferences({ speed })}
      >
        <Button
          variant="text"
          label="Use the default speed"
          onPress={resetSpeed}
        />
      </SpeedSheet>,
    );

  return (
    <SettingGroup title="Playback">
      <LinkRow
        label="Speed"
        value={podcast.speed === null ? 'Default' : formatSpeed(podcast.speed)}
        onPress={openSpeed}
      />
      <TrimRow
        label="Skip intro"
        description="New episodes start this far in."
        value={podcast.skipIntroSec}
        onChange={skipIntroSec => updatePreferences({ skipIntroSec })}
      />
      <TrimRow
        label="Skip outro"
        description="Episodes finish this much early."
        value={podcast.skipOutroSec}
        onChange={skipOutroSec => updatePreferences({ skipOutroSec })}
      />
    </SettingGroup>
  );
}

function NewEpisodesGroup({ podcast }) {
  const updatePreferences = useUpdatePreferences(podcast.id);
  return (
    <SettingGroup title="New episodes">
      <ToggleRow
        label="Add to queue"
        isOn={podcast.autoQueue}
        onChange={autoQueue => updatePreferences({ autoQueue })}
      />
      <ToggleRow
        label="Auto-download"
        isOn={podcast.autoDownload}
        onChange={autoDownload => updatePreferences({ autoDownload })}
      />
      <OptionRow
        label="Downloads to keep"
        title="Automatic downloads to keep"
        description="Episodes that you downloaded, queued or started always stay."
        options={DOWNLOAD_LIMIT_OPTIONS}
        value={podcast.downloadLimit}
        onChange={downloadLimit => updatePreferences({ downloadLimit })}
      />
    </SettingGroup>
  );
}

export function PodcastSettingsScreen({ navigation, route }) {
  const { podcastId } = route.params;
  const query = usePodcastQuery(podcastId);
  const podcast = query.currentData;
  if (!podcast) {
    return <PendingScreen query={query} missingTitle="This podcast is gone" />;
  }
  const { lastRefreshedAt } = podcast;
  return (
    <DetailScreen title="Podcast settings">
      <ScrollContent overline={podcast.title} title="Podcast settings">
        <PlaybackGroup podcast={podcast} />
        {podcast.subscribed && <NewEpisodesGroup podcast={podcast} />}
        <SettingGroup title="Feed">
          <LinkRow
            label="Address and password"
            description={`Last updated: ${lastRefreshedAt ? formatDate(lastRefreshedAt) : 'never'}`}
            onPress={() => navigation.navigate('FeedAddress', { podcastId })}
          />
        </SettingGroup>
      </ScrollContent>
    </DetailScreen>
  );
}
