/** Time kept back from the feeds, for queueing downloads and sending changes. */
const WRAP_UP_MS = 5000;

async function refreshAndDownload({ sync, feeds, downloads }, deadlineAt) {
  await sync.pull();
  await feeds.refreshAll({
    onlyStale: true,
    deadlineAt: deadlineAt - WRAP_UP_MS,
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
  let timer;
  const deadline = new Promise(resolve => {
    timer = setTimeout(resolve, deadlineAt - services.platform.getTime());
  });
  try {
    await Promise.race([refreshAndDownload(services, deadlineAt), deadline]);
  } finally {
    clearTimeout(timer);
  }
}
