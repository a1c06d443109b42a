import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { isPlayingStatus } from '../../playback/createPlaybackState';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { fonts, radii, spacing, withOpacity } from '../../theme/tokens';
import { useIsWaitingForAudio } from './useIsWaitingForAudio';

function SkipButton({ icon: Glyph, label, intervalSec, onPress }) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={`${label} ${intervalSec} seconds`}
      style={styles.skipButton}
      onPress={onPress}
    >
      <Glyph size={44} strokeWidth={1.3} color={useColors().textPrimary} />
      <Text variant="time" allowFontScaling={false} style={styles.interval}>
        {intervalSec}
      </Text>
    </ScalePressable>
  );
}

export function TransportControls({ isCompact }) {
  const styles = useStyles();
  const runCommand = usePlaybackCommand();
  const isPlaying = useSelector(state =>
    isPlayingStatus(state.playback.status),
  );
  const isWaiting = useIsWaitingForAudio();
  const skipBackSec = useSelector(state => state.settings.skipBackSec);
  const skipForwardSec = useSelector(state => state.settings.skipForwardSec);

  return (
    <View style={[styles.row, !isCompact && styles.spacious]}>
      <SkipButton
        icon={RotateCcw}
        label="Skip back"
        intervalSec={skipBackSec}
        onPress={() => runCommand(playback => playback.skipBack())}
      />
      <View style={styles.halo}>
        <IconButton
          isFilled
          variant="filled"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          size={isCompact ? 56 : 72}
          iconSize={isCompact ? 24 : 30}
          isLoading={isWaiting}
          onPress={() => runCommand(playback => playback.togglePlay())}
        />
      </View>
      <SkipButton
        icon={RotateCw}
        label="Skip forward"
        intervalSec={skipForwardSec}
        onPress={() => runCommand(playback => playback.skipForward())}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  spacious: { marginTop: spacing.xxs, marginBottom: spacing.xs },
  skipButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  interval: { position: 'absolute', fontFamily: fonts.semibold },
  halo: {
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: withOpacity(colors.accent, 0.14),
  },
}));
