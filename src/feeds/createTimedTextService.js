import { getEpisodeDetails } from '../storage/episodeSummaries';
import { AppError } from '../utils/errors';
import { encodeUrl } from '../utils/urls';
import { decodeDocument } from '../utils/xml';
import { parseJsonChapters } from './chapters';
import { fetchDocument } from './fetchDocument';
import { parseTranscript } from './transcripts';

const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

const CHAPTERS = {
  name: 'chapters',
  getUrl: episode => episode.chaptersUrl,
  parseText: parseJsonChapters,
  offlineMessage: 'Chapters need a connection.',
  failureMessage: "Couldn't load the chapters.",
};

const TRANSCRIPT = {
  name: 'transcript',
  getUrl: episode => episode.transcriptUrl,
  parseText: parseTranscript,
  offlineMessage: 'The transcript needs a connection.',
  failureMessage: "Couldn't load the transcript.",
};

const KINDS = [CHAPTERS, TRANSCRIPT];

const getSavedPath = (episodeId, kind) =>
  `timedText/${episodeId}-${kind.name}.json`;

/** Chapters and transcripts, from a download's saved copy or the publisher. */
export function createTimedTextService({ platform, database, network, feeds }) {
  const { files, http } = platform;

  async function fetchTimedText(episode, kind) {
    const url = encodeUrl(kind.getUrl(episode));
    try {
      const { bytes, contentType } = await fetchDocument(http, url, {
        headers: await feeds.getAuthHeaders(episode, url),
        maxBytes: MAX_DOCUMENT_BYTES,
      });
      return kind.parseText(decodeDocument(bytes, contentType));
    } catch (cause) {
      throw network.get().isConnected
        ? new AppError('timedTextFailed', kind.failureMessage, { cause })
        : new AppError('offline', kind.offlineMessage, { cause });
    }
  }

  async function loadTimedText(episode, kind) {
    if (!episode || !kind.getUrl(episode)) {
      return [];
    }
    const path = getSavedPath(episode.id, kind);
    return (await files.exists(path))
      ? JSON.parse(await files.readText(path))
      : fetchTimedText(episode, kind);
  }

  async function saveTimedText(episodeId, kind) {
    const episode = await getEpisodeDetails(database, episodeId);
    if (episode && kind.getUrl(episode)) {
      const text = JSON.stringify(await fetchTimedText(episode, kind));
      await files.writeText(getSavedPath(episodeId, kind), text);
    }
  }

  return {
    /** Chapters in the feed itself are preferred, since they need no request. */
    async getChapters(episodeId) {
      const episode = await getEpisodeDetails(database, episodeId);
      return episode?.chapters ?? loadTimedText(episode, CHAPTERS);
    },

    getTranscript: async episodeId =>
      loadTimedText(await getEpisodeDetails(database, episodeId), TRANSCRIPT),

    /** Never rejects, because the audio is usable without this text. */
    async saveForOffline(episodeId) {
      await Promise.allSettled(
        KINDS.map(kind => saveTimedText(episodeId, kind)),
      );
    },

    async removeSaved(episodeId) {
      for (const kind of KINDS) {
        await files.remove(getSavedPath(episodeId, kind));
      }
    },
  };
}
