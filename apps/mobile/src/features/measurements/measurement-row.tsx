import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement } from '@site-inspection/domain/units';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { getMeasurementName } from './measurement-text';
import { useUnits } from './use-units';

interface MeasurementRowProps {
  measurement: Measurement;
  description?: string;
  onPress: () => void;
}

export function MeasurementRow({ measurement, ...props }: MeasurementRowProps): ReactNode {
  const [units] = useUnits();
  return (
    <ListRow
      {...props}
      icon={KIND_ICONS[measurement.kind]}
      label={getMeasurementName(measurement)}
      value={formatMeasurement(measurement, units)}
    />
  );
}

const KIND_ICONS = { distance: Ruler, area: Pentagon };
