import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useEpisodeDescription } from '../../hooks/useEpisodeDescription';
import { useOverlays } from '../../hooks/useOverlays';
import { spacing } from '../../theme/tokens';
import { formatDate, joinDetails } from '../../utils/format';
import { IconButton } from '../IconButton';
import { MediaRow } from '../MediaRow';
import { EpisodeStatusLine } from './EpisodeStatusLine';
import { PlayButton } from './PlayButton';

/** `showsPodcast` adds the artwork and podcast title, for lists that mix podcasts. */
export const EpisodeRow = memo(function EpisodeRowContent({
  episode,
  showsPodcast = false,
}) {
  const navigation = useNavigation();
  const { openEpisodeActions } = useOverlays();
  const description = useEpisodeDescription(episode);
  const overline = joinDetails(
    formatDate(episode.listenedAt ?? episode.publishedAt),
    showsPodcast && episode.podcastTitle,
  );
  const openActions = () => openEpisodeActions(episode.id);

  return (
    <MediaRow
      artworkSource={showsPodcast ? episode : undefined}
      overline={overline}
      title={episode.title}
      titleColor={description.isPlayed ? 'textSecondary' : 'textPrimary'}
      titleLineCount={2}
      details={<EpisodeStatusLine description={description} />}
      label={joinDetails(episode.title, overline, description.spokenText)}
      onPress={() => navigation.navigate('Episode', { episodeId: episode.id })}
      onLongPress={openActions}
      style={styles.row}
      trailing={
        <>
          <IconButton
            icon={Ellipsis}
            iconSize={20}
            label={`Actions for ${episode.title}`}
            onPress={openActions}
          />
          <PlayButton episode={episode} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, marginRight: -3 },
});
