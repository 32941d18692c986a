import type { LinkScope } from '@site-inspection/domain/api/links';
import { selectLinkContent } from '@site-inspection/domain/link-content';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import { type Report, type ReportFilters, reportFiltersSchema } from '@site-inspection/domain/records/report';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { definePreference } from '../../sync/preferences';
import { usePreference } from '../auth/account-context';
import { useToday } from '../issues/use-today';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { buildReportModel, type ReportModel } from './document/report-model';

/** Dates are not stored, and phases are stored by exclusion, so that new work is never left out. */
const storedChoicesSchema = reportFiltersSchema
  .omit({ phase_ids: true, start_date: true, end_date: true, baseline_report_id: true })
  .extend({ excluded_phase_ids: z.array(z.string()).default([]) });

const REPORT_CHOICES_PREFERENCE = definePreference(
  'report-choices',
  storedChoicesSchema,
  storedChoicesSchema.parse({ include_null_phase: true }),
);

export interface ReportDraft {
  model: ReportModel;
  changeFilters: (changes: Partial<ReportFilters>) => void;
  /** Of the photos that match the filters now, keeps only `photoIds`. The others stay as they were. */
  selectPhotos: (photoIds: readonly string[]) => void;
  selectCoverPhoto: (photoId: string | null) => void;
}

/** Holds the builder's choices. With `linkScope`, the report can contain only what that link shows. */
export function useReportDraft(
  content: ProjectContent,
  reports: readonly Report[],
  linkScope: LinkScope | null,
  initialBaselineId?: string,
): ReportDraft {
  const { project } = useProject();
  const { members } = useWorkspace();
  const today = useToday();
  const [choices, storeChoices] = usePreference(REPORT_CHOICES_PREFERENCE, project.id);
  const phaseIds = content.phases.map((phase) => phase.id);
  const [filters, setFilters] = useState(() =>
    reportFiltersSchema.parse(
      linkScope
        ? { ...linkScope, include_measurements: linkScope.show_measurements }
        : {
            ...choices,
            baseline_report_id: initialBaselineId,
            phase_ids: phaseIds.filter((id) => !choices.excluded_phase_ids.includes(id)),
            assignee_ids: choices.assignee_ids.filter((id) => members.some((member) => member.user_id === id)),
          },
    ),
  );
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const [coverPhotoId, selectCoverPhoto] = useState<string | null>(null);

  const model = useMemo(() => {
    const selectedPhotoIds = content.photos.map((photo) => photo.id).filter((id) => !deselectedIds.has(id));
    const visibleContent = linkScope ? selectLinkContent(content, linkScope) : content;
    return buildReportModel({ content, visibleContent, filters, today, reports, selectedPhotoIds, coverPhotoId });
  }, [content, linkScope, filters, today, reports, deselectedIds, coverPhotoId]);

  return {
    model,
    selectCoverPhoto,
    changeFilters(changes) {
      const nextFilters = { ...filters, ...changes };
      setFilters(nextFilters);
      if (!linkScope)
        storeChoices({
          ...nextFilters,
          excluded_phase_ids: phaseIds.filter((id) => !nextFilters.phase_ids.includes(id)),
        });
    },
    selectPhotos(photoIds) {
      const selectedIds = new Set(photoIds);
      const candidateIds = [...deselectedIds, ...model.matchingPhotos.map((photo) => photo.id)];
      setDeselectedIds(new Set(candidateIds.filter((id) => !selectedIds.has(id))));
    },
  };
}
