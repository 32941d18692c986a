import { v5 as createUuidV5 } from 'uuid';
import type { Fields } from './field-merge';
import type { WritableTable } from './tables';

/** Stored ids depend on this value: it must never change. */
const ID_NAMESPACE = '6f1d3c52-8a47-4be0-9d35-2c7e41b9a6f8';

/** Derived from the photo, so that two offline phones create the same markup row. */
export function deriveMarkupId(photoId: string): string {
  return createUuidV5(`markups/${photoId}`, ID_NAMESPACE);
}

/** Derived from both parents, so that two offline phones create the same link row. */
export function deriveIssuePhotoId(issueId: string, photoId: string): string {
  return createUuidV5(`issue_photos/${issueId}/${photoId}`, ID_NAMESPACE);
}

/** Returns the id that a create in `table` must have, or null if the table's ids are random. */
export function deriveRecordId(table: WritableTable, fields: Fields): string | null {
  if (table === 'markups') return deriveMarkupId(String(fields.photo_id));
  if (table === 'issue_photos') return deriveIssuePhotoId(String(fields.issue_id), String(fields.photo_id));
  return null;
}

/**
 * Returns the id that "Try again" gives to mutation `id`, or to a record whose `id` has a tombstone. It is
 * derived, so that a phone restored from an older copy of itself cannot send the same work under two ids.
 */
export function deriveRetryId(id: string): string {
  return createUuidV5(`retries/${id}`, ID_NAMESPACE);
}
