import { useSelector } from 'react-redux';
import { findCurrentIndex } from '../../playback/timedText';

/** Returns the index of the chapter or cue being played, and re-renders only when it changes. */
export const useCurrentIndex = (items = []) =>
  useSelector(state => findCurrentIndex(items, state.playback.positionSec));
