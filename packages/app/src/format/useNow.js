import { useEffect, useState } from 'react';

/** The current epoch milliseconds, refreshed every `intervalMs`, or never if that is null. */
export const useNow = (intervalMs = 10000) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
};
