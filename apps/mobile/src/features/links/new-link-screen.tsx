import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CreateLinkRequest,
  DEFAULT_LINK_LIFETIME_DAYS,
  type LinkScope,
  shareLinkSchema,
} from '@site-inspection/domain/api/links';
import { addCalendarDays } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import { MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import { findReportConflicts, selectLinkContent } from '@site-inspection/domain/link-content';
import { hasNullPhase, type ProjectContent } from '@site-inspection/domain/project-content';
import type { Report } from '@site-inspection/domain/records/report';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DeletedScreen } from '../../ui/error-state';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { ListSkeleton } from '../../ui/progress';
import { Screen, ScrollContent } from '../../ui/screen';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { ErrorText, FormField } from '../../ui/text-field';
import { useUnsavedInputGuard } from '../../ui/unsaved-input-guard';
import { useAction } from '../../ui/use-action';
import { useServerCommand } from '../auth/server-cache';
import { useToday } from '../issues/use-today';
import { runWithinPlan } from '../plan/open-plan';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { listReportOptions } from '../reports/report-options';
import { ReportUploadBanner } from '../reports/report-upload-banner';
import { useReports } from '../reports/use-reports';
import { useIsOnline } from '../shell/runtime-context';
import { PermissionGate } from '../workspaces/permission-gate';
import { useWorkspace } from '../workspaces/workspace-context';
import { createLinkFormSchema, LinkAccessFields, type LinkFormValues } from './link-access-fields';
import { LinkContentRows } from './link-content-rows';
import { describeConflicts } from './link-text';

/** With `kind=report`, it creates a link to the PDF of `reportId` alone. */
export function NewLinkScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; reportId?: string }>();
  const kind = params.kind === 'report' ? 'report' : 'project';
  const content = useProjectContent();
  const reports = useReports();
  const report = reports?.find(({ id }) => id === params.reportId) ?? null;
  if (kind === 'report' && reports && !report) return <DeletedScreen noun="report" />;
  return (
    <PermissionGate permission="manage_projects">
      <Screen>
        <Header title={kind === 'report' ? 'Secure link' : 'New link'} navigation="close" />
        {content && reports ? (
          <LinkForm kind={kind} content={content} reports={reports} report={report} />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    </PermissionGate>
  );
}

interface LinkFormProps {
  kind: LinkScope['kind'];
  content: ProjectContent;
  reports: readonly Report[];
  report: Report | null;
}

function LinkForm({ kind, content, reports, report }: LinkFormProps): ReactNode {
  const { client } = useWorkspace();
  const { project, projectPath } = useProject();
  const sendCommand = useServerCommand();
  const today = useToday();
  const isOnline = useIsOnline();
  const [editedScope, setScope] = useState<LinkScope | null>(null);
  const scope = editedScope ?? {
    kind,
    phase_ids: content.phases.map(({ id }) => id),
    // In a project without phases, all future content has no phase.
    include_null_phase: hasNullPhase(content) || content.phases.length === 0,
    issue_ids: null,
    show_measurements: true,
  };
  const [isChoosingReport, setIsChoosingReport] = useState(false);
  const { control, handleSubmit, formState } = useForm<LinkFormValues>({
    resolver: zodResolver(createLinkFormSchema(today)),
    defaultValues: {
      name: report?.title ?? (project.client_name || 'Client review'),
      password: null,
      expiryDate: addCalendarDays(today, DEFAULT_LINK_LIFETIME_DAYS),
    },
  });
  const { discardSheet, allowLeaving } = useUnsavedInputGuard(formState.isDirty || editedScope !== null);
  const visibleContent = selectLinkContent(content, scope);
  const conflicts = report ? findReportConflicts(content, scope, report.manifest) : [];

  const createLink = handleSubmit(async ({ expiryDate, ...fields }) => {
    const body: CreateLinkRequest = {
      ...scope,
      ...fields,
      phase_ids: visibleContent.phases.map(({ id }) => id),
      issue_ids: scope.issue_ids && visibleContent.issues.map(({ id }) => id),
      report_id: report?.id ?? null,
      expires_at: expiryDate === null ? null : endOfDay(parseISO(expiryDate)).getTime(),
    };
    // The server must know every phase and issue that the link names.
    await client.syncNow();
    const link = await runWithinPlan(() =>
      sendCommand({ method: 'post', path: `/projects/${project.id}/links`, body, responseSchema: shareLinkSchema }),
    );
    allowLeaving();
    router.replace(`${projectPath}/link/${link.id}`);
  });
  const submission = useAction(() => createLink(), { errorDisplay: 'inline' });

  const conflictFooter = (
    <>
      <ErrorText message={describeConflicts(conflicts, content.phases)} />
      <Button
        label="Generate a matching report"
        onPress={() =>
          router.push({ pathname: `${projectPath}/new-report`, params: { linkScope: JSON.stringify(scope) } })
        }
      />
    </>
  );
  const counts = `${formatCount(visibleContent.issues.length, 'issue')} and ${formatCount(visibleContent.photos.length, 'photo')}`;
  const submitFooter = (
    <>
      {!isOnline && !submission.errorMessage && (
        <Banner icon={CloudOff} tone="neutral" title="Offline" detail="a new link needs signal" />
      )}
      {isOnline && report && <ReportUploadBanner report={report} />}
      <ErrorText message={submission.errorMessage} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        Visitors see {kind === 'report' ? `only the PDF “${report?.title}”` : counts}
      </Text>
      <Button
        label="Create link"
        isDisabled={report?.file_url === null}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
  return (
    <ScrollContent footer={conflicts.length > 0 ? conflictFooter : submitFooter}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Only your team sees it."
        selectTextOnFocus
        maxLength={MAX_TITLE_LENGTH}
      />
      {kind === 'project' && (
        <LinkContentRows content={content} scope={scope} onChange={setScope}>
          {reports.length > 0 && (
            <ListRow
              icon={FileText}
              label="Report"
              value={report?.title ?? 'None'}
              onPress={() => setIsChoosingReport(true)}
            />
          )}
        </LinkContentRows>
      )}
      <LinkAccessFields control={control} today={today} />
      {isChoosingReport && (
        <OptionSheet
          title="Report to download"
          options={listReportOptions(reports)}
          value={report?.id ?? null}
          onSelect={(id) => router.setParams({ reportId: id ?? '' })}
          onClose={() => setIsChoosingReport(false)}
        />
      )}
      {discardSheet}
    </ScrollContent>
  );
}
