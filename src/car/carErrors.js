import { PLAYBACK_MESSAGES } from '../playback/playbackErrors';
import { AppError } from '../utils/errors';

const CAR_MESSAGES = {
  noMatch: "That isn't in your library.",
  allPlayed: 'No unplayed episodes.',
  nothingToResume: 'Nothing to resume.',
};

export const createCarError = code => new AppError(code, CAR_MESSAGES[code]);

/** Other notices, such as those of an import, would only distract a driver. */
export const isPlaybackMessage = message =>
  Object.values(PLAYBACK_MESSAGES).includes(message);
