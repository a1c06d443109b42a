import { useRunAction } from './useRunAction';

/** Returns the props that offer `actions`, each `{label, onPress}` or falsy, to screen readers. */
export function useAccessibilityActions(actions) {
  const runAction = useRunAction();
  const available = actions.filter(Boolean);
  return {
    accessibilityActions: available.map(({ label }) => ({
      name: label,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      runAction(
        available.find(({ label }) => label === nativeEvent.actionName).onPress,
      ),
  };
}
