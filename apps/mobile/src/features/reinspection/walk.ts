import { geoPointSchema, type GeoPoint } from '@site-inspection/domain/fields';
import { computeDistanceM } from '@site-inspection/domain/geodesy';
import { type Issue, issueStatusSchema } from '@site-inspection/domain/records/issue';
import { z } from 'zod';
import { definePreference } from '../../sync/preferences';

const stepSchema = z.object({
  issueId: z.string(),
  /** The status before this walk, so that a verdict changed after "Back" does not advance the issue twice. */
  initialStatus: issueStatusSchema,
  photoId: z.string().nullable(),
  verdict: z.enum(['fixed', 'not_fixed']).nullable(),
});

const walkSchema = z.object({
  issueIds: z.array(z.string()),
  /** A completed step with no verdict was skipped. */
  completedSteps: z.array(stepSchema),
  /** Steps that have a photo or that "Back" reopened. The first is current. */
  openSteps: z.array(stepSchema),
  /** Where the last step ended. It changes only between steps, so the current issue is stable while walking. */
  origin: geoPointSchema.nullable(),
});

export type WalkStep = z.infer<typeof stepSchema>;
export type Verdict = NonNullable<WalkStep['verdict']>;
export type Walk = z.infer<typeof walkSchema>;

export const WALK_PREFERENCE = definePreference('reinspection', walkSchema.nullable(), null);

export function createWalk(issueIds: readonly string[]): Walk {
  return { issueIds: [...issueIds], completedSteps: [], openSteps: [], origin: null };
}

/** Returns the walk's issues that still exist and have no completed step. */
export function listRemainingIssues(walk: Walk, issues: readonly Issue[]): Issue[] {
  const remainingIds = new Set(walk.issueIds);
  for (const { issueId } of walk.completedSteps) remainingIds.delete(issueId);
  return issues.filter(({ id }) => remainingIds.has(id));
}

/** Returns the open step, else a new one for the nearest issue, or null at the end of the walk. */
export function findCurrentStep(
  walk: Walk,
  issues: readonly Issue[],
  siteCenter: GeoPoint,
): { step: WalkStep; issue: Issue } | null {
  const remainingIssues = listRemainingIssues(walk, issues);
  for (const step of walk.openSteps) {
    const issue = remainingIssues.find(({ id }) => id === step.issueId);
    if (issue) return { step, issue };
  }
  const getDistanceM = ({ lat, lng }: Issue): number => computeDistanceM(walk.origin ?? siteCenter, [lat, lng]);
  const [issue] = remainingIssues.sort((a, b) => getDistanceM(a) - getDistanceM(b) || a.number - b.number);
  return issue
    ? { issue, step: { issueId: issue.id, initialStatus: issue.status, photoId: null, verdict: null } }
    : null;
}

export function setCurrentStep(walk: Walk, step: WalkStep): Walk {
  return { ...walk, openSteps: [step, ...walk.openSteps.filter(({ issueId }) => issueId !== step.issueId)] };
}

export function completeStep(walk: Walk, step: WalkStep, origin: GeoPoint): Walk {
  const openSteps = walk.openSteps.filter(({ issueId }) => issueId !== step.issueId);
  return { ...walk, origin, openSteps, completedSteps: [...walk.completedSteps, step] };
}

export function reopenLastStep(walk: Walk): Walk {
  return {
    ...walk,
    completedSteps: walk.completedSteps.slice(0, -1),
    openSteps: [...walk.completedSteps.slice(-1), ...walk.openSteps],
  };
}
