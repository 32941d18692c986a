import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { useUnits } from './use-units';

const KIND_ICONS = { distance: Ruler, area: Pentagon };

interface MeasurementRowProps {
  measurement: Measurement;
  description?: string;
  onPress: () => void;
}

export function MeasurementRow({ measurement, description, onPress }: MeasurementRowProps): ReactNode {
  const [units] = useUnits();
  const isNarrow = useIsNarrow();
  const value = formatMeasurement(measurement, units);
  const details = isNarrow ? { description: [value, description].filter(Boolean).join(' · ') } : { value, description };
  return (
    <ListRow
      {...details}
      icon={KIND_ICONS[measurement.kind]}
      label={getMeasurementName(measurement)}
      onPress={onPress}
    />
  );
}
