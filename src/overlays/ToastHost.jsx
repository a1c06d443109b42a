import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { RowPressable } from '../components/RowPressable';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { UNDO_TIMEOUT_MS } from '../library/undo';
import { createStylesHook } from '../theme/ThemeContext';
import { fonts, shadows, sizes, spacing } from '../theme/tokens';

const MESSAGE_TIMEOUT_MS = 4000;

export function showToast({ message, onUndo }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'capsule',
    visibilityTime: onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    props: { message, onUndo },
  });
}

function ToastCapsule({ message, onUndo }) {
  const styles = useStyles();
  function undo() {
    Toast.hide();
    onUndo();
  }
  return (
    <View role="status" style={styles.capsule}>
      <Text variant="rowTitle" color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <RowPressable onPress={undo} style={styles.undoButton}>
          <Text variant="rowTitle" color="background" style={styles.undoLabel}>
            Undo
          </Text>
        </RowPressable>
      )}
    </View>
  );
}

const TOAST_TYPES = {
  capsule: ({ isVisible, props }) => isVisible && <ToastCapsule {...props} />,
  // The library renders this type before the first toast.
  success: () => null,
};

export function ToastHost() {
  const { barsHeight } = useLayout();
  return (
    <Toast
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={barsHeight + spacing.sm}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  capsule: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: 24,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  undoButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  undoLabel: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
}));
