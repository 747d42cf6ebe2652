import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "just now", "2 min ago", "3 h ago", "yesterday" or "18 Dec", for use in a sentence. */
export function formatRelativeTime(date: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isSameDay(date, now)) return `${differenceInHours(now, date)} h ago`;
  return isPreviousDay(date, now) ? 'yesterday' : formatCalendarDate(date, now);
}

/** Returns "Today, 09:41", "Yesterday, 17:05" or "18 Dec, 08:30". */
export function formatDayAndTime(date: Date, now: Date): string {
  const time = format(date, 'HH:mm');
  if (isSameDay(date, now)) return `Today, ${time}`;
  return `${isPreviousDay(date, now) ? 'Yesterday' : formatCalendarDate(date, now)}, ${time}`;
}

function isPreviousDay(date: Date, now: Date): boolean {
  return differenceInCalendarDays(now, date) === 1;
}

function formatCalendarDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
