import { getButton } from './account';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function searchFor(page, text) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

/** The name of a row or a tile is its title, followed by its details. */
export const getRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title} · `) });

export async function openPodcast(page, title) {
  await openTab(page, 'Library');
  await getRow(page, title).click();
}

export async function openSettings(page) {
  await getButton(page, 'Settings').click();
}

export async function runEpisodeAction(page, title, actionName) {
  await getButton(page, `Actions for ${title}`).click();
  await page.getByRole('button', { name: actionName }).click();
}

export async function runPodcastAction(page, actionName) {
  await getButton(page, 'Podcast actions').click();
  await getButton(page, actionName).click();
}

/** Calls `services[serviceName][methodName](episodeId)` for each title, without the UI. */
async function callForEpisodes(device, serviceName, methodName, titles) {
  for (const title of titles) {
    await device.evaluate(
      ({ services }, call) =>
        services[call.serviceName][call.methodName](call.episodeId),
      { serviceName, methodName, episodeId: await device.getEpisodeId(title) },
    );
  }
}

export const queueEpisodes = (device, titles) =>
  callForEpisodes(device, 'queue', 'addLast', titles);

export async function downloadEpisodes(device, titles) {
  await callForEpisodes(device, 'downloads', 'enqueue', titles);
  await device.evaluate(({ services }) => services.downloads.waitUntilIdle());
}

/** Lets the real audio play its last second. */
export async function playToEnd(device) {
  const { durationSec } = await device.getAudio();
  await device.setAudioPosition(durationSec - 1);
}

export function importShows(device, shows) {
  const outlines = shows.map(
    ({ title, feedUrl }) => `<outline text="${title}" xmlUrl="${feedUrl}"/>`,
  );
  return device.pickFile(getButton(device.page, 'Import OPML'), {
    name: 'podcasts.opml',
    content: `<opml version="2.0"><body>${outlines.join('')}</body></opml>`,
  });
}

export const getEpisodeRows = page =>
  page.getByRole('button', { name: /^Actions for / });
