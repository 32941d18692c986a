import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import { groupLinksByIssue, type ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { UpdateFields } from '@site-inspection/domain/tables';
import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from '../../ui/button';
import { DeletedScreen } from '../../ui/error-state';
import { Header, HEADER_HEIGHT } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Skeleton } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { showOnMap } from '../map/focus-request';
import { buildIssueMarker } from '../map/issue-marker';
import { MiniMap } from '../map/mini-map';
import { buildMeasurementShape } from '../measurements/measurement-layout';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { updateIssue } from './issue-commands';
import { IssueEditSheet, type IssueSheetName } from './issue-edit-sheet';
import { IssueFieldRows } from './issue-field-rows';
import { IssueHistory } from './issue-history';
import { IssueMeasurements } from './issue-measurements';
import { IssuePhotoPager } from './issue-photo-pager';
import { IssuePhotos } from './issue-photos';
import { IssueStatusFooter } from './issue-status-footer';
import { IssueSummary } from './issue-summary';
import { IssueTopBar } from './issue-top-bar';

export function IssueDetailScreen(): ReactNode {
  const { issueId } = useLocalSearchParams<{ issueId: string }>();
  const content = useProjectContent();
  if (!content) return <IssueDetailSkeleton />;
  const issue = content.issues.find(({ id }) => id === issueId);
  return issue ? <IssueDetail issue={issue} content={content} /> : <DeletedScreen noun="issue" />;
}

function IssueDetail({ issue, content }: { issue: Issue; content: ProjectContent }): ReactNode {
  const { client } = useWorkspace();
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<IssueSheetName | null>(null);
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const update = useAction((fields: UpdateFields<'issues'>) => updateIssue(client, issue, fields));
  const { photos, issuePhotos } = content;
  const linkedPhotos = useMemo(
    () => groupLinksByIssue({ issues: [issue], photos, issuePhotos }).get(issue.id) ?? [],
    [issue, photos, issuePhotos],
  );
  const measurements = content.measurements
    .filter(({ issue_id }) => issue_id === issue.id)
    .sort((a, b) => a.created_at - b.created_at);

  const hasPhotos = linkedPhotos.length > 0;
  const barHeight = insets.top + HEADER_HEIGHT;
  const pagerHeight = barHeight + Math.round(height * 0.29);
  const pin = buildIssueMarker(issue);
  return (
    <Screen isEdgeToEdge>
      <IssueTopBar issue={issue} isOverPhoto={hasPhotos && !isPastPhotos} onOpenSheet={setOpenSheet} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsPastPhotos(nativeEvent.contentOffset.y > pagerHeight - barHeight)}
      >
        {hasPhotos ? (
          <IssuePhotoPager
            linkedPhotos={linkedPhotos}
            markups={content.markups}
            height={pagerHeight}
            barHeight={barHeight}
          />
        ) : (
          <View style={{ height: barHeight }} />
        )}
        <View style={styles.content}>
          <IssueSummary issue={issue} onEdit={setOpenSheet} />
          <IssueFieldRows values={issue} onChange={update.run}>
            <ListRow
              icon={TriangleAlert}
              label="Risk"
              value={RISK_LABELS[issue.risk]}
              disabled={!canEdit}
              onPress={() => setOpenSheet('risk')}
            />
          </IssueFieldRows>
          <IssueMeasurements issue={issue} measurements={measurements} />
          <Section
            title="On the map"
            action={canEdit && <TextButton label="Move pin" onPress={() => setOpenSheet('pin')} />}
          >
            <MiniMap
              position={pin.position}
              marker={pin.content}
              markerLabel={pin.label}
              anchor="bottom"
              shapes={measurements.map(buildMeasurementShape)}
              label={formatCoordinates(issue)}
              onPress={() => showOnMap(projectPath, issue.id)}
            />
          </Section>
          <IssuePhotos issue={issue} linkedPhotos={linkedPhotos} projectPhotos={photos} />
          <IssueHistory issue={issue} />
        </View>
      </ScrollView>
      <IssueStatusFooter issue={issue} onComment={() => setOpenSheet('comment')} />
      {openSheet && <IssueEditSheet name={openSheet} issue={issue} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

function IssueDetailSkeleton(): ReactNode {
  return (
    <Screen>
      <Header />
      <View accessible aria-label="Loading" aria-busy style={styles.content}>
        <Skeleton height={180} radius={RADII.card} />
        <Skeleton width="75%" height={28} />
        <Skeleton width="50%" height={24} />
        <Skeleton height={210} radius={RADII.card} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, padding: SCREEN_MARGIN } });
