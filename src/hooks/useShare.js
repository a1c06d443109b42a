import { joinDetails } from '../utils/format';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/**
 * Returns functions that share a public web page. Without one they ask first,
 * because a feed or audio URL can hold the listener's access token, and
 * nothing in a feed says so.
 */
export function useShare() {
  const { share } = useServices().platform;
  const { confirm } = useOverlays();

  async function shareLink({ title, websiteUrl, directUrl, question }) {
    const isAllowed =
      websiteUrl ||
      (await confirm({
        title: question,
        message:
          "This podcast has no web page. If it's private or paid, the address can give others your access.",
        confirmLabel: 'Share address',
      }));
    if (isAllowed) {
      await share.shareLink({ title, url: websiteUrl || directUrl });
    }
  }

  return {
    sharePodcast: podcast =>
      shareLink({
        title: podcast.title,
        websiteUrl: podcast.websiteUrl,
        directUrl: podcast.feedUrl,
        question: 'Share the feed address?',
      }),
    shareEpisode: episode =>
      shareLink({
        title: joinDetails(episode.title, episode.podcastTitle),
        websiteUrl: episode.websiteUrl ?? episode.podcastWebsiteUrl,
        directUrl: episode.audioUrl,
        question: 'Share the audio address?',
      }),
  };
}
