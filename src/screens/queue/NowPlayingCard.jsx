import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { EpisodeStatusLine } from '../../components/episodes/EpisodeStatusLine';
import { MediaRow } from '../../components/MediaRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useEpisodeDescription } from '../../hooks/useEpisodeDescription';
import { useOverlays } from '../../hooks/useOverlays';
import { useEpisodeQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';

function LoadedEpisode({ episode }) {
  const { openPlayer } = useOverlays();
  const description = useEpisodeDescription(episode);
  return (
    <MediaRow
      artworkSource={episode}
      title={episode.title}
      titleLineCount={2}
      details={<EpisodeStatusLine description={description} />}
      label={joinDetails('Now playing', episode.title, description.spokenText)}
      onPress={openPlayer}
    />
  );
}

/** Renders nothing while no episode is loaded. */
export function NowPlayingCard() {
  const episodeId = useSelector(state => state.playback.episodeId);
  const { data: episode } = useEpisodeQuery(episodeId ?? skipToken);
  if (episodeId === null || !episode) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel style={styles.label}>Now playing</SectionLabel>
      <Card style={styles.card}>
        <LoadedEpisode episode={episode} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.xl },
  label: { marginTop: 0 },
  card: { paddingVertical: spacing.xxs },
});
