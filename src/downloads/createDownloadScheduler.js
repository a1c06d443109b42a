import { listPendingDownloads, updateDownload } from '../storage/downloads';
import { getEpisodeDetails } from '../storage/episodeSummaries';
import { createDownloadConditions } from './createDownloadConditions';
import { createProgressReporter } from './createProgressReporter';
import { getDownloadErrorCode } from './downloadErrors';
import { fetchEpisodeFile } from './episodeFiles';

const MAX_RUNNING_COUNT = 3;
export const RETRY_DELAYS_MS = [2000, 6000, 18000];

/**
 * Runs the stored download queue. `mutex` keeps a scheduling pass from
 * starting a download while its row is being changed or deleted.
 */
export function createDownloadScheduler(context, { mutex, tasks }) {
  const { database, events, network, invalidateTags } = context;
  const conditions = createDownloadConditions(context);
  const progress = createProgressReporter(context);
  const running = new Map();
  const retryTimers = new Map();
  let isStopped = false;

  async function saveDownload(episodeId, changes) {
    await updateDownload(database, episodeId, changes);
    invalidateTags(['Episodes', 'Storage']);
  }

  function delayRetry(episodeId, delayMs) {
    const delay = new Promise(resolve => {
      retryTimers.set(episodeId, {
        resolve,
        timer: setTimeout(resolve, delayMs),
      });
    });
    tasks.add(
      delay.then(() => {
        retryTimers.delete(episodeId);
        schedule();
      }),
    );
  }

  function cancelRetryDelay(episodeId) {
    const retryTimer = retryTimers.get(episodeId);
    clearTimeout(retryTimer?.timer);
    retryTimer?.resolve();
  }

  async function saveFailure({ episodeId, attemptCount }, error) {
    const errorCode = getDownloadErrorCode(error);
    const canRetry =
      attemptCount < RETRY_DELAYS_MS.length && errorCode !== 'diskFull';
    await saveDownload(episodeId, {
      state: canRetry ? 'queued' : 'failed',
      attemptCount: attemptCount + 1,
      errorCode,
    });
    if (canRetry && !isStopped) {
      delayRetry(episodeId, RETRY_DELAYS_MS[attemptCount]);
    }
  }

  async function runAttempt(download, { signal, isWifiOnly }) {
    const { episodeId } = download;
    try {
      await saveDownload(episodeId, { state: 'downloading', errorCode: null });
      const episode = await getEpisodeDetails(database, episodeId);
      const file = await fetchEpisodeFile(context, episode, {
        signal,
        isWifiOnly,
        onProgress: bytes => progress.setProgress(episodeId, bytes),
      });
      await saveDownload(episodeId, {
        state: 'done',
        localPath: file.path,
        downloadedBytes: file.byteCount,
      });
      events.emit('downloadFinished', { episodeId });
    } catch (error) {
      if (signal.aborted || !network.get().isConnected) {
        await saveDownload(episodeId, { state: 'queued' });
      } else {
        await saveFailure(download, error);
      }
    }
  }

  function startDownload(download) {
    const controller = new AbortController();
    const { signal } = controller;
    // iOS enforces this while the app is suspended and cannot abort.
    const isWifiOnly = conditions.isWifiOnly(download);
    const attempt = runAttempt(download, { signal, isWifiOnly }).finally(() => {
      running.delete(download.episodeId);
      progress.clearProgress(download.episodeId);
    });
    running.set(download.episodeId, { controller, attempt, isWifiOnly });
    // An attempt rejects if its result can't be stored. It then waits for
    // another trigger, because an immediate pass would repeat it without end.
    tasks.add(attempt.then(schedule, handleUnsavedAttempt));
  }

  function handleUnsavedAttempt(error) {
    progress.setRemainingCount(running.size);
    throw error;
  }

  /** An attempt keeps its Wi-Fi restriction, so one that the listener has lifted must restart. */
  const shouldAbort = download =>
    !conditions.canContinue(download) ||
    (running.get(download.episodeId)?.isWifiOnly && !network.get().isWifi);

  async function runPass() {
    // Read before the rows: an attempt that ends meanwhile makes its row stale.
    const busyIds = new Set([...running.keys(), ...retryTimers.keys()]);
    const pending = await listPendingDownloads(database);
    await conditions.update(pending);
    if (isStopped) {
      return;
    }
    pending
      .filter(shouldAbort)
      .forEach(({ episodeId }) => running.get(episodeId)?.controller.abort());
    const allowed = pending.filter(
      download =>
        running.has(download.episodeId) || conditions.canStart(download),
    );
    allowed
      .filter(({ episodeId }) => !busyIds.has(episodeId))
      .slice(0, MAX_RUNNING_COUNT - running.size)
      .forEach(startDownload);
    progress.setRemainingCount(allowed.length);
  }

  /** Starts and stops downloads to match the stored queue and the conditions. */
  function schedule() {
    if (!isStopped) {
      tasks.add(mutex.runExclusive(runPass));
    }
  }

  /** Resolves once the episode has no running attempt and no partial file. */
  async function cancel(episodeId) {
    const download = running.get(episodeId);
    download?.controller.abort();
    await Promise.allSettled([download?.attempt]);
    cancelRetryDelay(episodeId);
  }

  async function stop() {
    isStopped = true;
    await Promise.all([...running.keys(), ...retryTimers.keys()].map(cancel));
    progress.setRemainingCount(0);
  }

  return { schedule, cancel, cancelRetryDelay, stop };
}
