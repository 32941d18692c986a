import type { Role } from '@site-inspection/domain/permissions';
import type { IssueStatus, Risk } from '@site-inspection/domain/records/issue';
import type { MeasurementKind } from '@site-inspection/domain/records/measurement';
import type { Subject } from './demo-images';

/** Metres from the site center. */
export type SiteOffset = [east: number, north: number];

export interface PhotoDefinition {
  subject: Subject;
  caption: string;
  isCloseUp?: boolean;
  hasGps?: boolean;
  /** Defaults to that of the issue. */
  ageDays?: number;
  stage?: 'before' | 'after';
  markup?: { outline: 'ellipse' | 'rectangle'; text: string };
}

export interface MeasurementDefinition {
  label: string;
  kind: MeasurementKind;
  offsets: SiteOffset[];
}

export interface IssueDefinition {
  title: string;
  description: string;
  locationLabel: string;
  offset: SiteOffset;
  risk: Risk;
  status: IssueStatus;
  ageDays: number;
  author: Role;
  assignee?: Role;
  dueInDays?: number;
  photos: PhotoDefinition[];
  comments?: [author: Role, body: string][];
  measurements?: MeasurementDefinition[];
}

export interface PhaseDefinition {
  name: string;
  /** Numbered across the project, oldest first. */
  issues: IssueDefinition[];
  measurements?: MeasurementDefinition[];
  /** The phase gets one of the assets' general images for each entry. */
  generalPhotoAgesDays?: number[];
}

export interface ProjectDefinition {
  name: string;
  description: string;
  address: string;
  clientName: string;
  offset: SiteOffset;
  ageDays: number;
  isArchived?: boolean;
  phases: PhaseDefinition[];
}
