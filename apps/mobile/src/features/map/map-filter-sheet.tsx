import { formatCount } from '@site-inspection/domain/format-text';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import Camera from 'lucide-react-native/icons/camera';
import List from 'lucide-react-native/icons/list';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { Button, TextButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { EMPTY_ISSUE_FILTER, isFilterActive } from '../issues/issue-filter';
import { IssueFilterChips } from '../issues/issue-filter-chips';
import { MeasurementListSheet } from '../measurements/measurement-list-sheet';
import type { MapFilter } from './use-map-filter';

interface MapFilterSheetProps {
  filter: MapFilter;
  issueCount: number;
  onChange: (filter: MapFilter) => void;
  onShowMeasurement: (measurement: Measurement) => void;
  onClose: () => void;
}

export function MapFilterSheet({
  filter,
  issueCount,
  onChange,
  onShowMeasurement,
  onClose,
}: MapFilterSheetProps): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const clearButton = isFilterActive(filter.issues) && (
    <TextButton label="Show all" onPress={() => onChange({ ...filter, issues: EMPTY_ISSUE_FILTER })} />
  );
  return (
    <Sheet
      title="Show on the map"
      onClose={onClose}
      footer={<Button label={`Show ${formatCount(issueCount, 'issue')}`} onPress={onClose} />}
    >
      <Section title="Issues" action={clearButton}>
        <IssueFilterChips
          container={ChipGroup}
          filter={filter.issues}
          onChange={(issues) => onChange({ ...filter, issues })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          icon={Camera}
          label="Photos"
          isOn={filter.hasPhotos}
          onChange={(hasPhotos) => onChange({ ...filter, hasPhotos })}
        />
        <SwitchRow
          icon={Ruler}
          label="Measurements"
          isOn={filter.hasMeasurements}
          onChange={(hasMeasurements) => onChange({ ...filter, hasMeasurements })}
        />
        <ListRow icon={List} label="Saved measurements" onPress={() => setIsListOpen(true)} />
      </RowGroup>
      {isListOpen && <MeasurementListSheet onShowOnMap={onShowMeasurement} onClose={() => setIsListOpen(false)} />}
    </Sheet>
  );
}
