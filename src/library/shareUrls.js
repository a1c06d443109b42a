// A private feed's address and audio URLs can hold the listener's access
// token, and nothing in a feed says so. Only public web pages are shared.

export const getPodcastShareUrl = podcast => podcast.websiteUrl;

export const getEpisodeShareUrl = episode =>
  episode.websiteUrl ?? episode.podcastWebsiteUrl;
