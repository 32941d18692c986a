/** @jsxImportSource preact */
import type { LucideIconData } from '@lucide/icons';
import chevronLeft from '@lucide/icons/icons/chevron-left';
import locateFixed from '@lucide/icons/icons/locate-fixed';
import layers from '@lucide/icons/icons/layers';
import mapPin from '@lucide/icons/icons/map-pin';
import { Icon } from '@site-inspection/design/html/icon';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ComponentChildren, JSX } from 'preact';
import { useVisit } from '../visit';

export function BackLink({ href }: { href: string }): JSX.Element {
  return (
    <a class="text-link back-link" href={href}>
      <Icon icon={chevronLeft} />
      <bdi>{useVisit().snapshot.project.name}</bdi>
    </a>
  );
}

export function PhaseName({ phaseId }: { phaseId: string | null }): JSX.Element {
  const { phasesById } = useVisit().snapshot;
  return <bdi>{phaseId === null ? NO_PHASE_LABEL : phasesById.get(phaseId)?.name}</bdi>;
}

interface DetailRowProps {
  icon: LucideIconData;
  label: string;
  children: ComponentChildren;
}

/** One entry of a `dl`. */
export function DetailRow({ icon, label, children }: DetailRowProps): JSX.Element {
  return (
    <div class="row">
      <dt class="secondary">
        <Icon icon={icon} />
        {label}
      </dt>
      <dd>{children}</dd>
    </div>
  );
}

/** The phase and the position of an issue or a photo. */
export function LocationRows({
  record,
}: {
  record: Pick<Photo, 'phase_id' | 'location_label' | 'lat' | 'lng'>;
}): JSX.Element {
  const { lat, lng } = record;
  return (
    <>
      <DetailRow icon={layers} label="Phase">
        <PhaseName phaseId={record.phase_id} />
      </DetailRow>
      {record.location_label && (
        <DetailRow icon={mapPin} label="Location">
          <bdi>{record.location_label}</bdi>
        </DetailRow>
      )}
      <DetailRow icon={locateFixed} label="Coordinates">
        {lat === null || lng === null ? 'No GPS' : formatCoordinates({ lat, lng })}
      </DetailRow>
    </>
  );
}
