import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { motion } from '../../theme/tokens';

const DRAG_ACTIVATION_DISTANCE = 4;
const DRAGGED_THUMB_SCALE = 1.5;
const THUMB_TIMING = { duration: motion.pressDurationMs };

/** Seeks on a tap or at the end of a drag. `scrubSec` is the time under the finger, or null. */
export function useScrubGesture({ width, durationSec, playedFraction }) {
  const runCommand = usePlaybackCommand();
  const [scrubSec, setScrubSec] = useState(null);
  const thumbScale = useSharedValue(1);

  const seek = useCallback(
    async positionSec => {
      await runCommand(playback => playback.seekTo(positionSec));
      setScrubSec(null);
    },
    [runCommand],
  );

  const gesture = useMemo(() => {
    function moveThumb(x) {
      'worklet';
      const fraction = clamp(x / width, 0, 1);
      // Stopping short of the end keeps a slip of the finger from closing the episode.
      const positionSec = Math.round(fraction * (durationSec - 1));
      playedFraction.set(fraction);
      scheduleOnRN(setScrubSec, positionSec);
      return positionSec;
    }

    const isEnabled = width > 0 && durationSec > 0;
    const drag = Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onStart(() =>
        thumbScale.set(withTiming(DRAGGED_THUMB_SCALE, THUMB_TIMING)),
      )
      .onUpdate(event => {
        moveThumb(event.x);
      })
      .onEnd((event, isCompleted) => {
        thumbScale.set(withTiming(1, THUMB_TIMING));
        if (isCompleted) {
          scheduleOnRN(seek, moveThumb(event.x));
        } else {
          scheduleOnRN(setScrubSec, null);
        }
      });
    const tap = Gesture.Tap()
      .enabled(isEnabled)
      .onStart(event => scheduleOnRN(seek, moveThumb(event.x)));
    return Gesture.Race(drag, tap);
  }, [width, durationSec, playedFraction, thumbScale, seek]);

  return { gesture, scrubSec, thumbScale };
}
