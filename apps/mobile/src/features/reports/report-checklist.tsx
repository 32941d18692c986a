import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { Sheet } from '../../ui/sheet';
import { useCurrentTime } from '../../ui/use-current-time';
import { TilePackSheet } from '../map/tile-pack-sheet';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import type { ReportModel } from './document/report-model';
import { listReportChecks, type ReportCheck } from './report-checks';

/** Photos download in the background while the builder is open. */
const PHOTO_CHECK_INTERVAL_MS = 3000;

const IMAGERY_LINE = { kind: 'imagery', title: 'Map imagery isn’t on this phone' } as const;

interface ReportChecklistProps {
  content: ProjectContent;
  model: ReportModel;
  hasImagery: boolean;
  /** An open sheet stays, because its own search field can be what hides the banner. */
  isBannerHidden: boolean;
}

/** Informs, and never blocks generating. */
export function ReportChecklist({ content, model, hasImagery, isBannerHidden }: ReportChecklistProps): ReactNode {
  const { projectPath } = useProject();
  const { issues, photos } = model.content;
  const absentPhotos = useAbsentPhotos(photos);
  const checks = useMemo(() => listReportChecks(content, issues, absentPhotos), [content, issues, absentPhotos]);
  const [isListOpen, setIsListOpen] = useState(false);
  const [openKind, setOpenKind] = useState<ReportCheck['kind'] | 'imagery' | null>(null);
  const openCheck = checks.find(({ kind }) => kind === openKind);
  const lines = [...checks, ...(model.filters.include_map && !hasImagery ? [IMAGERY_LINE] : [])];

  const [firstLine] = lines;
  const itemSheet = (
    <>
      {openKind === 'imagery' && <TilePackSheet onClose={() => setOpenKind(null)} />}
      {openCheck && (
        <OptionSheet
          title={openCheck.title}
          options={openCheck.items.map(({ path, label }) => ({ value: path, label }))}
          onSelect={(path) => router.push(`${projectPath}/${path}`)}
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  );
  const hasMore = lines.length > 1;
  return (
    <>
      {firstLine && !isBannerHidden && (
        <Banner
          icon={ListChecks}
          tone="warning"
          title={firstLine.title}
          detail={hasMore ? `${lines.length - 1} more` : undefined}
          actionLabel="Review"
          onPress={() => (hasMore ? setIsListOpen(true) : setOpenKind(firstLine.kind))}
        />
      )}
      {isListOpen ? (
        <Sheet
          title="Before you send it"
          message={firstLine ? 'You can generate the PDF without changing any of these.' : 'Nothing is left to review.'}
          onClose={() => setIsListOpen(false)}
        >
          {firstLine && (
            <RowGroup>
              {lines.map(({ kind, title }) => (
                <ListRow key={kind} label={title} onPress={() => setOpenKind(kind)} />
              ))}
            </RowGroup>
          )}
          {itemSheet}
        </Sheet>
      ) : (
        itemSheet
      )}
    </>
  );
}

function useAbsentPhotos(photos: readonly Photo[]): readonly Photo[] {
  const { media, services } = useWorkspace().client;
  const checkTime = useCurrentTime(PHOTO_CHECK_INTERVAL_MS);
  const [absentPhotos, setAbsentPhotos] = useState<readonly Photo[]>([]);
  useEffect(() => {
    let isCurrent = true;
    Promise.all(photos.map((photo) => media.isPhotoOnPhone(photo, 'preview')))
      .then((results) => isCurrent && setAbsentPhotos(photos.filter((_photo, index) => !results[index])))
      .catch(services.monitoring.reportError);
    return () => {
      isCurrent = false;
    };
  }, [media, services, photos, checkTime]);
  return absentPhotos;
}
