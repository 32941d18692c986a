import { geoPointSchema, type GeoPoint } from '@site-inspection/domain/fields';
import { computeDistanceM } from '@site-inspection/domain/geodesy';
import { type Issue, issueStatusSchema } from '@site-inspection/domain/records/issue';
import { z } from 'zod';
import { definePreference } from '../../sync/preferences';

const stepSchema = z.object({
  issueId: z.string(),
  /** The status before this re-inspection, so that a verdict changed after "Back" does not advance the issue twice. */
  initialStatus: issueStatusSchema,
  photoId: z.string().nullable(),
  verdict: z.enum(['fixed', 'not_fixed']).nullable(),
});

const reinspectionSchema = z.object({
  issueIds: z.array(z.string()),
  /** A completed step with no verdict was skipped. */
  completedSteps: z.array(stepSchema),
  /** Steps that have a photo or that "Back" reopened. The first is current. */
  openSteps: z.array(stepSchema),
  /** Where the last step ended. It changes only between steps, so the current issue is stable while walking. */
  origin: geoPointSchema.nullable(),
});

export type Step = z.infer<typeof stepSchema>;
export type Verdict = NonNullable<Step['verdict']>;
export type Reinspection = z.infer<typeof reinspectionSchema>;

export const REINSPECTION_PREFERENCE = definePreference('reinspection', reinspectionSchema.nullable(), null);

export function createReinspection(issueIds: readonly string[]): Reinspection {
  return { issueIds: [...issueIds], completedSteps: [], openSteps: [], origin: null };
}

/** Returns the re-inspection's issues that still exist and have no completed step. */
export function listRemainingIssues(reinspection: Reinspection, issues: readonly Issue[]): Issue[] {
  const remainingIds = new Set(reinspection.issueIds);
  for (const { issueId } of reinspection.completedSteps) remainingIds.delete(issueId);
  return issues.filter(({ id }) => remainingIds.has(id));
}

/** Returns the open step, else a new one for the nearest issue, or null at the end of the re-inspection. */
export function findCurrentStep(
  reinspection: Reinspection,
  issues: readonly Issue[],
  siteCenter: GeoPoint,
): { step: Step; issue: Issue } | null {
  const remainingIssues = listRemainingIssues(reinspection, issues);
  for (const step of reinspection.openSteps) {
    const issue = remainingIssues.find(({ id }) => id === step.issueId);
    if (issue) return { step, issue };
  }
  const getDistanceM = ({ lat, lng }: Issue): number => computeDistanceM(reinspection.origin ?? siteCenter, [lat, lng]);
  const [issue] = remainingIssues.sort((a, b) => getDistanceM(a) - getDistanceM(b) || a.number - b.number);
  return issue ? { issue, step: createStep(issue) } : null;
}

function createStep(issue: Issue): Step {
  return { issueId: issue.id, initialStatus: issue.status, photoId: null, verdict: null };
}

export function setCurrentStep(reinspection: Reinspection, step: Step): Reinspection {
  return {
    ...reinspection,
    openSteps: [step, ...reinspection.openSteps.filter(({ issueId }) => issueId !== step.issueId)],
  };
}

export function completeStep(reinspection: Reinspection, step: Step, origin: GeoPoint): Reinspection {
  const openSteps = reinspection.openSteps.filter(({ issueId }) => issueId !== step.issueId);
  return { ...reinspection, origin, openSteps, completedSteps: [...reinspection.completedSteps, step] };
}

/** A step that "Back" reopened keeps its verdict. */
export function skipRemainingSteps(reinspection: Reinspection, issues: readonly Issue[]): Reinspection {
  const { completedSteps, openSteps } = reinspection;
  const remainingSteps = listRemainingIssues(reinspection, issues).map(
    (issue) => openSteps.find(({ issueId }) => issueId === issue.id) ?? createStep(issue),
  );
  return { ...reinspection, completedSteps: [...completedSteps, ...remainingSteps], openSteps: [] };
}

export function reopenLastStep(reinspection: Reinspection): Reinspection {
  return {
    ...reinspection,
    completedSteps: reinspection.completedSteps.slice(0, -1),
    openSteps: [...reinspection.completedSteps.slice(-1), ...reinspection.openSteps],
  };
}
