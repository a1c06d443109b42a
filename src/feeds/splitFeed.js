import { declaresEntities, findRootTag, scanTags } from '../utils/xml';
import { createFeedError } from './feedErrors';

const ITEM_TAG_BY_ROOT = new Map([
  ['rss', 'item'],
  ['feed', 'entry'],
]);
const HTML_ROOT = /^(?:html|head|body|meta|script|div|h1|p)$/;

function findFeedRoot(text) {
  const root = findRootTag(text);
  if (!ITEM_TAG_BY_ROOT.has(root?.name)) {
    throw createFeedError(HTML_ROOT.test(root?.name) ? 'webPage' : 'notFeed');
  }
  if (declaresEntities(text, root)) {
    throw createFeedError('malformed');
  }
  return root;
}

/**
 * Returns the `{start, end}` of each item's content and the XML around them, so
 * that items can be parsed one at a time, or not at all if they are unchanged.
 */
export async function splitFeed(text, slicer) {
  const root = findFeedRoot(text);
  const itemTag = ITEM_TAG_BY_ROOT.get(root.name);
  const items = [];
  const channelParts = [];
  let partStart = root.start;
  let isInItem = false;
  let isComplete = false;

  function cutAtTag({ name, isClosing, isEmpty, start, end }) {
    if (isComplete || (name === root.name && !isClosing)) {
      return;
    }
    if (isInItem) {
      items.push({ start: partStart, end: start });
    } else {
      channelParts.push(text.slice(partStart, start));
    }
    partStart = end;
    isInItem = !isClosing && !isEmpty;
    isComplete = name === root.name;
  }

  const tags = scanTags(text, `${itemTag}|${root.name}`, root.end);
  await slicer.forEach(tags, cutAtTag);
  if (!isComplete) {
    throw createFeedError('truncated');
  }
  return { channelXml: `${channelParts.join('')}</${root.name}>`, items };
}
