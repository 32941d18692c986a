/** @jsxImportSource preact */
import arrowDown from '@lucide/icons/icons/arrow-down';
import circle from '@lucide/icons/icons/circle';
import circleCheck from '@lucide/icons/icons/circle-check';
import circleAlert from '@lucide/icons/icons/circle-exclamation-point';
import contrast from '@lucide/icons/icons/contrast';
import equal from '@lucide/icons/icons/equal';
import lock from '@lucide/icons/icons/lock';
import triangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import type { IssueStatus, Risk } from '@site-inspection/domain/records/issue';
import type { JSX } from 'preact';
import { RISK_TONES } from '../tokens';
import { Icon } from './icon';

const RISK_ICONS = { low: arrowDown, medium: equal, high: triangleAlert, critical: circleAlert };
const STATUS_ICONS = { open: circle, in_progress: contrast, resolved: circleCheck, closed: lock };

/** Styled by `TAG_CSS`. */
export function RiskTag({ risk }: { risk: Risk }): JSX.Element {
  return (
    <span class={`tag tag-${RISK_TONES[risk]}`}>
      <Icon icon={RISK_ICONS[risk]} />
      {RISK_LABELS[risk]}
    </span>
  );
}

/** Styled by `TAG_CSS`. */
export function StatusTag({ status }: { status: IssueStatus }): JSX.Element {
  return (
    <span class="tag tag-neutral">
      <Icon icon={STATUS_ICONS[status]} />
      {STATUS_LABELS[status]}
    </span>
  );
}
