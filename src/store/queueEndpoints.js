import { listQueue } from '../storage/queueItems';
import { defineQuery } from './defineQuery';
import { storageApi } from './storageApi';

const queueApi = storageApi.injectEndpoints({
  endpoints: builder => ({
    queue: defineQuery(builder, listQueue, ['Episodes']),
  }),
});

export const { useQueueQuery } = queueApi;

/** Shows the new order before it is stored, so that a dropped row does not jump back. */
export const moveQueueItem =
  (episodeId, toIndex) => async (dispatch, _getState, services) => {
    const patch = dispatch(
      queueApi.util.updateQueryData('queue', undefined, episodes => {
        const fromIndex = episodes.findIndex(({ id }) => id === episodeId);
        episodes.splice(toIndex, 0, ...episodes.splice(fromIndex, 1));
      }),
    );
    try {
      await services.queue.move(episodeId, toIndex);
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
