import { formatCount } from '@site-inspection/domain/format-text';
import { getPackMaxZoom, isPositionInPack } from '@site-inspection/domain/tile-pack';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radius from 'lucide-react-native/icons/radius';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { type Option, OptionSheet } from '../../ui/option-sheet';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useUnits } from '../measurements/use-units';
import { useProject } from '../projects/project-context';
import { usePermission, useRecords, useWorkspace } from '../workspaces/workspace-context';
import { findCoveringRadiusM, formatRadius, listRadiusChoices } from './tile-radius';
import { useTilePackStore } from './use-tile-pack';

/** The radius of the project's tile pack. A Manager can change it, and is offered one that covers every pin. */
export function TileRadiusField(): ReactNode {
  const { client } = useWorkspace();
  const { project } = useProject();
  const canManage = usePermission('manage_projects');
  const issues = useRecords('issues', { project_id: project.id }) ?? [];
  const sourceMaxZoom = useStore(useTilePackStore().store, (state) => state.source?.max_zoom);
  const [units] = useUnits();
  const [isPicking, setIsPicking] = useState(false);
  const update = useAction(
    (radiusM: number) =>
      client.writeChanges([
        { table: 'projects', operation: 'update', id: project.id, fields: { tile_radius_m: radiusM } },
      ]),
    { errorDisplay: 'inline' },
  );
  const outsideCount = issues.filter((issue) => !isPositionInPack(issue, project)).length;
  const coveringRadiusM = findCoveringRadiusM(project, issues);
  const canExtend = canManage && coveringRadiusM !== null;

  function buildOption(radiusM: number): Option<number> {
    const isReduced =
      sourceMaxZoom !== undefined &&
      getPackMaxZoom({ ...project, tile_radius_m: radiusM }, sourceMaxZoom) < sourceMaxZoom;
    return {
      value: radiusM,
      label: formatRadius(radiusM, units.distance),
      description: isReduced ? 'Less sharp when zoomed in' : undefined,
    };
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Radius}
          label="Around the center"
          value={formatRadius(project.tile_radius_m, units.distance)}
          disabled={!canManage}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {outsideCount > 0 && (
        <Banner
          icon={MapPinOff}
          tone="warning"
          title={`${formatCount(outsideCount, 'pin is', 'pins are')} outside this area`}
          detail={canManage ? undefined : 'a Manager can extend it'}
          actionLabel={canExtend ? `Extend to ${formatRadius(coveringRadiusM, units.distance)}` : undefined}
          onPress={canExtend ? () => update.run(coveringRadiusM) : undefined}
        />
      )}
      <ErrorText message={update.errorMessage} />
      {isPicking && (
        <OptionSheet
          title="Around the site center"
          options={listRadiusChoices(project.tile_radius_m).map(buildOption)}
          value={project.tile_radius_m}
          onSelect={update.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
