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
function listLinkedPhotos(content: LinkContent): LinkedPhoto[] {
  const issuesById = indexById(content.issues);
  const photosById = indexById(content.photos);
  return content.issuePhotos
    .flatMap((link) => {
      const issue = issuesById.get(link.issue_id);
      const photo = photosById.get(link.photo_id);
      return issue && photo ? [{ link, issue, photo }] : [];
    })
    .sort((a, b) => a.photo.taken_at - b.photo.taken_at || a.issue.number - b.issue.number);
}

export function groupLinksByIssue(content: LinkContent): Map<string, LinkedPhoto[]> {
  return groupByKey(listLinkedPhotos(content), ({ issue }) => issue.id);
}

export function groupLinksByPhoto(content: LinkContent): Map<string, LinkedPhoto[]> {
  return groupByKey(listLinkedPhotos(content), ({ photo }) => photo.id);
}

export function sortPhases(phases: readonly Phase[]): Phase[] {
  return [...phases].sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
}
