import { indexById } from '@site-inspection/domain/collections';
import { formatCsv, formatIsoInstant } from '@site-inspection/domain/csv';
import { groupLinksByPhoto, type LinkedPhoto } from '@site-inspection/domain/project-content';
import type { IssueEvent } from '@site-inspection/domain/records/issue';
import { METRIC_UNITS } from '@site-inspection/domain/units';
import type { ExportContent } from './export-content';
import type { FilePaths } from './file-paths';

export function formatProjectCsv({ project }: ExportContent): string {
  return formatCsv(
    {
      Name: ({ name }) => name,
      Description: ({ description }) => description,
      Address: ({ address }) => address,
      Client: ({ client_name }) => client_name,
      Latitude: ({ center_lat }) => center_lat,
      Longitude: ({ center_lng }) => center_lng,
      'Project ID': ({ id }) => id,
    },
    [project],
  );
}

/** A photo that its author has not uploaded has no File, Received or SHA-256. */
export function formatPhotoCsv(content: ExportContent, paths: FilePaths): string {
  const linksByPhotoId = groupLinksByPhoto(content);
  return formatCsv(
    {
      File: (photo) => paths.get(photo.id),
      Caption: (photo) => photo.caption,
      Phase: (photo) => content.findName(photo.phase_id),
      Location: (photo) => photo.location_label,
      Issues: (photo) => linksByPhotoId.get(photo.id)?.map(formatLink).join(', '),
      Author: (photo) => content.findName(photo.author_id),
      Source: (photo) => (photo.imported ? 'Imported' : 'Camera'),
      Captured: (photo) => formatIsoInstant(photo.taken_at),
      'UTC offset (minutes)': (photo) => photo.utc_offset_minutes,
      Received: (photo) => formatIsoInstant(photo.received_at),
      Latitude: (photo) => photo.lat,
      Longitude: (photo) => photo.lng,
      'Accuracy (m)': (photo) => photo.accuracy_m,
      Heading: (photo) => photo.heading,
      'SHA-256': (photo) => photo.sha256,
      'Photo ID': (photo) => photo.id,
    },
    content.photos,
  );
}

/** Field changes, comments and re-inspection verdicts, oldest first. */
export function formatHistoryCsv({ issues, issueEvents, comments, findName }: ExportContent): string {
  const issuesById = indexById(issues);
  const commentEvents = comments.map((comment): IssueEvent => ({
    ...comment,
    at: comment.created_at,
    user_id: comment.author_id,
    field: comment.verdict ?? 'comment',
    old_value: null,
    new_value: comment.body,
    superseded: false,
  }));
  return formatCsv(
    {
      Issue: (event) => issuesById.get(event.issue_id)?.number,
      Time: (event) => formatIsoInstant(event.at),
      Person: (event) => findName(event.user_id),
      Change: (event) => event.field.replace(/_id$/, ''),
      From: (event) => findName(event.old_value) ?? event.old_value,
      To: (event) => findName(event.new_value) ?? event.new_value,
      Applied: (event) => !event.superseded,
    },
    [...issueEvents, ...commentEvents].sort((a, b) => a.at - b.at || a.sync_version - b.sync_version),
  );
}

export function formatMeasurementCsv({ issues, measurements, findName }: ExportContent): string {
  const issuesById = indexById(issues);
  return formatCsv(
    {
      Label: (measurement) => measurement.label,
      Kind: (measurement) => measurement.kind,
      Value: (measurement) => measurement.value_m,
      Unit: (measurement) => METRIC_UNITS[measurement.kind],
      Issue: (measurement) => measurement.issue?.number,
      Phase: (measurement) => findName((measurement.issue ?? measurement).phase_id),
      'Created by': (measurement) => findName(measurement.created_by),
      Created: (measurement) => formatIsoInstant(measurement.created_at),
      'Measurement ID': (measurement) => measurement.id,
    },
    measurements.map((measurement) => ({ ...measurement, issue: issuesById.get(measurement.issue_id ?? '') })),
  );
}

function formatLink({ issue, link }: LinkedPhoto): string {
  return link.comparison_stage ? `#${issue.number} (${link.comparison_stage})` : `#${issue.number}`;
}
