import { RADII } from '@site-inspection/design/tokens';
import { formatRelativeTime } from '@site-inspection/domain/dates';
import { formatCoordinates, formatCount } from '@site-inspection/domain/format-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ProjectSummary } from '../../database/project-summaries';
import { Skeleton } from '../../ui/progress';
import { Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCurrentTime } from '../../ui/use-current-time';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { RiskBar } from '../issues/risk-bar';
import { PhotoImage } from '../photos/photo-image';
import { getGalleryPath } from './last-project';

const COVER_HEIGHT = 124;

export function ProjectCard({ project, coverPhotos, openRisks, updatedAt }: ProjectSummary): ReactNode {
  const styles = useStyles();
  const now = useCurrentTime();
  const isNarrow = useIsNarrow();
  const [mainPhoto, ...sidePhotos] = coverPhotos;
  return (
    <Touchable onPress={() => router.navigate(getGalleryPath(project.id))} style={styles.card}>
      {mainPhoto && (
        <View style={styles.cover}>
          <PhotoImage photo={mainPhoto} size="preview" style={styles.mainPhoto} />
          {sidePhotos.length > 0 && (
            <View style={styles.sidePhotos}>
              {sidePhotos.map((photo) => (
                <PhotoImage key={photo.id} photo={photo} style={styles.flexible} />
              ))}
            </View>
          )}
        </View>
      )}
      <View style={styles.details}>
        <View style={!isNarrow && styles.titleRow}>
          <Text variant="headline" numberOfLines={2} style={!isNarrow && styles.flexible}>
            {project.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {project.archived ? 'Archived' : formatRelativeTime(updatedAt, now)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={isNarrow ? 2 : 1}>
          {project.address || formatCoordinates({ lat: project.center_lat, lng: project.center_lng })}
        </Text>
        <View style={styles.issueRow}>
          <Text weight={600}>{formatCount(openRisks.length, 'open issue')}</Text>
          <View style={styles.flexible}>
            <RiskBar risks={openRisks} />
          </View>
        </View>
      </View>
    </Touchable>
  );
}

export function ProjectCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Skeleton height={COVER_HEIGHT} radius={0} />
      <View style={[styles.details, styles.skeletonLines]}>
        <Skeleton width="55%" height={18} />
        <Skeleton width="40%" height={12} />
        <Skeleton height={14} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    marginBottom: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  cover: { flexDirection: 'row', gap: 2, height: COVER_HEIGHT },
  mainPhoto: { flex: 2 },
  sidePhotos: { flex: 1, gap: 2 },
  flexible: { flex: 1 },
  details: { gap: 2, paddingHorizontal: 16, paddingVertical: 14 },
  skeletonLines: { gap: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  issueRow: { flexDirection: 'row', alignItems: 'center', gap: 20, marginTop: 6 },
}));
