import { type Coordinates, latitudeSchema, longitudeSchema } from '@site-inspection/domain/fields';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { parseCoordinates } from '@site-inspection/domain/parse-coordinates';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { RowGroup } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { TextSheet } from '../../ui/text-sheet';
import { useAction } from '../../ui/use-action';
import { AddressSheet } from './address-sheet';
import { SiteCenterSheet } from './site-center-sheet';
import { useFirstFix } from './use-first-fix';
import { useLocationAccess } from './use-location-access';

const coordinatesTextSchema = z
  .string()
  .transform(parseCoordinates)
  .pipe(
    z.object({ lat: latitudeSchema, lng: longitudeSchema }, 'Enter a latitude and a longitude, like 51.5072, -0.1276.'),
  );

interface SiteCenterFieldProps {
  /** While it is null and location is allowed, the first fix is reported to `onChange`. */
  value: Coordinates | null;
  /** The text that an address search starts with. */
  address: string;
  onChange: (center: Coordinates) => void;
}

export function SiteCenterField({ value, address, onChange }: SiteCenterFieldProps): ReactNode {
  const access = useLocationAccess();
  const [isFixRequested, setIsFixRequested] = useState(false);
  const [openSheet, setOpenSheet] = useState<'address' | 'map' | 'coordinates' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isLocating = access.isGranted && (value === null || isFixRequested);
  const locating = useAction(async () => setIsFixRequested(await access.requestAccess()));

  function setCenter(center: Coordinates): void {
    setIsFixRequested(false);
    onChange(center);
  }
  useFirstFix(isLocating, setCenter);

  function confirmCenter(center: Coordinates): void {
    closeSheet();
    setCenter(center);
  }

  return (
    <Section title="Site center">
      <RowGroup>
        <ListRow
          icon={MapPin}
          label={value ? formatCoordinates(value) : 'Not set yet'}
          description={isLocating ? 'Waiting for GPS…' : 'The offline map is saved around this point.'}
        />
      </RowGroup>
      <ChipGroup>
        <Chip icon={LocateFixed} label="Use my position" onPress={locating.run} />
        <Chip icon={Search} label="Find address" onPress={() => setOpenSheet('address')} />
        <Chip icon={MapPinned} label="Pick on map" onPress={() => setOpenSheet('map')} />
        <Chip icon={ClipboardPaste} label="Enter coordinates" onPress={() => setOpenSheet('coordinates')} />
      </ChipGroup>
      {access.deniedSheet}
      {openSheet === 'address' && (
        <AddressSheet initialAddress={address} onConfirm={confirmCenter} onClose={closeSheet} />
      )}
      {openSheet === 'map' && <SiteCenterSheet center={value} onConfirm={confirmCenter} onClose={closeSheet} />}
      {openSheet === 'coordinates' && (
        <TextSheet
          title="Site center"
          label="Coordinates"
          placeholder="51.5072, -0.1276"
          hint="Paste decimal degrees, or degrees with minutes and seconds."
          autoCorrect={false}
          autoCapitalize="characters"
          schema={coordinatesTextSchema}
          submitLabel="Set site center"
          onSubmit={setCenter}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
