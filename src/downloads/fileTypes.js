/* eslint-disable no-control-regex -- File signatures are binary. */

export const HEADER_BYTE_COUNT = 256;

const AUDIO_SIGNATURES = [
  ['mp3', /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['m4a', /^.{4}ftyp/s],
  ['ogg', /^OggS/],
  ['flac', /^fLaC/],
  ['wav', /^RIFF.{4}WAVE/s],
  ['webm', /^\x1a\x45\xdf\xa3/],
];
const IMAGE_SIGNATURES = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF.{4}WEBP/s],
];
const BINARY_BYTE = /[\x00-\x08\x0e-\x1f]/;
const DOCUMENT_CONTENT_TYPE = /^image\/|html|json|xml/i;

const toBinaryString = bytes => String.fromCharCode(...bytes);

function findExtension(signatures, headerBytes) {
  const header = toBinaryString(headerBytes);
  return signatures.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

export const getImageExtension = headerBytes =>
  findExtension(IMAGE_SIGNATURES, headerBytes);

/**
 * Returns the file extension, by which iOS selects a decoder, or null for
 * anything but audio. A signature overrides `contentType`, which is often wrong.
 */
export function getAudioExtension(headerBytes, contentType) {
  const extension = findExtension(AUDIO_SIGNATURES, headerBytes);
  if (extension) {
    return extension;
  }
  // An MP3 has no signature if it starts with padding or inside a frame.
  const canBeMp3 =
    BINARY_BYTE.test(toBinaryString(headerBytes)) &&
    !DOCUMENT_CONTENT_TYPE.test(contentType ?? '') &&
    !getImageExtension(headerBytes);
  return canBeMp3 ? 'mp3' : null;
}
