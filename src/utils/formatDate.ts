import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Formats an ISO 8601 time as "Today", "Yesterday", "4 Jan" or "4 Jan 2026". */
export function formatDay(isoTime: string): string {
  if (isToday(isoTime)) {
    return 'Today';
  }
  if (isYesterday(isoTime)) {
    return 'Yesterday';
  }
  return format(isoTime, isThisYear(isoTime) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats an ISO 8601 time as "9:41". */
export function formatTime(isoTime: string): string {
  return format(isoTime, 'H:mm');
}

/** Formats an ISO 8601 time as "Today, 9:41" or "4 Jan, 18:02". */
export function formatDateTime(isoTime: string): string {
  return `${formatDay(isoTime)}, ${formatTime(isoTime)}`;
}
