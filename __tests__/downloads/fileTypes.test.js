import { getAudioExtension } from '../../src/downloads/fileTypes';

const toBytes = text => Buffer.from(text, 'latin1');

test.each([
  ['an ID3 tag labeled as HTML', 'mp3', 'ID3\x04', 'text/html'],
  ['an MP3 frame', 'mp3', '\xff\xfb\x90', null],
  ['leading padding', 'mp3', '\0\0\0\0', 'application/octet-stream'],
  ['MP4 labeled as MP3', 'm4a', '\0\0\0\x20ftypM4A ', 'audio/mpeg'],
  ['ADTS', 'aac', '\xff\xf1\x50', null],
  ['Ogg', 'ogg', 'OggS\0', null],
  ['WAVE', 'wav', 'RIFF\n\0\0\0WAVE', null],
  ['HTML after a BOM', null, '\xef\xbb\xbf\r\n<html>', 'audio/mpeg'],
  ['UTF-16 HTML', null, '\xff\xfe<\0h\0', 'text/html'],
  ['a JSON error', null, '{"error":"expired"}', null],
  ['an HLS playlist', null, '#EXTM3U\n', 'audio/mpegurl'],
  ['a PNG', null, '\x89PNG\r\n\x1a\n\0', 'audio/mpeg'],
])('%s gets the extension %s', (_name, extension, header, contentType) => {
  expect(getAudioExtension(toBytes(header), contentType)).toBe(extension);
});
