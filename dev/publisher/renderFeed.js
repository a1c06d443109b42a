import { XMLBuilder } from 'fast-xml-parser';
import { getAudioSize } from './audio';
import { getAudioUrl } from './createCatalog';
import { listFeedEpisodes } from './listFeedEpisodes';
import { formatClockTime, listChapters, TRANSCRIPT_TYPES } from './timedText';

const NAMESPACES = {
  'xmlns:atom': 'http://www.w3.org/2005/Atom',
  'xmlns:itunes': 'http://www.itunes.com/dtds/podcast-1.0.dtd',
  'xmlns:podcast': 'https://podcastindex.org/namespace/1.0',
  'xmlns:psc': 'http://podlove.org/simple-chapters',
};

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributesGroupName: '$',
  attributeNamePrefix: '',
  suppressEmptyNode: true,
});

const renderXml = root =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root)}`;

/** Returns an element with only attributes, or no element when `condition` is falsy. */
const createElementIf = (condition, attributes) =>
  condition ? { $: attributes } : undefined;

const getWebsiteUrl = show => `https://example.com/${show.slug}`;

function renderNotes(show, episode) {
  const pageUrl = `${getWebsiteUrl(show)}/${episode.id}`;
  const timestamps = listChapters(show, episode).map(
    ({ startTime, title }) =>
      `<li>${formatClockTime(startTime).replace(/^00:/, '')} ${title}</li>`,
  );
  return [
    `<p>${show.description}</p>`,
    `<p><strong>In this episode</strong></p><ul>${timestamps.join('')}</ul>`,
    `<p>Read the <a href="${pageUrl}?view=sources&amp;utm_source=feed&amp;utm_medium=podcast">sources &amp; further reading</a>, `,
    `or write to us at ${getWebsiteUrl(show)}/contact?fbclid=sample</p>`,
    `<p>${show.title} is made by ${show.author}. Thanks for listening&nbsp;&mdash; it&#8217;s why we do it.</p>`,
  ].join('');
}

function buildPodloveChapters(show, episode) {
  const chapters = listChapters(show, episode).map(({ startTime, title }) => ({
    $: { start: formatClockTime(startTime), title },
  }));
  return { $: { version: '1.2' }, 'psc:chapter': chapters };
}

function buildItem(show, episode) {
  const episodeUrl = `${show.baseUrl}/episodes/${episode.id}`;
  return {
    title: episode.title,
    guid: { $: { isPermaLink: 'false' }, '#text': episode.guid },
    link: `${getWebsiteUrl(show)}/${episode.id}`,
    pubDate: new Date(episode.publishedAt).toUTCString(),
    description: renderNotes(show, episode),
    enclosure: {
      $: {
        url: getAudioUrl(show, episode),
        length: getAudioSize(episode.durationSec),
        type: 'audio/wav',
      },
    },
    'itunes:duration': formatClockTime(episode.durationSec),
    'podcast:chapters': createElementIf(show.chapterFormat === 'json', {
      url: `${episodeUrl}/chapters`,
      type: 'application/json+chapters',
    }),
    'podcast:transcript': createElementIf(show.transcriptFormat, {
      url: `${episodeUrl}/transcript`,
      type: TRANSCRIPT_TYPES[show.transcriptFormat],
    }),
    'psc:chapters':
      show.chapterFormat === 'podlove'
        ? buildPodloveChapters(show, episode)
        : undefined,
  };
}

function getNewFeedUrl(show) {
  const urlsByFault = {
    feedMoved: show.movedFeedUrl,
    feedMovedToSelf: show.feedUrl,
    feedMovedToDeadUrl: `${show.baseUrl}/missing.xml`,
  };
  return show.faults.map(fault => urlsByFault[fault]).find(Boolean);
}

export function renderRss(show, pageNumber = 1) {
  const episodes = listFeedEpisodes(show);
  const pageSize = show.pageSize ?? episodes.length;
  const endIndex = pageNumber * pageSize;
  const channel = {
    title: show.title,
    link: getWebsiteUrl(show),
    description: show.description,
    language: show.language ?? 'en',
    'itunes:author': show.author,
    'itunes:category': { $: { text: show.category } },
    'itunes:image': createElementIf(show.artworkUrl, { href: show.artworkUrl }),
    'itunes:new-feed-url': getNewFeedUrl(show),
    'atom:link': createElementIf(endIndex < episodes.length, {
      rel: 'next',
      href: `${show.feedUrl}?page=${pageNumber + 1}`,
    }),
    item: episodes
      .slice(endIndex - pageSize, endIndex)
      .map(episode => buildItem(show, episode)),
  };
  return renderXml({ rss: { $: { version: '2.0', ...NAMESPACES }, channel } });
}

export function renderAtom(show) {
  const buildEntry = episode => ({
    id: episode.guid,
    title: episode.title,
    updated: new Date(episode.publishedAt).toISOString(),
    content: { $: { type: 'html' }, '#text': renderNotes(show, episode) },
    link: {
      $: {
        rel: 'enclosure',
        type: 'audio/wav',
        href: getAudioUrl(show, episode),
      },
    },
  });
  return renderXml({
    feed: {
      $: { xmlns: NAMESPACES['xmlns:atom'] },
      id: show.feedUrl,
      title: show.title,
      subtitle: show.description,
      author: { name: show.author },
      logo: show.artworkUrl ?? undefined,
      entry: listFeedEpisodes(show).map(buildEntry),
    },
  });
}

/** Five playable episodes, written with the defects that real feeds have. */
export function renderIrregularRss(show) {
  const audioUrl = getAudioUrl(show, show.episodes[0]);
  const renderItem = ([guid, title, pubDate, duration]) =>
    `<item><guid>${guid}</guid><title>${title}</title><pubDate>${pubDate}</pubDate>
      <itunes:duration>${duration}</itunes:duration>
      <enclosure url="${show.baseUrl}/cover.png" type="image/png"/>
      <enclosure url="${audioUrl}?item=${guid}&source=feed"/></item>`;
  const items = [
    ['007', 'Un d&iacute;a', 'Mon, 05 Jan 2024 10:00:00 GMT', '83'],
    ['1e3', 'It&#8217;s late', '04 Jan 2024 10:00 +0100', '1:23'],
    ['1000', '1984', 'Wed, 03 Jan 24 10:00:00 EST', '1:02:03'],
    ['iso', 'An ISO date', '2024-01-02T10:00:00Z', '3723.5'],
    ['undated', 'An unreadable date', 'last Tuesday', 'https://example.com'],
  ];
  return `\uFEFF\n  <?xml version="1.0"?><rss><channel><title>${show.title}</title>
    <podcast:liveItem status="live"><title>Live</title><enclosure url="${audioUrl}"/></podcast:liveItem>
    <item><guid>text</guid><title>No enclosure</title></item>
    ${items.map(renderItem).join('')}</channel></rss>`;
}
