import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../components/Icon';
import { sizes, spacing } from '../../theme/tokens';

/** The list misses the end of a touch that lasts under a frame, and keeps its row raised. */
const HOLD_DELAY_MS = 60;

/**
 * Calls `onDragStart` once a touch moves or is held; the list's own gesture then
 * moves the row. Screen readers skip the handle and use the row's actions.
 */
export function DragHandle({ onDragStart }) {
  const holdTimer = useRef(null);

  function cancelHold() {
    clearTimeout(holdTimer.current);
    holdTimer.current = null;
  }

  function startDrag() {
    if (holdTimer.current !== null) {
      cancelHold();
      onDragStart();
    }
  }

  const touch = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onBegin(() => {
      holdTimer.current = setTimeout(startDrag, HOLD_DELAY_MS);
    })
    .onTouchesMove(startDrag)
    .onFinalize(cancelHold);

  return (
    <GestureDetector gesture={touch}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={20} color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    marginVertical: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
