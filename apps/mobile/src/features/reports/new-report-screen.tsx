import { zodResolver } from '@hookform/resolvers/zod';
import { type LinkScope, linkScopeSchema } from '@site-inspection/domain/api/links';
import { formatDate } from '@site-inspection/domain/dates';
import { formatByteCount, formatCount } from '@site-inspection/domain/format-text';
import { MAX_DESCRIPTION_LENGTH, MAX_REPORT_PHOTO_COUNT, MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import { hasNullPhase, type ProjectContent } from '@site-inspection/domain/project-content';
import { type Report, reportCreateSchema } from '@site-inspection/domain/records/report';
import { router, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { ListSkeleton, ProgressBar } from '../../ui/progress';
import { Screen, ScrollContent } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { ErrorText, FormField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useUnsavedInputGuard } from '../../ui/unsaved-input-guard';
import { useAction } from '../../ui/use-action';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { useTilePack } from '../map/use-tile-pack';
import { PhaseFilterChips } from '../projects/phase-filter-chips';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { PermissionGate } from '../workspaces/permission-gate';
import { ReportChecklist } from './report-checklist';
import { ReportFilterRows } from './report-filter-rows';
import { PhotoSelectionSheet, ReportIncludeRows } from './report-include-rows';
import { ReportPeriodRows } from './report-period-rows';
import { useReportDraft } from './use-report-draft';
import { useReportGeneration } from './use-report-generation';
import { useReports } from './use-reports';

const textSchema = reportCreateSchema.pick({ title: true, summary: true });
const FAILURE_MESSAGES = {
  internal_error: 'The PDF couldn’t be made. Try again, or choose fewer photos.',
  file_too_large: 'The PDF would be too large to send. Make one report for each phase, or leave out the map.',
};

/**
 * With the `linkScope` parameter, it makes a report that matches a new link, and returns to that link's form. With
 * `baseline=latest`, it starts as a comparison with the latest report.
 */
export function NewReportScreen(): ReactNode {
  const { linkScope: scopeJson, baseline } = useLocalSearchParams<{ linkScope?: string; baseline?: 'latest' }>();
  const linkScope = useMemo(() => (scopeJson ? linkScopeSchema.parse(JSON.parse(scopeJson)) : null), [scopeJson]);
  const content = useProjectContent();
  const reports = useReports();
  return (
    <PermissionGate permission="manage_projects">
      <Screen>
        <Header title="New report" subtitle={linkScope ? 'Only what the link shows' : undefined} navigation="close" />
        {content && reports ? (
          <ReportForm
            content={content}
            reports={reports}
            linkScope={linkScope}
            baselineId={baseline && reports[0]?.id}
          />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    </PermissionGate>
  );
}

function ReportForm({
  content,
  reports,
  linkScope,
  baselineId,
}: {
  content: ProjectContent;
  reports: readonly Report[];
  linkScope: LinkScope | null;
  baselineId?: string;
}): ReactNode {
  const { projectPath } = useProject();
  const hasImagery = useTilePack().status === 'ready';
  const draft = useReportDraft(content, reports, linkScope, baselineId);
  const { model } = draft;
  const { percent, generateReport, cancelGeneration } = useReportGeneration();
  const [isChoosingPhotos, setIsChoosingPhotos] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(textSchema),
    defaultValues: { title: `Site visit, ${formatDate(model.today, 'dayMonth')}`, summary: '' },
  });
  const { discardSheet, allowLeaving } = useUnsavedInputGuard(formState.isDirty || model.deselectedPhotoCount > 0);

  const submitReport = handleSubmit(async (text) => {
    Keyboard.dismiss();
    const { reportId, missingPhotoCount } = await generateReport(model, text);
    allowLeaving();
    if (linkScope) router.dismissTo(`${projectPath}/new-link?reportId=${reportId}`);
    else router.replace(`${projectPath}/report/${reportId}`);
    if (missingPhotoCount > 0)
      showToast(`${formatCount(missingPhotoCount, 'photo')} couldn’t be loaded. The PDF marks each one.`);
  });
  const submission = useAction(() => submitReport(), { errorDisplay: 'inline', messages: FAILURE_MESSAGES });

  // Banners in the footer would leave no room for the form: above the keyboard, on a small phone or with large text.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrow = useIsNarrow();
  const checklist = (
    <ReportChecklist
      content={content}
      model={model}
      hasImagery={hasImagery}
      isBannerHidden={isKeyboardVisible && !isNarrow}
    />
  );
  const footer = (
    <>
      {!isKeyboardVisible && model.overLimitPhotoCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={`${formatCount(model.overLimitPhotoCount, 'photo')} over the limit of ${MAX_REPORT_PHOTO_COUNT}`}
          detail={isNarrow ? undefined : 'photos of issues come first'}
          actionLabel="Choose"
          onPress={() => setIsChoosingPhotos(true)}
        />
      )}
      {!isNarrow && checklist}
      <ErrorText message={submission.errorMessage} />
      <Text variant="caption" color="textSecondary" align="center" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatCount(model.content.issues.length, 'issue')} · {formatCount(model.content.photos.length, 'photo')} ·
        about {formatByteCount(model.estimatedByteCount)}
      </Text>
      <Button label="Generate PDF" onPress={submission.run} />
    </>
  );
  const phases = content.phases.filter(({ id }) => linkScope?.phase_ids.includes(id) ?? true);
  return (
    <ScrollContent footer={footer}>
      {isNarrow && checklist}
      <FormField control={control} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
      <PhaseFilterChips
        phases={phases}
        hasNullPhase={hasNullPhase(content) && (linkScope?.include_null_phase ?? true)}
        filter={model.filters}
        onChange={draft.changeFilters}
      />
      <ReportFilterRows draft={draft} />
      <ReportIncludeRows draft={draft} hasImagery={hasImagery} onChoosePhotos={() => setIsChoosingPhotos(true)} />
      <ReportPeriodRows draft={draft} reports={reports} />
      <FormField
        control={control}
        name="summary"
        label="Summary"
        placeholder="Optional. Printed after the cover."
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      {isChoosingPhotos && <PhotoSelectionSheet draft={draft} onClose={() => setIsChoosingPhotos(false)} />}
      {percent !== null && (
        <Sheet
          title="Generating the PDF"
          message={`Keep the app open · ${percent}%`}
          ignoresOutsideTap
          onClose={cancelGeneration}
          footer={<Button label="Cancel" variant="secondary" onPress={cancelGeneration} />}
        >
          <ProgressBar label="Generating the PDF" fraction={percent / 100} />
        </Sheet>
      )}
      {discardSheet}
    </ScrollContent>
  );
}
