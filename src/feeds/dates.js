import { collapseWhitespace } from '../utils/text';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// RFC 2822 reads any other zone name as UTC.
const ZONE_OFFSET_HOURS = new Map(
  Object.entries({
    ...{ est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6 },
    ...{ pst: -8, pdt: -7, akst: -9, akdt: -8, hst: -10, ast: -4, adt: -3 },
    ...{ bst: 1, west: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3 },
    ...{ sast: 2, brt: -3, ist: 5.5, hkt: 8, sgt: 8, jst: 9, kst: 9 },
    ...{ awst: 8, acst: 9.5, acdt: 10.5, aest: 10, aedt: 11 },
    ...{ nzst: 12, nzdt: 13 },
  }),
);

const MAX_LENGTH = 100;
const MINUTE_MS = 60 * 1000;

// These match lowercase text with single spaces. Each captures the remainder.
const DAY_FIRST =
  /^(?:[^\d\s,]+,? ?)?(\d\d?)(?:st|nd|rd|th)?[ -]([a-z]{3})[a-z.]*,?[ -](\d{4}|\d\d)\b(.*)$/;
const MONTH_FIRST =
  /^(?:[^\d\s,]+,? )?([a-z]{3})[a-z.]* (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b(.*)$/;
const YEAR_FIRST = /^(\d{4})[-/](\d\d?)[-/](\d\d?)(.*)$/;
const TIME_AND_ZONE =
  /^(?:,?[ t]0?(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?(?: ?([ap])m\b)?)? ?([a-z]*) ?(?:([+-])(\d\d?):?(\d\d)?)?(?: \(.*\))?$/;

function expandYear(digits) {
  const year = Number(digits);
  return digits.length === 4 ? year : year + (year < 50 ? 2000 : 1900);
}

function matchCalendarDate(text) {
  let match;
  if ((match = DAY_FIRST.exec(text))) {
    const [, day, month, year, remainder] = match;
    return [expandYear(year), MONTHS.indexOf(month), Number(day), remainder];
  }
  if ((match = MONTH_FIRST.exec(text))) {
    const [, month, day, year, remainder] = match;
    return [Number(year), MONTHS.indexOf(month), Number(day), remainder];
  }
  if ((match = YEAR_FIRST.exec(text))) {
    const [, year, month, day, remainder] = match;
    return [Number(year), month - 1, Number(day), remainder];
  }
  return null;
}

/** Returns the milliseconds from midnight UTC, or null for an invalid time. */
function parseTimeOfDay(text) {
  const match = TIME_AND_ZONE.exec(text);
  if (!match) {
    return null;
  }
  const [, hour = 0, minute = 0, second = 0, meridiem, zoneName] = match;
  const [sign, offsetHour, offsetMinute = 0] = match.slice(6);
  if (hour > 23 || minute > 59 || second > 60) {
    return null;
  }
  const hourOfDay = meridiem
    ? (hour % 12) + (meridiem === 'p' ? 12 : 0)
    : Number(hour);
  const offsetMinutes = sign
    ? (sign === '-' ? -1 : 1) * (offsetHour * 60 + Number(offsetMinute))
    : (ZONE_OFFSET_HOURS.get(zoneName) ?? 0) * 60;
  const minutes = hourOfDay * 60 + Number(minute) - offsetMinutes;
  return minutes * MINUTE_MS + second * 1000;
}

/**
 * Returns the Unix time in ms of an RFC 822 or ISO 8601 date, or null.
 * Hermes's `Date.parse` rejects or misreads many valid RSS dates.
 */
export function parseFeedDate(text) {
  const calendarDate =
    text.length <= MAX_LENGTH &&
    matchCalendarDate(collapseWhitespace(text).toLowerCase());
  if (!calendarDate) {
    return null;
  }
  const [year, month, day, remainder] = calendarDate;
  const midnight = new Date(Date.UTC(year, month, day));
  const timeOfDay = parseTimeOfDay(remainder);
  const isValid =
    midnight.getUTCFullYear() === year &&
    midnight.getUTCMonth() === month &&
    timeOfDay !== null;
  return isValid ? midnight.getTime() + timeOfDay : null;
}
