import { COLORS, OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import { STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import type { CaptureLocation } from '../camera/use-capture-location';
import { IssuePin } from '../issues/issue-pin';
import { useProject } from '../projects/project-context';
import { IssueDirection } from './issue-direction';

interface StepCardProps {
  issue: Issue;
  progressText: string;
  location: CaptureLocation;
}

/** The current issue, over the viewfinder. A press opens its detail. */
export function StepCard({ issue, progressText, location }: StepCardProps): ReactNode {
  const { projectPath } = useProject();
  return (
    <Touchable
      accessibilityHint="Opens the issue"
      onPress={() => router.navigate(`${projectPath}/issue/${issue.id}`)}
      style={styles.card}
    >
      <IssuePin risk={issue.risk} number={issue.number} />
      <View style={styles.text}>
        <Text role="heading" weight={600} numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {issue.title}
        </Text>
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {[progressText, STATUS_LABELS[issue.status], issue.location_label].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <IssueDirection location={location} target={[issue.lat, issue.lng]} />
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
    borderRadius: RADII.card,
    backgroundColor: OVERLAY_COLORS.label,
  },
  text: { flex: 1 },
});
