import { DAY_MS, HOUR_MS } from '@site-inspection/domain/clock';
import { getLocalDate } from '@site-inspection/domain/dates';
import { deriveIssuePhotoId, deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { GeoPoint } from '@site-inspection/domain/fields';
import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import { cropToSubject } from './demo-images';
import type { Edit } from './demo-writer';
import { convertOffset, getVisitTime, type PhaseScope } from './phase-scope';
import type { IssueDefinition, MeasurementDefinition, SiteOffset } from './project-definition';
import { buildMarkupShapes, writePhoto } from './write-photo';

const MINUTES_PER_ISSUE = 6;

export async function writeIssue(scope: PhaseScope, issue: IssueDefinition, number: number): Promise<void> {
  const edit = { role: issue.author, time: getVisitTime(scope, issue.ageDays, number * MINUTES_PER_ISSUE) };
  const issueId = await scope.writer.createRecord(edit, 'issues', {
    ...scope.parentIds,
    ...convertOffset(scope, issue.offset),
    number,
    title: issue.title,
    description: issue.description,
    location_label: issue.locationLabel,
    risk: issue.risk,
    assignee_id: issue.assignee ? scope.writer.members[issue.assignee].userId : null,
    due_date: issue.dueInDays === undefined ? null : getLocalDate(scope.now + issue.dueInDays * DAY_MS),
  });
  await writeIssuePhotos(scope, issue, issueId, number);
  await writeHistory(scope, issue, issueId, edit.time);
  for (const measurement of issue.measurements ?? []) await writeMeasurement(scope, edit, measurement, issueId);
}

export async function writeMeasurement(
  scope: PhaseScope,
  edit: Edit,
  { label, kind, offsets }: MeasurementDefinition,
  issueId: string | null,
): Promise<void> {
  const points = offsets.map((offset) => convertOffset(scope, offset)).map(({ lat, lng }): GeoPoint => [lat, lng]);
  await scope.writer.createRecord(edit, 'measurements', { ...scope.parentIds, issue_id: issueId, label, kind, points });
}

async function writeIssuePhotos(
  scope: PhaseScope,
  issue: IssueDefinition,
  issueId: string,
  number: number,
): Promise<void> {
  for (const [index, photo] of issue.photos.entries()) {
    const time = getVisitTime(scope, photo.ageDays ?? issue.ageDays, number * MINUTES_PER_ISSUE + index);
    const edit = { role: issue.author, time };
    const image = {
      ...scope.assets.images[photo.subject],
      caption: photo.caption,
      locationLabel: issue.locationLabel,
    };
    const offset: SiteOffset = [issue.offset[0] + 4 + index, issue.offset[1] - 3];
    const photoId = await writePhoto(
      scope,
      edit,
      photo.isCloseUp ? cropToSubject(image) : image,
      photo.hasGps === false ? null : offset,
    );
    const link = { issue_id: issueId, photo_id: photoId, comparison_stage: photo.stage };
    await scope.writer.createRecord(edit, 'issue_photos', link, deriveIssuePhotoId(issueId, photoId));
    if (photo.markup) {
      const shapes = buildMarkupShapes(photo.markup, image.subjectRegion);
      await scope.writer.createRecord(edit, 'markups', { photo_id: photoId, shapes }, deriveMarkupId(photoId));
    }
  }
}

/** Makes one status transition a day, up to the issue's status, and adds its comments. */
async function writeHistory(
  { writer }: PhaseScope,
  issue: IssueDefinition,
  issueId: string,
  createdAt: number,
): Promise<void> {
  for (let index = 1; index <= ISSUE_STATUSES.indexOf(issue.status); index += 1) {
    await writer.pushChange(
      { role: issue.assignee ?? issue.author, time: createdAt + index * DAY_MS },
      {
        table: 'issues',
        operation: 'update',
        record_id: issueId,
        fields: { status: ISSUE_STATUSES[index] },
        from_status: ISSUE_STATUSES[index - 1],
      },
    );
  }
  for (const [index, [role, body]] of (issue.comments ?? []).entries()) {
    await writer.createRecord({ role, time: createdAt + (index + 1) * 20 * HOUR_MS }, 'comments', {
      issue_id: issueId,
      body,
    });
  }
}
