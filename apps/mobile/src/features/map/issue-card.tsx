import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IssueRow } from '../issues/issue-row';
import { useCoverPhotos } from '../issues/use-cover-photos';
import { useToday } from '../issues/use-today';
import { useProject } from '../projects/project-context';

export function IssueCard({ issue, content }: { issue: Issue; content: ProjectContent }): ReactNode {
  const { projectPath } = useProject();
  const photo = useCoverPhotos(content).get(issue.id);
  const today = useToday();
  return (
    <IssueRow
      issue={issue}
      photo={photo}
      today={today}
      onPress={() => router.push(`${projectPath}/issue/${issue.id}`)}
    />
  );
}
