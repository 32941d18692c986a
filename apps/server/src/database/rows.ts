import type { FieldClocks } from '@site-inspection/domain/field-merge';
import type { IssueComment } from '@site-inspection/domain/records/comment';
import type { Issue, IssueEvent } from '@site-inspection/domain/records/issue';
import type { IssuePhoto } from '@site-inspection/domain/records/issue-photo';
import type { Markup } from '@site-inspection/domain/records/markup';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Phase, Project } from '@site-inspection/domain/records/project';
import type { Rejection } from '@site-inspection/domain/records/rejection';
import type { Report } from '@site-inspection/domain/records/report';
import type { Membership, Workspace } from '@site-inspection/domain/records/workspace';

type WritableColumns = { workspace_id: string; field_clocks: FieldClocks };

/** The row of each synced table below a workspace: the synced record and the columns that stay on the server. */
export interface Rows {
  memberships: Membership & { invited_email: string | null };
  projects: Project & WritableColumns;
  phases: Phase & WritableColumns;
  photos: Photo & WritableColumns;
  markups: Markup & WritableColumns;
  issues: Issue & WritableColumns;
  issue_photos: IssuePhoto & WritableColumns;
  comments: IssueComment & WritableColumns;
  measurements: Measurement & WritableColumns;
  reports: Report & WritableColumns;
  issue_events: IssueEvent & { workspace_id: string };
  rejections: Rejection & { workspace_id: string; client_id: string };
}

export type RowTable = keyof Rows;

export type WorkspaceRow = Workspace & {
  last_sync_version: number;
  sync_epoch: string;
  restored_version: number | null;
};

export interface TombstoneRow {
  workspace_id: string;
  table_name: RowTable;
  record_id: string;
  sync_version: number;
}
