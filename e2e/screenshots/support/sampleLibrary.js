import { TITLE } from '../../support/player';
import { downloadEpisodes, queueEpisodes } from '../../support/screens';

const SLUGS = [
  'long-ago-today',
  'small-kitchens',
  'night-shift',
  'field-notes',
  'the-ledger',
  'deep-water',
  'plain-maths',
  'second-half',
  'paper-boats',
];

const QUEUED_TITLES = [
  'Everything about onions',
  'Eleven kilometres down',
  'Why hedges matter',
  'Who pays for free delivery?',
  'The trouble with averages',
];

export async function pauseEpisode(device, title, startSec) {
  await device.playEpisode(title, { startSec });
  await device.evaluate(({ services }) => services.playback.pause());
}

/** A library after some weeks of listening, with an episode paused at 12:30. */
export async function fillLibrary(device) {
  await device.subscribe(...SLUGS);
  await queueEpisodes(device, QUEUED_TITLES);
  await downloadEpisodes(device, [TITLE, QUEUED_TITLES[0]]);
  await device.evaluate(
    ({ services }, episodeId) => services.library.setPlayed(episodeId, true),
    await device.getEpisodeId('Sugar for the winter'),
  );
  await pauseEpisode(device, 'Lighthouse keepers', 420);
  await pauseEpisode(device, TITLE, 750);
}

export const refreshAll = device =>
  device.evaluate(({ services }) => services.feeds.refreshAll());
