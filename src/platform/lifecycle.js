import { AppState } from 'react-native';

/** iOS reports 'inactive' while a system sheet covers the visible app. */
const isForegroundState = state => state === 'active' || state === 'inactive';

export const lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
