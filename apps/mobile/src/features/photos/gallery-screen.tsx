import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Import from 'lucide-react-native/icons/import';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FloatingButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { SelectionHeader } from '../../ui/selection-header';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { useProject } from '../projects/project-context';
import { ProjectHeader } from '../projects/project-header';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { GalleryChips } from './gallery-chips';
import { GalleryEmptyState } from './gallery-empty-state';
import { filterPhotos, type GalleryFilter, NO_PHASE_ID } from './gallery-filter';
import { PhotoGrid, PhotoGridSkeleton } from './photo-grid';
import { areAllSelected, toggleSelection } from './photo-selection';
import { SelectionActions } from './selection-actions';
import { usePhotoImport } from './use-photo-import';
import { usePhotoIndex } from './use-photo-index';

export function GalleryScreen(): ReactNode {
  const { playHaptic } = useServices();
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const refreshControl = useRefreshControl(useWorkspace().client.syncNow);
  const [defaults] = useFieldDefaults();
  const photoIndex = usePhotoIndex();
  const allPhotos = photoIndex?.photos;
  const hasPhotos = allPhotos !== undefined && allPhotos.length > 0;
  const [filter, setFilter] = useState<GalleryFilter>({});
  const appliedFilter = useDeferredValue(filter);
  const photos = useMemo(() => filterPhotos(allPhotos ?? [], appliedFilter), [allPhotos, appliedFilter]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedPhotos = selectedIds ? photos.filter(({ id }) => selectedIds.has(id)) : [];
  const { startImport, progressCard } = usePhotoImport(filter);

  /** Clears each filter that could hide the new photos. */
  function openCamera(): void {
    setFilter(filter.phaseId === (defaults.phase_id ?? NO_PHASE_ID) ? { phaseId: filter.phaseId } : {});
    router.navigate(`${projectPath}/camera`);
  }

  const endSelection = useCallback(() => setSelectedIds(null), []);
  const openPhoto = useCallback(
    (photo: Photo) => {
      Keyboard.dismiss();
      router.navigate({ pathname: `${projectPath}/photo/${photo.id}`, params: appliedFilter });
    },
    [projectPath, appliedFilter],
  );
  const togglePhotos = useCallback(
    (toggledPhotos: readonly Photo[]) => {
      playHaptic('selection');
      setSelectedIds((ids) => toggleSelection(ids ?? new Set(), toggledPhotos));
    },
    [playHaptic],
  );

  function renderHeader(): ReactNode {
    if (selectedIds) {
      return (
        <SelectionHeader
          emptyTitle="Select photos"
          selectedCount={selectedPhotos.length}
          isEverythingSelected={areAllSelected(selectedIds, photos)}
          onToggleAll={() => togglePhotos(photos)}
          onClose={endSelection}
        />
      );
    }
    const setQuery = (query?: string): void => setFilter({ ...filter, query });
    if (filter.query !== undefined) {
      return (
        <SearchBar
          placeholder="Caption or location"
          value={filter.query}
          onChangeText={setQuery}
          onCancel={() => setQuery()}
        />
      );
    }
    return (
      <ProjectHeader
        onSearch={hasPhotos ? () => setQuery('') : undefined}
        actions={[
          hasPhotos && { label: 'Select photos', icon: CircleCheck, onPress: () => setSelectedIds(new Set()) },
          canEdit && { label: 'Import from library', icon: Import, onPress: startImport },
        ]}
      />
    );
  }

  function renderContent(): ReactNode {
    if (!photoIndex) return <PhotoGridSkeleton />;
    if (!hasPhotos) return <GalleryEmptyState onOpenCamera={openCamera} onImport={startImport} />;
    if (photos.length === 0) {
      return (
        <EmptyState icon={SearchX} tone="neutral" title="No photos match" message="Try another phase, date or word.">
          <Button label="Clear filters" variant="secondary" onPress={() => setFilter({})} />
        </EmptyState>
      );
    }
    return (
      <PhotoGrid
        // Another filter starts at the top.
        key={JSON.stringify(appliedFilter)}
        photos={photos}
        photoIndex={photoIndex}
        selectedIds={selectedIds}
        onOpen={openPhoto}
        onToggle={togglePhotos}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <Screen>
      {renderHeader()}
      {progressCard}
      {hasPhotos && (
        <GalleryChips
          filter={filter}
          hasPhotosWithoutPhase={allPhotos.some((photo) => photo.phase_id === null)}
          onChange={setFilter}
        />
      )}
      {renderContent()}
      {selectedIds && <SelectionActions photos={selectedPhotos} onFinish={endSelection} />}
      {canEdit && photos.length > 0 && !selectedIds && (
        <FloatingButton icon={Camera} label="Open camera" onPress={openCamera} />
      )}
    </Screen>
  );
}
