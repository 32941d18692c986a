import { RISK_TONES } from '@site-inspection/design/tokens';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import type { IssueStatus, Risk } from '@site-inspection/domain/records/issue';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import Equal from 'lucide-react-native/icons/equal';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag';

const RISK_ICONS = { low: ArrowDown, medium: Equal, high: TriangleAlert, critical: CircleAlert };
export const STATUS_ICONS = { open: Circle, in_progress: Contrast, resolved: CircleCheck, closed: Lock };

export function RiskTag({ risk }: { risk: Risk }): ReactNode {
  return <Tag label={RISK_LABELS[risk]} icon={RISK_ICONS[risk]} tone={RISK_TONES[risk]} />;
}

export function StatusTag({ status }: { status: IssueStatus }): ReactNode {
  return <Tag label={STATUS_LABELS[status]} icon={STATUS_ICONS[status]} />;
}
