import { MINUTE_MS } from '@site-inspection/domain/clock';
import { useEffect, useState } from 'react';
import { useServices } from '../services/context';

/** Returns the current instant, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return time;
}
