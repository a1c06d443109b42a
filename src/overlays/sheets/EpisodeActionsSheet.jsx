import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Podcast from 'lucide-react-native/icons/podcast';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { MediaRow } from '../../components/MediaRow';
import { SkeletonRows } from '../../components/Skeleton';
import { useEpisodeActions } from '../../hooks/useEpisodeActions';
import { useOverlays } from '../../hooks/useOverlays';
import { useTogglePlay } from '../../hooks/useTogglePlay';
import { useEpisodeQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { formatDate, formatTimeLeft, joinDetails } from '../../utils/format';
import { SheetRow } from './SheetParts';

function EpisodeActions({ episode }) {
  const navigation = useNavigation();
  const { closeSheet, closePlayer } = useOverlays();
  const { isActive, togglePlay } = useTogglePlay(episode.id);
  const actions = useEpisodeActions(episode);

  function openScreen(name, params) {
    closeSheet();
    closePlayer();
    navigation.navigate(name, params);
  }

  return (
    <>
      <MediaRow
        artworkSource={episode}
        title={episode.title}
        titleLineCount={2}
        details={joinDetails(
          episode.podcastTitle,
          formatDate(episode.publishedAt),
          formatTimeLeft({ durationSec: episode.durationSec }),
        )}
        onPress={() => openScreen('Episode', { episodeId: episode.id })}
      />
      <Divider style={styles.divider} />
      <SheetRow
        icon={isActive ? Pause : Play}
        label={isActive ? 'Pause' : 'Play'}
        onPress={togglePlay}
      />
      {Object.entries(actions).map(
        ([name, action]) => action && <SheetRow key={name} {...action} />,
      )}
      <SheetRow
        icon={Podcast}
        label="Go to podcast"
        onPress={() => openScreen('Podcast', { podcastId: episode.podcastId })}
      />
    </>
  );
}

export function EpisodeActionsSheet({ episodeId }) {
  const { data: episode } = useEpisodeQuery(episodeId);
  return episode ? <EpisodeActions episode={episode} /> : <SkeletonRows />;
}

const styles = StyleSheet.create({
  divider: { marginTop: spacing.xxs, marginBottom: spacing.xs },
});
