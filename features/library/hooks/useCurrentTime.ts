import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Keeps a relative time, such as "2 min ago", current. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
