import { createUndoTimer } from '../library/undo';
import {
  clearUnplayedReplays,
  listFinishedIds,
  listQueuedIds,
  replaceQueue,
  takeAutoQueueIds,
} from '../storage/queueItems';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { appendIds, insertIds, isSameOrder, removeIds } from './queueOrder';

export function createQueueService({
  database,
  events,
  invalidateTags,
  reportError,
}) {
  const undoTimer = createUndoTimer(removeFinished);
  let unsubscribe;

  /** Stores `getUpdated(queue, tx)` and returns the queue as it was before. */
  async function updateQueue(getUpdated) {
    let isChanged = false;
    const previous = await database.transaction(async tx => {
      const queue = await listQueuedIds(tx);
      const updated = await getUpdated(queue, tx);
      isChanged = !isSameOrder(queue, updated);
      if (isChanged) {
        await replaceQueue(tx, updated);
      }
      return queue;
    });
    if (isChanged) {
      invalidateTags(['Episodes']);
    }
    return previous;
  }

  const addNewEpisodes = () =>
    updateQueue(async (queue, tx) =>
      appendIds(queue, await takeAutoQueueIds(tx)),
    ).catch(reportError);

  /** Removes nothing while Undo of Mark played can leave the queue as it was. */
  function removeFinished() {
    return updateQueue(async (queue, tx) => {
      await clearUnplayedReplays(tx);
      return undoTimer.isRunning()
        ? queue
        : removeIds(queue, await listFinishedIds(tx));
    }).catch(reportError);
  }

  function handlePositionsChanged({ source }) {
    if (source === 'user') {
      undoTimer.restart();
    }
    if (source !== 'progress') {
      removeFinished();
    }
  }

  return {
    async start() {
      unsubscribe = subscribeToEvents(events, {
        podcastRefreshed: addNewEpisodes,
        positionsChanged: handlePositionsChanged,
      });
      await addNewEpisodes();
      await removeFinished();
    },

    stop() {
      unsubscribe?.();
      undoTimer.stop();
    },

    async addLast(episodeId) {
      await updateQueue(queue => appendIds(queue, [episodeId]));
    },

    async addNext(episodeId) {
      await updateQueue(queue => insertIds(queue, [episodeId], 0));
    },

    async move(episodeId, toIndex) {
      await updateQueue(queue =>
        queue.includes(episodeId)
          ? insertIds(queue, [episodeId], Math.max(0, toIndex))
          : queue,
      );
    },

    /** Returns a function that puts the episode back at its index. */
    async remove(episodeId) {
      const previous = await updateQueue(queue =>
        removeIds(queue, [episodeId]),
      );
      const index = previous.indexOf(episodeId);
      return () =>
        updateQueue(queue =>
          index === -1 ? queue : insertIds(queue, [episodeId], index),
        );
    },

    /** Returns a function that puts the episodes back, ahead of any added since. */
    async clear() {
      const previous = await updateQueue(() => []);
      return () => updateQueue(queue => insertIds(queue, previous, 0));
    },
  };
}
