import { groupByKey, indexById } from './collections';
import type { Issue } from './records/issue';
import type { IssuePhoto } from './records/issue-photo';
import type { Markup } from './records/markup';
import type { Measurement } from './records/measurement';
import type { Photo } from './records/photo';
import type { Phase } from './records/project';

/** The records of one project that screens, reports and links show. */
export interface ProjectContent {
  phases: readonly Phase[];
  photos: readonly Photo[];
  markups: readonly Markup[];
  issues: readonly Issue[];
  issuePhotos: readonly IssuePhoto[];
  measurements: readonly Measurement[];
}

export interface LinkedPhoto {
  link: IssuePhoto;
  issue: Issue;
  photo: Photo;
}

type LinkContent = Pick<ProjectContent, 'issues' | 'photos' | 'issuePhotos'>;

/** Joins each link with its issue and photo, oldest photo first. Skips a link whose issue or photo is absent. */
function groupLinks(content: LinkContent, column: 'issue_id' | 'photo_id'): Map<string, LinkedPhoto[]> {
  const issuesById = indexById(content.issues);
  const photosById = indexById(content.photos);
  const linkedPhotos: LinkedPhoto[] = [];
  for (const link of content.issuePhotos) {
    const issue = issuesById.get(link.issue_id);
    const photo = photosById.get(link.photo_id);
    if (issue && photo) linkedPhotos.push({ link, issue, photo });
  }
  const groups = groupByKey(linkedPhotos, ({ link }) => link[column]);
  for (const group of groups.values()) group.sort(compareLinkedPhotos);
  return groups;
}

function compareLinkedPhotos(a: LinkedPhoto, b: LinkedPhoto): number {
  return a.photo.taken_at - b.photo.taken_at || a.issue.number - b.issue.number;
}

export function groupLinksByIssue(content: LinkContent): Map<string, LinkedPhoto[]> {
  return groupLinks(content, 'issue_id');
}

export function groupLinksByPhoto(content: LinkContent): Map<string, LinkedPhoto[]> {
  return groupLinks(content, 'photo_id');
}

export function sortPhases(phases: readonly Phase[]): Phase[] {
  return [...phases].sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
}

export interface ComparisonPair {
  before: Photo;
  after: Photo;
}

/** Pairs an issue's "after" photos with its "before" photos in order. Surplus "after" photos share the last one. */
export function pairComparisonPhotos(linkedPhotos: readonly LinkedPhoto[]): {
  pairs: ComparisonPair[];
  unpairedPhotos: Photo[];
} {
  const beforeLinks = linkedPhotos.filter(({ link }) => link.comparison_stage === 'before');
  const afterLinks = linkedPhotos.filter(({ link }) => link.comparison_stage === 'after');
  const pairs = afterLinks.flatMap(({ photo: after }, index) => {
    const before = beforeLinks[Math.min(index, beforeLinks.length - 1)]?.photo;
    return before ? [{ before, after }] : [];
  });
  const pairedPhotos = new Set(pairs.flatMap(({ before, after }) => [before, after]));
  return { pairs, unpairedPhotos: linkedPhotos.map(({ photo }) => photo).filter((photo) => !pairedPhotos.has(photo)) };
}

/** Whether a phase filter needs the choice "No phase". */
export function hasNullPhase({ issues, photos, measurements }: ProjectContent): boolean {
  const unattachedMeasurements = measurements.filter((measurement) => measurement.issue_id === null);
  return [...issues, ...photos, ...unattachedMeasurements].some((record) => record.phase_id === null);
}
