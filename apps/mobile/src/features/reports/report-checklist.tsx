import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { OptionSheet } from '../../ui/option-sheet';
import { useCurrentTime } from '../../ui/use-current-time';
import { TilePackSheet } from '../map/tile-pack-sheet';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import type { ReportModel } from './document/report-model';
import { listReportChecks, type ReportCheck } from './report-checks';

/** Photos download in the background while the builder is open. */
const PHOTO_CHECK_INTERVAL_MS = 3000;

interface ReportChecklistProps {
  content: ProjectContent;
  model: ReportModel;
  hasImagery: boolean;
}

/** Informs, and never blocks generating. */
export function ReportChecklist({ content, model, hasImagery }: ReportChecklistProps): ReactNode {
  const { projectPath } = useProject();
  const { issues, photos } = model.content;
  const absentPhotos = useAbsentPhotos(photos);
  const checks = useMemo(() => listReportChecks(content, issues, absentPhotos), [content, issues, absentPhotos]);
  const [openKind, setOpenKind] = useState<ReportCheck['kind'] | 'imagery' | null>(null);
  const openCheck = checks.find(({ kind }) => kind === openKind);
  const isImageryMissing = model.filters.include_map && !hasImagery;

  return (
    <>
      {(checks.length > 0 || isImageryMissing) && (
        <Section title="Before you send it">
          {checks.map(({ kind, title }) => (
            <Banner
              key={kind}
              icon={ListChecks}
              tone="warning"
              title={title}
              actionLabel="Review"
              onPress={() => setOpenKind(kind)}
            />
          ))}
          {isImageryMissing && (
            <Banner
              icon={MapIcon}
              tone="warning"
              title="Map imagery isn’t on this phone"
              actionLabel="Review"
              onPress={() => setOpenKind('imagery')}
            />
          )}
        </Section>
      )}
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
