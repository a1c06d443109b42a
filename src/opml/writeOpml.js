import { escapeUTF8 } from 'entities/escape';

// XML 1.0 cannot represent these, even as character references.
const FORBIDDEN_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

const escapeAttribute = text =>
  escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, ''));

function writeOutline({ title, feedUrl }) {
  const label = escapeAttribute(title || feedUrl);
  return `    <outline type="rss" text="${label}" title="${label}" xmlUrl="${escapeAttribute(feedUrl)}"/>`;
}

/** Returns an OPML 2.0 document of `podcasts`, each `{title, feedUrl}`. */
export const writeOpml = (podcasts, createdAt) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    '  <head>',
    '    <title>Milepost subscriptions</title>',
    `    <dateCreated>${new Date(createdAt).toUTCString()}</dateCreated>`,
    '  </head>',
    '  <body>',
    ...podcasts.map(writeOutline),
    '  </body>',
    '</opml>',
    '',
  ].join('\n');
