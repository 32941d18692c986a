import { useEffect, useId } from 'react';
import { useServices } from '../../services/context';

/** Prevents the automatic screen lock while `isActive`, because a locked phone suspends the app in a long job. */
export function useKeepAwake(isActive: boolean): void {
  const { wakeLock, monitoring } = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    wakeLock.acquireLock(tag).catch(monitoring.reportError);
    return () => void wakeLock.releaseLock(tag).catch(monitoring.reportError);
  }, [isActive, tag, wakeLock, monitoring]);
}
