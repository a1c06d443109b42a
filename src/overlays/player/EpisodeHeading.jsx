import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useChaptersQuery } from '../../store/playerEndpoints';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';
import { useCurrentIndex } from './useCurrentIndex';

export function EpisodeHeading({ episode, isCompact }) {
  const { currentData: chapters } = useChaptersQuery(episode.id);
  const chapterIndex = useCurrentIndex(chapters);
  const chapterLabel =
    chapterIndex >= 0 &&
    `Chapter ${chapterIndex + 1}: ${chapters[chapterIndex].title}`;
  return (
    <View style={[styles.heading, !isCompact && styles.spacious]}>
      <Text
        role="heading"
        variant={isCompact ? 'cardTitle' : 'playerTitle'}
        numberOfLines={2}
        style={styles.text}
      >
        {episode.title}
      </Text>
      <Text color="textSecondary" numberOfLines={1} style={styles.text}>
        {joinDetails(episode.podcastTitle, chapterLabel)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  spacious: { marginBottom: spacing.xs },
  text: { textAlign: 'center' },
});
