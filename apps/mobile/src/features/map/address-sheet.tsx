import { AppError } from '@site-inspection/domain/errors';
import type { Coordinates } from '@site-inspection/domain/fields';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { useIsOnline } from '../shell/runtime-context';
import { SiteCenterSheet } from './site-center-sheet';

const SEARCH_MESSAGES = {
  not_found: 'No place matches that. Add the town or postcode, or pick the site on the map.',
  permission_denied: 'Your phone finds addresses only when location is allowed for this app.',
  service_unavailable: 'The address search isn’t answering. Try again, or pick the site on the map.',
};

interface AddressSheetProps {
  initialAddress: string;
  onConfirm: (center: Coordinates) => void;
  onClose: () => void;
}

/** Finds an address, then shows the match on the map so that the user can check and adjust it. */
export function AddressSheet({ initialAddress, onConfirm, onClose }: AddressSheetProps): ReactNode {
  const { location } = useServices();
  const isOnline = useIsOnline();
  const [address, setAddress] = useState(initialAddress);
  const [match, setMatch] = useState<Coordinates | null>(null);
  const search = useAction(
    async () => {
      if (!isOnline) throw new AppError('network_unavailable', 'geocoding needs a connection');
      const position = await location.findAddress(address.trim());
      if (!position) throw new AppError('not_found', 'geocoder returned no match for address');
      Keyboard.dismiss();
      setMatch(position);
    },
    { errorDisplay: 'inline', messages: SEARCH_MESSAGES },
  );
  const isEmpty = address.trim() === '';
  return (
    <Sheet
      title="Find an address"
      onClose={onClose}
      footer={<Button label="Search" isDisabled={isEmpty} isBusy={search.isRunning} onPress={search.run} />}
    >
      <TextField
        label="Address"
        autoFocus
        autoComplete="street-address"
        returnKeyType="search"
        value={address}
        error={search.errorMessage}
        onChangeText={setAddress}
        onSubmitEditing={() => isEmpty || search.run()}
      />
      {match && <SiteCenterSheet center={match} onConfirm={onConfirm} onClose={() => setMatch(null)} />}
    </Sheet>
  );
}
