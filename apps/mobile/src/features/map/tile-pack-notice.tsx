import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Issue } from '@site-inspection/domain/records/issue';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../ui/banner';
import { useProject } from '../projects/project-context';
import { useIsOnline } from '../shell/runtime-context';
import { usePermission } from '../workspaces/workspace-context';
import { MapHint } from './map-top-bar';
import { findCoveringRadiusM } from './tile-radius';
import { useTilePack, useTilePackStore } from './use-tile-pack';

interface TilePackNoticeProps {
  issues: readonly Issue[];
  /** Shown while the pack needs no notice. */
  fallback: ReactNode;
  onPress: () => void;
}

/** Says over the map that imagery is downloading or missing, or offers a Manager a larger pack. */
export function TilePackNotice({ issues, fallback, onPress }: TilePackNoticeProps): ReactNode {
  const { project } = useProject();
  const { status } = useTilePack();
  const fraction = useStore(useTilePackStore().store, (state) => state.progress?.fraction);
  const isOnline = useIsOnline();
  const canManage = usePermission('manage_projects');
  const canExtend = useMemo(
    () => canManage && findCoveringRadiusM(project, issues) !== null,
    [canManage, project, issues],
  );

  if (fraction !== undefined)
    return <MapHint icon={Download} text={`Saving the map for offline use · ${Math.round(fraction * 100)}%`} />;
  if (!isOnline && status === 'partial') return <MapHint icon={CloudOff} text="Some imagery isn’t on this phone yet" />;
  if (!isOnline && status !== 'ready' && status !== 'loading')
    return <MapHint icon={CloudOff} text="No imagery on this phone · pins still work" />;
  if (!canExtend) return fallback;
  return (
    <View style={{ paddingHorizontal: SCREEN_MARGIN }}>
      <Banner
        icon={MapPinOff}
        tone="warning"
        title="The offline map misses some pins"
        actionLabel="Review"
        onPress={onPress}
      />
    </View>
  );
}
