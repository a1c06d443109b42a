import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useStorageInfoQuery } from '../../store/downloadEndpoints';
import { spacing } from '../../theme/tokens';
import { formatBytes, formatCount, joinDetails } from '../../utils/format';

const MIN_VISIBLE_FRACTION = 0.02;

/** Returns the downloads' fraction of the space that they could occupy. */
function getUsedFraction(usedBytes, storage) {
  if (!storage || usedBytes === 0) {
    return 0;
  }
  const fraction = usedBytes / (usedBytes + storage.freeBytes);
  return Math.max(fraction, MIN_VISIBLE_FRACTION);
}

/** `episodes` are the finished downloads. */
export function StorageCard({ episodes }) {
  const { data: storage } = useStorageInfoQuery();
  const deletesPlayed = useSelector(state => state.settings.autoDeletePlayed);
  const usedBytes = episodes.reduce(
    (sum, episode) => sum + episode.downloadedBytes,
    0,
  );
  const usedText = formatBytes(usedBytes);
  const freeText = storage && `${formatBytes(storage.freeBytes)} free`;
  const summary = joinDetails(
    formatCount(episodes.length, 'episode'),
    deletesPlayed && 'removed once played',
  );

  return (
    <Card
      accessible
      aria-label={joinDetails(`${usedText} used`, freeText, summary)}
    >
      <View style={styles.figures}>
        <Text variant="pageTitle">{usedText}</Text>
        <Text variant="caption" color="textSecondary">
          {freeText}
        </Text>
      </View>
      <ProgressBar
        progress={getUsedFraction(usedBytes, storage)}
        width="100%"
        height={6}
      />
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
