import { createUndoTimer } from '../library/undo';
import {
  deleteDownload,
  getDownload,
  listDownloadsForRetention,
  setWasUnplayed,
} from '../storage/downloads';
import { selectExpiredDownloadIds } from './retention';

/** Deletes downloads, on request and automatically, but never the loaded file. */
export function createDownloadRemover(context, { mutex, tasks, scheduler }) {
  const { database, platform, playback, settings, timedText } = context;
  const retainedPathById = new Map();
  const undoTimer = createUndoTimer(removeExpired);

  const isLoaded = episodeId => episodeId === playback.getLoadedEpisodeId();

  async function removeDownload(episodeId) {
    await scheduler.cancel(episodeId);
    const localPath = (await getDownload(database, episodeId))?.localPath;
    if (localPath && isLoaded(episodeId)) {
      retainedPathById.set(episodeId, localPath);
    } else if (localPath) {
      // The file goes first, because a full disk can refuse the row's deletion.
      await platform.files.remove(localPath);
    }
    await deleteDownload(database, episodeId);
    await timedText.removeSaved(episodeId);
  }

  async function removeDownloads(episodeIds) {
    try {
      for (const episodeId of episodeIds) {
        await removeDownload(episodeId);
      }
    } finally {
      context.invalidateTags(['Episodes', 'Storage']);
      scheduler.schedule();
    }
  }

  async function removeRetainedFiles() {
    for (const [episodeId, path] of retainedPathById) {
      if (isLoaded(episodeId)) {
        continue;
      }
      retainedPathById.delete(episodeId);
      const download = await getDownload(database, episodeId);
      // A new download of the episode writes to the same path.
      if (download?.localPath !== path && download?.state !== 'downloading') {
        await platform.files.remove(path);
      }
    }
  }

  /** Lets the next played mark delete a download whose episode is being replayed. */
  const recordUnplayed = () =>
    setWasUnplayed(database, { played: false, wasUnplayed: true });

  async function removeExpiredDownloads() {
    await removeRetainedFiles();
    if (undoTimer.isRunning()) {
      return;
    }
    await recordUnplayed();
    if (!settings.get().autoDeletePlayed) {
      // Turning the setting on later must not delete what was played before.
      await setWasUnplayed(database, { played: true, wasUnplayed: false });
    }
    const downloads = await listDownloadsForRetention(database);
    const episodeIds = selectExpiredDownloadIds(downloads).filter(
      episodeId => !isLoaded(episodeId),
    );
    // Checked again, because an episode can be marked during the queries.
    if (episodeIds.length > 0 && !undoTimer.isRunning()) {
      await removeDownloads(episodeIds);
    }
  }

  function removeExpired() {
    tasks.add(mutex.runExclusive(removeExpiredDownloads));
  }

  return {
    remove: episodeIds => mutex.runExclusive(() => removeDownloads(episodeIds)),

    removeExpired,

    recordUnplayed,

    /** Suspends automatic removal for as long as a played mark can be undone. */
    waitForUndo: undoTimer.restart,

    stop: undoTimer.stop,
  };
}
