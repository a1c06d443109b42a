import { listPlayedStates } from '../storage/playedStates';
import { getPodcast, updatePodcast } from '../storage/podcasts';
import { writePositions } from '../storage/positions';
import { writeSubscription } from '../storage/subscriptions';

/** The listener's own changes to podcasts and episodes. */
export function createLibraryService({
  database,
  events,
  clock,
  invalidateTags,
}) {
  async function setSubscribed(podcastId, subscribed) {
    await database.transaction(async tx => {
      const podcast = await getPodcast(tx, podcastId);
      if (podcast.subscribed !== subscribed) {
        await writeSubscription(tx, podcastId, subscribed, clock.getSyncTime());
      }
    });
    invalidateTags(['Podcasts', 'Episodes']);
    events.emit('subscriptionsChanged', {
      podcastIds: [podcastId],
      source: 'user',
    });
  }

  /** Writes `toRecord(state)` for each episode state that `readStates` returns. */
  async function rewritePositions(readStates, toRecord) {
    const states = await database.transaction(async tx => {
      const current = await readStates(tx);
      await writePositions(tx, current.map(toRecord), clock.getSyncTime());
      return current;
    });
    invalidateTags(['Podcasts', 'Episodes']);
    events.emit('positionsChanged', {
      episodeKeys: states.map(state => state.episodeKey),
      source: 'user',
    });
    return states;
  }

  /** Leaves out the episodes that were listened to since, here or on another device. */
  async function listUndoableStates(tx, filter, previous) {
    const marked = await listPlayedStates(tx, filter);
    const markedKeys = new Set(
      marked
        .filter(state => state.played || state.positionSec === 0)
        .map(state => state.episodeKey),
    );
    return previous.filter(state => markedKeys.has(state.episodeKey));
  }

  /** Returns the number of changed episodes, and a function that undoes the change. */
  async function changePlayed(filter, played) {
    const previous = await rewritePositions(
      tx => listPlayedStates(tx, { ...filter, played: !played }),
      ({ episodeKey, positionSec }) => ({
        episodeKey,
        played,
        positionSec: played ? positionSec : 0,
      }),
    );
    const undo = () =>
      rewritePositions(
        tx => listUndoableStates(tx, { ...filter, played }, previous),
        state => state,
      );
    return { changedCount: previous.length, undo };
  }

  return {
    subscribe: podcastId => setSubscribed(podcastId, true),

    unsubscribe: podcastId => setSubscribed(podcastId, false),

    async updatePreferences(podcastId, preferences) {
      await updatePodcast(database, podcastId, preferences);
      invalidateTags(['Podcasts', 'Episodes']);
      events.emit('podcastPreferencesChanged', { podcastId, preferences });
    },

    setPlayed: (episodeId, played) => changePlayed({ episodeId }, played),

    markAllPlayed: (podcastId, { publishedBefore } = {}) =>
      changePlayed({ podcastId, publishedBefore }, true),
  };
}
