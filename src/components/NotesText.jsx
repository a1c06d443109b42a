import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNotes } from '../feeds/notes';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { fonts, spacing } from '../theme/tokens';
import { Text } from './Text';

/** An episode's notes, with links that open and timestamps that play. */
export function NotesText({ episode }) {
  const { platform, playback } = useServices();
  const runAction = useRunAction();
  const paragraphs = useMemo(() => parseNotes(episode.notes), [episode.notes]);

  const followLink = ({ url, timestampSec }) =>
    runAction(() =>
      url
        ? platform.links.openUrl(url)
        : playback.playEpisode(episode.id, { startSec: timestampSec }),
    );

  const renderSegment = (segment, index) =>
    segment.url || segment.timestampSec !== undefined ? (
      <Text
        key={index}
        role="link"
        variant="paragraph"
        color="accent"
        style={styles.link}
        onPress={() => followLink(segment)}
      >
        {segment.text}
      </Text>
    ) : (
      segment.text
    );

  if (paragraphs.length === 0) {
    return (
      <Text variant="paragraph" color="textSecondary">
        This episode has no notes.
      </Text>
    );
  }
  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((segments, index) => (
        <Text key={index} variant="paragraph">
          {segments.map(renderSegment)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm },
  link: { fontFamily: fonts.medium, textDecorationLine: 'underline' },
});
