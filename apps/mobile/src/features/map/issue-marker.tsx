import { PIN_HEIGHT, PIN_WIDTH } from '@site-inspection/design/pin-geometry';
import { MIN_TOUCH_SIZE } from '@site-inspection/design/tokens';
import { RISK_LABELS } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { MapMarker } from '../../services/map';
import { IssuePin } from '../issues/issue-pin';

const SELECTED_PIN_SCALE = 1.35;

export function buildIssueMarker(issue: Issue, isSelected = false): MapMarker {
  const scale = isSelected ? SELECTED_PIN_SCALE : 1;
  return {
    id: issue.id,
    position: { lat: issue.lat, lng: issue.lng },
    label: `Pin ${issue.number}, ${RISK_LABELS[issue.risk]} risk: ${issue.title}`,
    content: <IssuePin risk={issue.risk} number={issue.number} width={PIN_WIDTH * scale} hasTail />,
    size: { width: Math.ceil(MIN_TOUCH_SIZE * scale), height: Math.ceil(PIN_HEIGHT * scale) },
    anchor: 'bottom',
    zIndex: isSelected ? 20 : 10 + RISKS.indexOf(issue.risk),
  };
}
