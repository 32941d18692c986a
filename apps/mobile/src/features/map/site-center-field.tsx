import type { Coordinates } from '@site-inspection/domain/fields';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../../services/context';
import { RowGroup, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useDevicePermission } from '../shell/use-device-permission';
import { useSensor } from '../shell/use-sensor';

interface SiteCenterFieldProps {
  /** While it is null and location is allowed, the first fix is reported to `onChange`. */
  value: Coordinates | null;
  /** The text that an address search starts with. */
  address: string;
  onChange: (center: Coordinates) => void;
}

export function SiteCenterField({ value, onChange }: SiteCenterFieldProps): ReactNode {
  const { location } = useServices();
  const { permission, requestPermission } = useDevicePermission(location);
  const fix = useSensor(location.watchPosition, permission === 'granted' && value === null);
  useEffect(() => {
    if (fix) onChange({ lat: fix.lat, lng: fix.lng });
  }, [fix, onChange]);
  return (
    <Section title="Site center">
      <RowGroup>
        <ListRow
          icon={LocateFixed}
          label={value ? formatCoordinates(value) : 'Use my position'}
          onPress={value ? undefined : () => void requestPermission()}
        />
      </RowGroup>
    </Section>
  );
}
