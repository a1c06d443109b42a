// Pure rules. A `durationSec` of 0 means that the duration is unknown.

const RESUME_REWIND_SEC = 2;
const PLAYED_RANGE_SEC = 30;
const SHORT_EPISODE_SEC = 60;
const LONG_JUMP_SEC = 60;
const MIN_DURATION_CORRECTION_RATIO = 0.8;

/** Whether a position is close enough to the end to mark the episode played. */
export const isInPlayedRange = (positionSec, durationSec) =>
  durationSec >= SHORT_EPISODE_SEC &&
  durationSec - positionSec <= PLAYED_RANGE_SEC;

/** Whether an end event at `positionSec` means that the stream was cut short. */
export const isEarlyEnd = (positionSec, durationSec) =>
  durationSec - positionSec > Math.min(PLAYED_RANGE_SEC, durationSec / 2);

/**
 * Players correct an estimated duration slightly while playing. One that falls
 * much further is the point where a stream of unknown length was cut.
 */
export const isTruncatedDuration = (durationSec, previousSec) =>
  durationSec < previousSec * MIN_DURATION_CORRECTION_RATIO;

/** An intro and outro that would leave nothing to hear, as in a trailer, are not skipped. */
const canSkipSections = ({ skipIntroSec, skipOutroSec }, durationSec) =>
  !durationSec || skipIntroSec + skipOutroSec < durationSec;

/** The position to show for an episode that is not playing. */
export const getStoredPosition = episode =>
  episode.played ? 0 : episode.positionSec;

export function getStartPosition(episode) {
  const positionSec = getStoredPosition(episode);
  if (positionSec > 0) {
    return Math.max(0, positionSec - RESUME_REWIND_SEC);
  }
  return canSkipSections(episode, episode.durationSec)
    ? episode.skipIntroSec
    : 0;
}

/** Where the episode finishes: at its outro if that is skipped and still ahead. */
export function getEndPosition(episode, { positionSec, durationSec }) {
  if (!durationSec) {
    return Infinity;
  }
  const outroStartSec = durationSec - episode.skipOutroSec;
  return canSkipSections(episode, durationSec) && positionSec < outroStartSec
    ? outroStartSec
    : durationSec;
}

/** Whether a jump is long enough, and leaves enough behind, to offer undoing it. */
export const isUndoableJump = (fromSec, toSec) =>
  fromSec > RESUME_REWIND_SEC && Math.abs(toSec - fromSec) >= LONG_JUMP_SEC;
