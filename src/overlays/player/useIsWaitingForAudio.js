import { useSelector } from 'react-redux';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const INDICATOR_DELAY_MS = 300;

/** Ignores short waits, so that a resume or a seek does not flash a spinner. */
export function useIsWaitingForAudio() {
  const isWaiting = useSelector(
    ({ playback: { status } }) =>
      status === 'loading' || status === 'buffering',
  );
  return useDebouncedValue(isWaiting, INDICATOR_DELAY_MS) && isWaiting;
}
