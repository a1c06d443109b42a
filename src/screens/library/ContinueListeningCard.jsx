import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { PlayButton } from '../../components/episodes/PlayButton';
import { ProgressBar } from '../../components/ProgressBar';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { useEpisodeProgress } from '../../hooks/useEpisodeProgress';
import { useIsNarrow } from '../../hooks/useLayout';
import { useLatestInProgressQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { formatClockTime } from '../../utils/format';

function PositionLine({ episode }) {
  const { positionSec, durationSec, progress } = useEpisodeProgress(episode);
  return (
    <View style={styles.positionLine}>
      <ProgressBar progress={progress} />
      <Text variant="caption" numberOfLines={1} style={styles.time}>
        {formatClockTime(positionSec)}
        {durationSec > 0 && ` of ${formatClockTime(durationSec)}`}
      </Text>
    </View>
  );
}

export function ContinueListeningCard() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { data: episode } = useLatestInProgressQuery();
  if (!episode) {
    return null;
  }
  const overline = episode.isRemotePosition
    ? 'From your other device'
    : 'Continue listening';
  return (
    <Card
      isAccent
      role="region"
      aria-label="Continue listening"
      style={styles.card}
    >
      <RowPressable
        aria-label={`${overline}, ${episode.title}`}
        style={styles.main}
        onPress={() =>
          navigation.navigate('Episode', { episodeId: episode.id })
        }
      >
        {!isNarrow && <Artwork source={episode} size={64} />}
        <View style={styles.text}>
          <Text variant="overline" numberOfLines={1}>
            {overline}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {episode.title}
          </Text>
          <PositionLine episode={episode} />
        </View>
      </RowPressable>
      <PlayButton episode={episode} isProminent size={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  positionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
