import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { PLAYBACK_MESSAGES } from '../../playback/playbackErrors';
import { shadows, spacing } from '../../theme/tokens';
import { formatClockTime } from '../../utils/format';

/** These float over the artwork, so that no control moves when one appears. */
export function PlayerNotices() {
  const runCommand = usePlaybackCommand();
  const errorMessage = useSelector(state => state.playback.errorMessage);
  const undoPositionSec = useSelector(state => state.playback.undoPositionSec);
  return (
    <View style={styles.notices}>
      {undoPositionSec !== null && (
        <Button
          isSmall
          icon={Undo2}
          label={`Back to ${formatClockTime(undoPositionSec)}`}
          style={styles.undoButton}
          onPress={() => runCommand(playback => playback.undoJump())}
        />
      )}
      {errorMessage && (
        <Notice
          isError
          icon={
            errorMessage === PLAYBACK_MESSAGES.offline ? WifiOff : undefined
          }
          title={errorMessage}
          message="Your position is kept."
          actionLabel="Retry"
          style={styles.error}
          onAction={() => runCommand(playback => playback.play())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingBottom: spacing.xs, pointerEvents: 'box-none' },
  undoButton: { alignSelf: 'center' },
  error: { boxShadow: shadows.raised },
});
