import { STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { RowGroup, StatisticRow } from '../../ui/card';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { IssuePin } from '../issues/issue-pin';
import { useProject } from '../projects/project-context';
import { usePermission } from '../workspaces/workspace-context';
import type { Reinspection } from './reinspection-state';

const OUTCOMES = [
  { verdict: 'fixed', label: 'Fixed', color: 'success' },
  { verdict: 'not_fixed', label: 'Not fixed', color: 'danger' },
  { verdict: null, label: 'Skipped', color: 'text' },
] as const;

interface SummaryScreenProps {
  reinspection: Reinspection;
  issues: readonly Issue[];
  onBack: () => void;
  /** Ends the re-inspection and opens `path`. */
  onFinish: (path: string) => void;
}

export function SummaryScreen({ reinspection, issues, onBack, onFinish }: SummaryScreenProps): ReactNode {
  const { project, projectPath } = useProject();
  const canManage = usePermission('manage_projects');
  const verdictsByIssueId = new Map(reinspection.completedSteps.map(({ issueId, verdict }) => [issueId, verdict]));
  const groups = OUTCOMES.map((outcome) => ({
    ...outcome,
    issues: issues
      .filter(({ id }) => verdictsByIssueId.get(id) === outcome.verdict)
      .sort((a, b) => a.number - b.number),
  }));

  const footer = (
    <>
      {canManage && (
        <Button
          label="Make a report"
          variant="secondary"
          onPress={() => onFinish(`${projectPath}/new-report?baseline=latest`)}
        />
      )}
      <Button label="Done" onPress={() => onFinish(`${projectPath}/issues`)} />
    </>
  );
  return (
    <Screen>
      <Header title="Re-inspection complete" subtitle={project.name} onNavigate={onBack} />
      <ScrollContent footer={footer}>
        <StatisticRow
          statistics={groups.map((group) => ({ label: group.label, color: group.color, value: group.issues.length }))}
        />
        {groups
          .filter((group) => group.issues.length > 0)
          .map((group) => (
            <Section key={group.label} title={group.label}>
              <RowGroup>
                {group.issues.map((issue) => (
                  <ListRow
                    key={issue.id}
                    leading={<IssuePin risk={issue.risk} number={issue.number} width={32} />}
                    label={issue.title}
                    description={[STATUS_LABELS[issue.status], issue.location_label].filter(Boolean).join(' · ')}
                    onPress={() => router.navigate(`${projectPath}/issue/${issue.id}`)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
      </ScrollContent>
    </Screen>
  );
}
