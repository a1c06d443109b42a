const CLOCK_TIME = /^(?:(?:(\d{1,4}):)?(\d{1,4}):)?(\d{1,7}(?:[.,]\d+)?)$/;

/** Returns the seconds in `[[H:]M:]S[.fraction]`, or null. */
export function parseClockTime(text) {
  const match = CLOCK_TIME.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, hours = 0, minutes = 0, seconds] = match;
  return hours * 3600 + minutes * 60 + Number(seconds.replace(',', '.'));
}
