import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useUndoToast } from '../../hooks/useUndoToast';
import { spacing } from '../../theme/tokens';
import { formatCount, formatDuration, joinDetails } from '../../utils/format';
import { NowPlayingCard } from './NowPlayingCard';

/** A played episode restarts, so all of it remains. */
const getRemainingSec = ({ durationSec, positionSec, played }) =>
  Math.max((durationSec ?? 0) - (played ? 0 : positionSec), 0);

function describeQueue(episodes) {
  const totalSec = episodes.reduce(
    (sum, episode) => sum + getRemainingSec(episode),
    0,
  );
  return joinDetails(
    formatCount(episodes.length, 'episode'),
    totalSec > 0 && formatDuration(totalSec),
  );
}

export function QueueHeader({ episodes }) {
  const { playback, queue } = useServices();
  const { gutter } = useLayout();
  const runAction = useRunAction();
  const showUndoToast = useUndoToast();
  const isIdle = useSelector(state => state.playback.episodeId === null);
  const isConnected = useSelector(state => state.network.isConnected);
  const hasStreams = episodes.some(episode => episode.downloadState !== 'done');

  async function clearQueue() {
    showUndoToast('Queue cleared', await queue.clear());
  }

  return (
    <View style={{ marginHorizontal: gutter }}>
      {!isConnected && hasStreams && (
        <Notice
          icon={WifiOff}
          title="You're offline"
          message="Only downloaded episodes play."
          style={styles.notice}
        />
      )}
      <NowPlayingCard />
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="section">
            Up next
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeQueue(episodes)}
          </Text>
        </View>
        <Button
          isSmall
          variant="secondary"
          label="Clear queue"
          onPress={() => runAction(clearQueue)}
        />
        {isIdle && (
          <IconButton
            isFilled
            icon={Play}
            variant="filled"
            size={44}
            label="Play queue"
            onPress={() => runAction(playback.playNext)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
