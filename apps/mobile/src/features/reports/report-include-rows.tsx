import { formatCount } from '@site-inspection/domain/format-text';
import { MAX_REPORT_PHOTO_COUNT } from '@site-inspection/domain/limits';
import BookImage from 'lucide-react-native/icons/book-image';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PhotoImage } from '../photos/photo-image';
import { PhotoPickerSheet } from '../photos/photo-picker-sheet';
import type { ReportDraft } from './use-report-draft';

interface ReportIncludeRowsProps {
  draft: ReportDraft;
  hasImagery: boolean;
  onChoosePhotos: () => void;
}

export function ReportIncludeRows({ draft, hasImagery, onChoosePhotos }: ReportIncludeRowsProps): ReactNode {
  const [isChoosingCover, setIsChoosingCover] = useState(false);
  const { changeFilters } = draft;
  const { filters, content, matchingPhotos, coverPhoto } = draft.model;
  return (
    <Section title="Include">
      <RowGroup>
        <SwitchRow
          icon={Images}
          label="Photos"
          isOn={filters.include_photos}
          onChange={(isOn) => changeFilters({ include_photos: isOn })}
        />
        {matchingPhotos.length > 0 && (
          <ListRow
            icon={ListChecks}
            label="Choose photos"
            value={`${content.photos.length} of ${matchingPhotos.length}`}
            onPress={onChoosePhotos}
          />
        )}
        {coverPhoto && (
          <ListRow
            icon={BookImage}
            label="Cover photo"
            value=""
            trailing={<PhotoImage photo={coverPhoto} style={{ width: 50, height: 34, borderRadius: 6 }} />}
            onPress={() => setIsChoosingCover(true)}
          />
        )}
        <SwitchRow
          icon={Ruler}
          label="Measurements"
          description={
            filters.include_measurements ? formatCount(content.measurements.length, 'measurement') : undefined
          }
          isOn={filters.include_measurements}
          onChange={(isOn) => changeFilters({ include_measurements: isOn })}
        />
        <SwitchRow
          icon={MapIcon}
          label="Map"
          description={hasImagery ? 'Imagery is on this phone' : 'Imagery isn’t on this phone'}
          isOn={filters.include_map}
          onChange={(isOn) => changeFilters({ include_map: isOn })}
        />
      </RowGroup>
      {isChoosingCover && coverPhoto && (
        <PhotoPickerSheet
          title="Cover photo"
          photos={content.photos}
          initialIds={[coverPhoto.id]}
          maxCount={1}
          onDone={([id]) => draft.selectCoverPhoto(id ?? null)}
          onClose={() => setIsChoosingCover(false)}
        />
      )}
    </Section>
  );
}

export function PhotoSelectionSheet({ draft, onClose }: { draft: ReportDraft; onClose: () => void }): ReactNode {
  const { matchingPhotos, content } = draft.model;
  return (
    <PhotoPickerSheet
      title="Photos in the report"
      photos={matchingPhotos}
      initialIds={content.photos.map((photo) => photo.id)}
      maxCount={MAX_REPORT_PHOTO_COUNT}
      onDone={draft.selectPhotos}
      onClose={onClose}
    />
  );
}
