import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const padNumber = number => String(number).padStart(2, '0');

/** 754 is "12:34"; 3723 is "1:02:03". */
export function formatClockTime(totalSec) {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padNumber(wholeSec % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** 3840 is "1 h 4 min". Anything shorter than a minute is "1 min". */
export function formatDuration(totalSec) {
  const totalMinutes = Math.max(1, Math.round(totalSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Returns the duration, the time left once started, or null when neither is known. */
export function formatTimeLeft({ positionSec, durationSec }) {
  if (!durationSec) {
    return positionSec >= 1 ? `At ${formatClockTime(positionSec)}` : null;
  }
  return positionSec >= 1
    ? `${formatDuration(durationSec - positionSec)} left`
    : formatDuration(durationSec);
}

export function formatDate(time) {
  if (isToday(time)) {
    return 'Today';
  }
  if (isYesterday(time)) {
    return 'Yesterday';
  }
  return format(time, isSameYear(time, Date.now()) ? 'd MMM' : 'd MMM yyyy');
}

export function formatBytes(byteCount) {
  if (byteCount >= 999.5e6) {
    return `${(byteCount / 1e9).toFixed(1)} GB`;
  }
  if (byteCount >= 999.5e3 || byteCount === 0) {
    return `${Math.round(byteCount / 1e6)} MB`;
  }
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

export const formatSpeed = speed => `${speed.toFixed(1)}×`;

export const formatSeconds = seconds => `${seconds} s`;

export function formatCount(count, noun) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the present parts of a detail line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const MAX_BADGE_COUNT = 99;

export const formatBadgeCount = count =>
  count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
