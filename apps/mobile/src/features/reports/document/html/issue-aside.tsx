/** @jsxImportSource preact */
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import { type ReportBlock, sumHeightsPx } from '../report-blocks';
import type { ReportContext } from '../report-context';
import { MAP_CROP_SIZE_PX } from '../report-maps';
import { estimateTextHeightPx, TEXT_STYLES } from '../text-layout';
import { MapFigure } from './map-figure';

export const MAX_ASIDE_MEASUREMENT_COUNT = 3;

const ASIDE_PADDING_PX = 14;
const ASIDE_MEASUREMENT_PADDING_PX = 5;

/** The map crop, and the measurements if they are few. */
export function layOutIssueAside(context: ReportContext, issue: Issue): ReportBlock | null {
  const map = context.maps.cropsByIssueId.get(issue.id);
  const measurements = context.listIssueMeasurements(issue.id);
  const listedMeasurements = measurements.length > MAX_ASIDE_MEASUREMENT_COUNT ? [] : measurements;
  if (!map && listedMeasurements.length === 0) return null;
  const valueBlocks = listedMeasurements.map((measurement) => layOutMeasurementValue(context, measurement));
  const element = (
    <div className="issue-aside">
      {map && <MapFigure map={map} issues={[issue]} measurements={measurements} />}
      {valueBlocks.map((block) => block.element)}
    </div>
  );
  return { element, estimatedHeightPx: (map?.height ?? 0) + sumHeightsPx(valueBlocks) + ASIDE_PADDING_PX, map };
}

function layOutMeasurementValue({ details }: ReportContext, measurement: Measurement): ReportBlock {
  const name = getMeasurementName(measurement);
  const element = (
    <div className="aside-measurement">
      <p className="note">{name}</p>
      <p className="headline">{formatMeasurement(measurement, details.units)}</p>
    </div>
  );
  const nameHeightPx = estimateTextHeightPx(name, TEXT_STYLES.note, MAP_CROP_SIZE_PX);
  return { element, estimatedHeightPx: ASIDE_MEASUREMENT_PADDING_PX + nameHeightPx + TEXT_STYLES.headline.lineHeight };
}
