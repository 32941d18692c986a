import { RADII } from '@site-inspection/design/tokens';
import { indexById } from '@site-inspection/domain/collections';
import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Report } from '@site-inspection/domain/records/report';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { CardList, TouchableCard } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListSkeleton } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Tag, TagGroup } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { PhotoImage } from '../photos/photo-image';
import { useProject } from '../projects/project-context';
import { ProjectHeader } from '../projects/project-header';
import { usePermission, useRecords, useWorkspace } from '../workspaces/workspace-context';
import { useReports } from './use-reports';

export function ReportsScreen(): ReactNode {
  const { client } = useWorkspace();
  const { project, projectPath } = useProject();
  const canManage = usePermission('manage_projects');
  const reports = useReports();
  const photos = useRecords('photos', { project_id: project.id });
  const photosById = useMemo(() => indexById(photos ?? []), [photos]);
  const newReport = { icon: Plus, label: 'New report', onPress: () => router.navigate(`${projectPath}/new-report`) };

  return (
    <Screen>
      <ProjectHeader />
      {!reports && <ListSkeleton thumbnailSize={64} />}
      {reports?.length === 0 && (
        <EmptyState
          icon={FileText}
          title="No reports yet"
          message={
            canManage
              ? 'Turn this project’s photos, issues and map into a PDF, even with no signal.'
              : 'Reports appear here as soon as a Manager makes them.'
          }
        >
          {canManage && <Button {...newReport} />}
        </EmptyState>
      )}
      {reports && reports.length > 0 && (
        <CardList
          items={reports}
          renderCard={(report) => (
            <ReportCard report={report} photo={photosById.get(report.manifest.photo_ids[0] ?? '')} />
          )}
          onRefresh={client.syncNow}
          action={canManage ? newReport : undefined}
        />
      )}
    </Screen>
  );
}

function ReportCard({ report, photo }: { report: Report; photo: Photo | undefined }): ReactNode {
  const styles = useStyles();
  const { getMemberName } = useWorkspace();
  const { projectPath } = useProject();
  const { manifest } = report;
  return (
    <TouchableCard onPress={() => router.navigate(`${projectPath}/report/${report.id}`)}>
      {photo ? (
        <PhotoImage photo={photo} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon icon={FileText} size={26} color="accent" />
        </View>
      )}
      <View style={styles.details}>
        <Text variant="headline" numberOfLines={2}>
          {report.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.byline}>
          {formatDate(getLocalDate(report.created_at), 'medium')} · {getMemberName(report.created_by)}
        </Text>
        <TagGroup>
          <Tag label={formatCount(manifest.issue_ids.length, 'issue')} />
          <Tag label={formatCount(manifest.photo_ids.length, 'photo')} />
          {report.filters.baseline_report_id !== null && <Tag icon={GitCompare} tone="accent" label="Progress" />}
          {report.file_url === null && <Tag icon={Clock} tone="warning" label="Not uploaded yet" />}
        </TagGroup>
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 76,
    borderRadius: RADII.tag,
    backgroundColor: colors.accentSurface,
  },
  details: { flex: 1, gap: 2 },
  byline: { marginBottom: 6 },
}));
