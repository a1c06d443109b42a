import { waitWithTimeout } from '../utils/waitWithTimeout';

/** Time reserved after the feeds, for queueing downloads and sending changes. */
const RESERVED_MS = 5000;

async function refreshAndDownload({ sync, feeds, downloads }, deadlineAt) {
  await sync.pull();
  await feeds.refreshAll({
    onlyStale: true,
    deadlineAt: deadlineAt - RESERVED_MS,
  });
  await downloads.startAutomaticDownloads();
  await sync.flush();
  await downloads.waitUntilIdle();
}

/**
 * The periodic headless task. It settles by `deadlineAt`, since the OS
 * penalizes a late task; unfinished downloads stay in the stored queue.
 */
export async function runBackgroundRefresh(services, { deadlineAt }) {
  await services.start();
  await waitWithTimeout(
    refreshAndDownload(services, deadlineAt),
    deadlineAt - services.platform.getTime(),
  );
}
