import { AppError } from '../utils/errors';

export const PLAYBACK_MESSAGES = {
  offline: 'Not downloaded and no connection.',
  unplayable: "Couldn't play this episode.",
  stalled: 'The audio stopped loading.',
  endedEarly: 'The audio stopped before the end.',
  episodeMissing: 'This episode is no longer available.',
  pastEnd: 'That time is past the end of this episode.',
  queueEmpty: 'Queue is empty.',
};

export const createPlaybackError = code =>
  new AppError(code, PLAYBACK_MESSAGES[code]);
