import { parseHttpUrl } from '../utils/urls';

/** A podcast added by its URL has no title until its feed loads, so its host stands in. */
export const getPodcastTitle = ({ title, feedUrl }) =>
  title || parseHttpUrl(feedUrl).host;
