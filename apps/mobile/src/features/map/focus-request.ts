import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Returns to the Map tab, centered on the issue, photo or measurement `recordId`. */
export function showOnMap(projectPath: string, recordId: string): void {
  router.dismissTo(`${projectPath}/map?focusId=${recordId}`);
}

/** Calls `onFocus` once for each `showOnMap`. */
export function useFocusRequest(content: ProjectContent, onFocus: (record: Issue | Photo | Measurement) => void): void {
  const { focusId } = useLocalSearchParams<{ focusId?: string }>();
  const isFocused = useIsFocused();
  const focusRecord = useEffectEvent((recordId: string) => {
    const record = [...content.issues, ...content.measurements, ...content.photos].find(({ id }) => id === recordId);
    if (record) onFocus(record);
    router.setParams({ focusId: '' });
  });
  useEffect(() => {
    if (focusId && isFocused) focusRecord(focusId);
  }, [focusId, isFocused]);
}
