import { RADII } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import Camera from 'lucide-react-native/icons/camera';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, TextButton } from '../../ui/button';
import { RowGroup, Section } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { EMPTY_ISSUE_FILTER, getFilterName, isFilterActive } from '../issues/issue-filter';
import { IssueFilterChips } from '../issues/issue-filter-chips';
import { MeasurementListSheet } from '../measurements/measurement-list-sheet';
import type { MapFilter } from './use-map-filter';

interface MapFilterProps {
  filter: MapFilter;
  issueCount: number;
}

export function MapFilterButton({ filter, issueCount, onPress }: MapFilterProps & { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const name = getFilterName(filter.issues);
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={`Filter: ${name} issues, ${issueCount}`}
        hitSlop={2}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={ListFilter} size={18} />
        <Text weight={600} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {isNarrow ? name : `${name} issues`}
        </Text>
        <Text weight={600} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          · {issueCount}
        </Text>
      </Touchable>
    </View>
  );
}

interface MapFilterSheetProps extends MapFilterProps {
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

const useStyles = createStyleHook((colors) => ({
  slot: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    height: 44,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1, marginLeft: 2 },
}));
