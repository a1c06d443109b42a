import { parseJsonChapters } from '../../src/feeds/chapters';
import { parseTranscript } from '../../src/feeds/transcripts';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';

const VTT = `WEBVTT

NOTE A comment

intro
00:01.000 --> 00:04.500 align:start
<v Host>Maps &amp; <i>roads</i>
today.</v>

01:00:05.000 --> 01:00:07.000
<v.loud Guest>Hello.`;

const CHAPTERS = JSON.stringify({ chapters: [{ startTime: 0, title: 'A' }] });

const buildJsonTranscript = words =>
  JSON.stringify({
    segments: words.map((body, index) => ({
      startTime: index,
      endTime: index + 1,
      body,
    })),
  });

const readTexts = transcript =>
  parseTranscript(transcript).map(line => line.text);

describe('chapters', () => {
  test('JSON chapters are sorted, without hidden, repeated or untimed ones', () => {
    const chapters = [
      { startTime: '90.5', title: ' Second ' },
      { startTime: 0 },
      { startTime: 0, title: 'Repeated' },
      { startTime: 30, title: 'Hidden', toc: false },
      { title: 'Untimed' },
    ];
    expect(parseJsonChapters(JSON.stringify({ chapters }))).toEqual([
      { startSec: 0, title: 'Chapter 1' },
      { startSec: 90.5, title: 'Second' },
    ]);
  });
});

describe('transcripts', () => {
  test('WebVTT gives times, speakers and text without markup', () => {
    expect(parseTranscript(VTT)).toEqual([
      {
        startSec: 1,
        endSec: 4.5,
        speaker: 'Host',
        text: 'Maps & roads today.',
      },
      { startSec: 3605, endSec: 3607, speaker: 'Guest', text: 'Hello.' },
    ]);
  });

  test('SRT cues of one speaker and sentence become one line', () => {
    const srt =
      '1\r\n00:00:01,000 --> 00:00:02,000\r\nSpeaker 1: We start\r\n\r\n' +
      '2\r\n00:00:02,000 --> 00:00:03,250\r\nat dawn.\r\n';
    expect(parseTranscript(srt)).toEqual([
      {
        startSec: 1,
        endSec: 3.25,
        speaker: 'Speaker 1',
        text: 'We start at dawn.',
      },
    ]);
  });

  test('word-level JSON cues become sentences', () => {
    const sentences = ['Today we walk along the old coast road.', 'It rains.'];
    const words = sentences.join(' ').split(' ');
    expect(readTexts(buildJsonTranscript(words))).toEqual(sentences);
  });

  test('100 words without punctuation are split into lines of 40', () => {
    const texts = readTexts(buildJsonTranscript(Array(100).fill('word')));
    expect(texts.map(text => text.split(' ').length)).toEqual([40, 40, 20]);
  });

  test('Japanese words are joined without spaces', () => {
    expect(readTexts(buildJsonTranscript(['今日', 'は', '雨', '。']))).toEqual([
      '今日は雨。',
    ]);
  });
});

describe('service', () => {
  async function createEpisode(columns) {
    const server = await startFixtureServer({
      '/chapters': { body: CHAPTERS },
      '/transcript': { body: VTT },
    });
    const app = await createTestApp();
    const [{ id }] = await insertEpisodes(
      app.database,
      await insertPodcast(app.database),
      [
        {
          chaptersUrl: server.getUrl('/chapters'),
          transcriptUrl: server.getUrl('/transcript'),
          ...columns,
        },
      ],
    );
    const goOffline = () =>
      app.platform.network.setState({ isConnected: false, isWifi: false });
    return { timedText: app.timedText, server, id, goOffline };
  }

  test('linked chapters are fetched from the publisher', async () => {
    const { timedText, id } = await createEpisode();
    expect(await timedText.getChapters(id)).toEqual([
      { startSec: 0, title: 'A' },
    ]);
  });

  test('embedded chapters need no connection', async () => {
    const chapters = [{ startSec: 5, title: 'Embedded' }];
    const { timedText, id, goOffline } = await createEpisode({ chapters });
    goOffline();
    expect(await timedText.getChapters(id)).toEqual(chapters);
  });

  test('an episode without a transcript gives no lines', async () => {
    const { timedText, id } = await createEpisode({ transcriptUrl: null });
    expect(await timedText.getTranscript(id)).toEqual([]);
  });

  test('an HTML page in place of a transcript gives a message', async () => {
    const { timedText, server, id } = await createEpisode();
    server.setRoute('/transcript', { body: '<html>Sign in</html>' });
    await expect(timedText.getTranscript(id)).rejects.toMatchObject({
      userMessage: "Couldn't load the transcript.",
    });
  });

  test('a saved transcript is read offline, although the chapters failed', async () => {
    const { timedText, server, id, goOffline } = await createEpisode();
    server.setRoute('/chapters', { status: 500 });
    await timedText.saveForOffline(id);
    goOffline();
    expect(await timedText.getTranscript(id)).toEqual(parseTranscript(VTT));
  });

  test('removed chapters need a connection again', async () => {
    const { timedText, id, goOffline } = await createEpisode();
    await timedText.saveForOffline(id);
    await timedText.removeSaved(id);
    goOffline();
    await expect(timedText.getChapters(id)).rejects.toMatchObject({
      code: 'offline',
    });
  });
});
