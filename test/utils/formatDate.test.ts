import { formatDayAndTime, formatRelativeTime } from '@/utils/formatDate';

const NOW = new Date('2027-01-08T09:41');

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-08T09:45', 'just now'],
    ['2027-01-08T09:40:30', 'just now'],
    ['2027-01-08T09:39', '2 min ago'],
    ['2027-01-08T06:30', '3 h ago'],
    ['2027-01-07T23:59', 'yesterday'],
    ['2027-01-03T12:00', '3 Jan'],
    ['2026-12-18T12:00', '18 Dec 2026'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(formatRelativeTime(new Date(localTime), NOW)).toBe(expected);
  });
});

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-08T00:00', 'Today, 00:00'],
    ['2027-01-07T17:05', 'Yesterday, 17:05'],
    ['2027-01-06T23:59', '6 Jan, 23:59'],
    ['2026-12-18T08:30', '18 Dec 2026, 08:30'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(formatDayAndTime(new Date(localTime), NOW)).toBe(expected);
  });
});
