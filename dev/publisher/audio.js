// 8-bit mono WAV: every byte follows from its offset, so ranges need no storage.
const BYTES_PER_SECOND = 4000;
const HEADER_BYTES = 44;
const SILENCE = 128;
const PENTATONIC_HZ = [220, 261.63, 293.66, 329.63, 392, 440];
const MELODY = [0, 2, 3, 4, 3, 2, 5, 4, 3, 1, 2, 0, 1, 3, 2, 1];

/** One second for each note, with a short attack and an exponential decay. */
const LOOP = Buffer.from(
  Array.from({ length: MELODY.length * BYTES_PER_SECOND }, (_, index) => {
    const frequency =
      PENTATONIC_HZ[MELODY[Math.floor(index / BYTES_PER_SECOND)]];
    const timeSec = (index % BYTES_PER_SECOND) / BYTES_PER_SECOND;
    const amplitude = 48 * Math.min(timeSec * 50, 1) * Math.exp(-5 * timeSec);
    return (
      SILENCE +
      Math.round(amplitude * Math.sin(2 * Math.PI * frequency * timeSec))
    );
  }),
);

export const getAudioSize = durationSec =>
  HEADER_BYTES + Math.round(durationSec * BYTES_PER_SECOND);

function createHeader(fileSize) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(fileSize - 8, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(BYTES_PER_SECOND, 24); // Sample rate
  header.writeUInt32LE(BYTES_PER_SECOND, 28); // Byte rate
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(fileSize - HEADER_BYTES, 40);
  return header;
}

/** Yields the bytes from `start` to `end`, inclusive, of an episode's file. */
export function* generateAudio(durationSec, { start, end }) {
  const header = createHeader(getAudioSize(durationSec));
  let offset = start;
  while (offset <= end) {
    const source =
      offset < HEADER_BYTES
        ? header.subarray(offset)
        : LOOP.subarray((offset - HEADER_BYTES) % LOOP.length);
    const chunk = source.subarray(0, end - offset + 1);
    yield chunk;
    offset += chunk.length;
  }
}
