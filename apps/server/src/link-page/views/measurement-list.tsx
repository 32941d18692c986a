/** @jsxImportSource preact */
import pentagon from '@lucide/icons/icons/pentagon';
import ruler from '@lucide/icons/icons/ruler';
import { Icon } from '@site-inspection/design/html/icon';
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement, IMPERIAL_UNITS, METRIC_UNITS } from '@site-inspection/domain/units';
import type { JSX } from 'preact';
import { useVisit } from '../visit';
import { IssueLink } from './issue-title';

const KIND_ICONS = { distance: ruler, area: pentagon };

interface MeasurementListProps {
  measurements: readonly Measurement[];
  hasIssueLinks?: boolean;
}

/** Shows metric and imperial values, because a visitor has no unit preference. */
export function MeasurementList({ measurements, hasIssueLinks = false }: MeasurementListProps): JSX.Element {
  const { basePath, snapshot } = useVisit();
  return (
    <ul class="card">
      {measurements.map((measurement) => {
        const issue = snapshot.issuesById.get(measurement.issue_id ?? '');
        return (
          <li class="row">
            <Icon icon={KIND_ICONS[measurement.kind]} />
            <div class="row-label">
              <bdi>{getMeasurementName(measurement)}</bdi>
              {hasIssueLinks && issue && <IssueLink issue={issue} basePath={basePath} />}
            </div>
            <div class="row-value">
              <strong>{formatMeasurement(measurement, METRIC_UNITS)}</strong>
              <span class="secondary">{formatMeasurement(measurement, IMPERIAL_UNITS)}</span>
            </div>
          </li>
        );
      })}
    </ul>
  );
}
