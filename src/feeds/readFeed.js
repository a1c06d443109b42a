import { decodeDocument } from '../utils/xml';
import { createFeedError } from './feedErrors';
import { parseChannel } from './parseChannel';
import { splitFeed } from './splitFeed';

export const MAX_FEED_BYTES = 50 * 1024 * 1024;

function decodeFeed(bytes, contentType) {
  if (bytes.length > MAX_FEED_BYTES) {
    throw createFeedError('tooLarge');
  }
  try {
    return decodeDocument(bytes, contentType);
  } catch (error) {
    throw createFeedError('encoding', error);
  }
}

/**
 * Returns `{channel, text, items, baseUrl}`. Each item is a range of `text` for
 * `parseItem`. Rejects with an AppError unless `bytes` is a complete feed.
 */
export async function readFeed({ bytes, contentType, url }, slicer) {
  await slicer.yieldIfDue();
  const text = decodeFeed(bytes, contentType);
  await slicer.yieldIfDue();
  const { channelXml, items } = await splitFeed(text, slicer);
  await slicer.yieldIfDue();
  return { channel: parseChannel(channelXml, url), text, items, baseUrl: url };
}
