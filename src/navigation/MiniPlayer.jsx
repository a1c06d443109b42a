import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../components/Artwork';
import { Capsule } from '../components/Capsule';
import { PlayButton } from '../components/episodes/PlayButton';
import { IconButton } from '../components/IconButton';
import { ProgressBar } from '../components/ProgressBar';
import { RowPressable } from '../components/RowPressable';
import { Text } from '../components/Text';
import { useEpisodeDescription } from '../hooks/useEpisodeDescription';
import { useOverlays } from '../hooks/useOverlays';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { useEpisodeQuery } from '../store/libraryEndpoints';
import { BAR_MAX_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import { joinDetails } from '../utils/format';

function BarText(props) {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      {...props}
    />
  );
}

function EpisodeDetails({ episode }) {
  const { text } = useEpisodeDescription(episode);
  const errorMessage = useSelector(state => state.playback.errorMessage);
  return (
    <BarText
      variant="caption"
      color={errorMessage ? 'danger' : 'textSecondary'}
    >
      {errorMessage ?? joinDetails(text, episode.podcastTitle)}
    </BarText>
  );
}

function EpisodeProgress({ episode }) {
  const { progress } = useEpisodeDescription(episode);
  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={progress}
        width="100%"
        height={2}
        style={styles.progressTrack}
      />
    </View>
  );
}

export function MiniPlayer() {
  const { playback } = useServices();
  const { openPlayer } = useOverlays();
  const runAction = useRunAction();
  const episodeId = useSelector(state => state.playback.episodeId);
  const skipForwardSec = useSelector(state => state.settings.skipForwardSec);
  const { data: episode } = useEpisodeQuery(episodeId, {
    skip: episodeId === null,
  });

  if (episodeId === null || !episode) {
    return null;
  }
  return (
    <Capsule
      role="region"
      aria-label="Mini-player"
      height={sizes.miniPlayer}
      style={styles.bar}
    >
      <RowPressable
        aria-label={`Open player, ${episode.title}`}
        onPress={openPlayer}
        style={styles.main}
      >
        <Artwork source={episode} size={40} radius={radii.capsule} />
        <View style={styles.text}>
          <BarText variant="rowTitle">{episode.title}</BarText>
          <EpisodeDetails episode={episode} />
        </View>
      </RowPressable>
      <IconButton
        icon={RotateCw}
        label={`Skip forward ${skipForwardSec} seconds`}
        onPress={() => runAction(playback.skipForward)}
      />
      <PlayButton episode={episode} isProminent size={40} />
      <EpisodeProgress episode={episode} />
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 7, paddingRight: 5 },
  main: {
    flex: 1,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: 0,
  },
  progressTrack: { backgroundColor: 'transparent' },
});
