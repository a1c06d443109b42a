import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { sizes, spacing } from '../../theme/tokens';
import { formatClockTime } from '../../utils/format';
import { useScrubGesture } from './useScrubGesture';
import { WaveTrack } from './WaveTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const toFraction = (timeSec, durationSec) =>
  durationSec > 0 ? Math.min(1, timeSec / durationSec) : 0;

function TimeLabels({ positionSec, durationSec, isScrubbing }) {
  const color = isScrubbing ? 'accent' : 'textSecondary';
  return (
    <View aria-hidden style={styles.labels}>
      <Text variant="time" color={color}>
        {formatClockTime(positionSec)}
      </Text>
      <Text variant="time" color={color}>
        {durationSec > 0
          ? `−${formatClockTime(durationSec - positionSec)}`
          : '–:––'}
      </Text>
    </View>
  );
}

/** The only part of the Player that re-renders each second. */
export function Scrubber() {
  const runCommand = usePlaybackCommand();
  const positionSec = useSelector(state =>
    Math.floor(state.playback.positionSec),
  );
  const durationSec = useSelector(state =>
    Math.round(state.playback.durationSec),
  );
  const bufferedSec = useSelector(state => state.playback.bufferedSec);
  const [width, setWidth] = useState(0);
  const playedFraction = useSharedValue(toFraction(positionSec, durationSec));
  const bufferedFraction = useSharedValue(0);
  const { gesture, scrubSec, thumbScale } = useScrubGesture({
    width,
    durationSec,
    playedFraction,
  });
  const isScrubbing = scrubSec !== null;

  useEffect(() => {
    bufferedFraction.set(toFraction(bufferedSec, durationSec));
  }, [bufferedFraction, bufferedSec, durationSec]);

  useEffect(() => {
    if (!isScrubbing) {
      playedFraction.set(toFraction(positionSec, durationSec));
    }
  }, [playedFraction, positionSec, durationSec, isScrubbing]);

  const skip = ({ nativeEvent: { actionName } }) =>
    runCommand(playback =>
      actionName === 'increment' ? playback.skipForward() : playback.skipBack(),
    );

  const elapsed = formatClockTime(positionSec);
  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={Math.max(durationSec, positionSec)}
          aria-valuenow={positionSec}
          aria-valuetext={
            durationSec
              ? `${elapsed} of ${formatClockTime(durationSec)}`
              : elapsed
          }
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={styles.slider}
          onAccessibilityAction={skip}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <WaveTrack
              width={width}
              playedFraction={playedFraction}
              bufferedFraction={bufferedFraction}
              thumbScale={thumbScale}
            />
          )}
        </View>
      </GestureDetector>
      <TimeLabels
        positionSec={scrubSec ?? positionSec}
        durationSec={durationSec}
        isScrubbing={isScrubbing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xxs,
    pointerEvents: 'none',
  },
});
