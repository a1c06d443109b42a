import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlays } from './useOverlays';

/** Asks before the screen closes while `hasUnsavedText` is true. */
export function useDiscardConfirmation(hasUnsavedText) {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
