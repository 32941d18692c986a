import { COLORS, MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import { getHighestRisk } from '@site-inspection/domain/risks';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import type { Issue, Risk } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/map';
import { Text } from '../../ui/text';
import { IssuePin } from '../issues/issue-pin';
import type { Cluster } from './clusters';

export function buildIssueClusterMarker({ id, position, items }: Cluster<Issue>): MapMarker {
  const highestRisk = getHighestRisk(items);
  return {
    id,
    position,
    label: `${formatCount(items.length, 'issue')}, up to ${RISK_LABELS[highestRisk]} risk`,
    content: <IssueClusterBadge count={items.length} risk={highestRisk} />,
    size: { width: 64 + 8 * String(items.length).length, height: MIN_TOUCH_SIZE },
    anchor: 'center',
    zIndex: 15,
  };
}

export function buildPhotoMarker({ id, position, items }: Cluster<Photo>): MapMarker {
  return {
    id,
    position,
    label: formatCount(items.length, 'photo'),
    content: <PhotoBadge count={items.length} />,
    size: { width: 40 + 8 * String(items.length).length, height: MIN_TOUCH_SIZE },
    anchor: 'center',
    zIndex: 2,
  };
}

/** A dark pill, so that its count is not mistaken for an issue's number. */
function IssueClusterBadge({ count, risk }: { count: number; risk: Risk }): ReactNode {
  return (
    <View style={[styles.badge, styles.issueBadge]}>
      <IssuePin risk={risk} width={22} />
      <Text weight={700} allowFontScaling={false} style={styles.issueCount}>
        ×{count}
      </Text>
    </View>
  );
}

function PhotoBadge({ count }: { count: number }): ReactNode {
  return (
    <View style={[styles.badge, styles.photoBadge]}>
      <Camera size={14} strokeWidth={2.25} color={COLORS.light.text} />
      {count > 1 && (
        <Text variant="tag" allowFontScaling={false} style={styles.photoCount}>
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 3, borderRadius: RADII.pill },
  issueBadge: {
    height: 36,
    paddingLeft: 6,
    paddingRight: 9,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    backgroundColor: COLORS.dark.surface,
  },
  issueCount: { color: OVERLAY_COLORS.text },
  photoBadge: { height: 26, paddingHorizontal: 6, backgroundColor: COLORS.light.surface },
  photoCount: { paddingRight: 2, color: COLORS.light.text },
});
