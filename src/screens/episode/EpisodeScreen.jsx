import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/DetailScreen';
import { Divider } from '../../components/Divider';
import { EpisodeStatusLine } from '../../components/episodes/EpisodeStatusLine';
import { IconButton } from '../../components/IconButton';
import { NotesText } from '../../components/NotesText';
import { PendingScreen } from '../../components/PendingScreen';
import { RowPressable } from '../../components/RowPressable';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useEpisodeActions } from '../../hooks/useEpisodeActions';
import { useEpisodeDescription } from '../../hooks/useEpisodeDescription';
import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { useTogglePlay } from '../../hooks/useTogglePlay';
import { useEpisodeQuery } from '../../store/libraryEndpoints';
import { shadows, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { ChapterList } from './ChapterList';

const LONG_TITLE_LENGTH = 60;

function PodcastLink({ episode }) {
  const navigation = useNavigation();
  const { podcastId, podcastTitle } = episode;
  return (
    <RowPressable
      aria-label={`Go to podcast, ${podcastTitle}`}
      onPress={() => navigation.navigate('Podcast', { podcastId })}
      style={styles.podcastLink}
    >
      <Artwork source={episode} size={84} style={styles.artwork} />
      <View style={styles.fill}>
        <Text variant="overline">{formatDate(episode.publishedAt)}</Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {podcastTitle}
        </Text>
      </View>
    </RowPressable>
  );
}

function Status({ episode }) {
  return <EpisodeStatusLine description={useEpisodeDescription(episode)} />;
}

function Controls({ episode }) {
  const runAction = useRunAction();
  const { isActive, isWaiting, togglePlay } = useTogglePlay(episode.id);
  const { toggleQueued, download, togglePlayed } = useEpisodeActions(episode);
  return (
    <View style={styles.controls}>
      <Button
        icon={isActive ? Pause : Play}
        label={isActive ? 'Pause' : 'Play'}
        aria-busy={isWaiting}
        onPress={togglePlay}
        style={styles.fill}
      />
      {[toggleQueued, download, togglePlayed].filter(Boolean).map(action => (
        <IconButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          variant="outlined"
          size={46}
          iconSize={20}
          onPress={() => runAction(action.onPress)}
        />
      ))}
    </View>
  );
}

export function EpisodeScreen({ route }) {
  const { openEpisodeActions } = useOverlays();
  const query = useEpisodeQuery(route.params.episodeId);
  const episode = query.currentData;
  if (!episode) {
    return <PendingScreen query={query} missingTitle="This episode is gone" />;
  }
  return (
    <DetailScreen
      title={episode.title}
      backdropSource={episode}
      actions={
        <IconButton
          icon={Ellipsis}
          label="Episode actions"
          onPress={() => openEpisodeActions(episode.id)}
        />
      }
    >
      <ScrollContent>
        <PodcastLink episode={episode} />
        <Text
          role="heading"
          variant={
            episode.title.length > LONG_TITLE_LENGTH ? 'section' : 'headline'
          }
          style={styles.title}
        >
          {episode.title}
        </Text>
        <Status episode={episode} />
        <Controls episode={episode} />
        <Divider style={styles.divider} />
        <NotesText episode={episode} />
        <ChapterList episodeId={episode.id} />
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  podcastLink: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
  },
  artwork: { boxShadow: shadows.raised },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  controls: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  divider: { marginVertical: spacing.lg },
});
