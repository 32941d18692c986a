import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './button';
import { SheetHost } from './sheet-host';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';

interface SheetProps extends SheetPanelProps {
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, shown while it is mounted. To open a sheet from a sheet, render it among the children. */
export function Sheet({ onClose, hasUnsavedInput = false, children, ...panelProps }: SheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
  }

  return (
    <SheetHost onRequestClose={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose}>
        {children}
      </SheetPanel>
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </SheetHost>
  );
}

export function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactNode {
  const buttons = (
    <>
      <Button label="Discard" variant="danger" onPress={onDiscard} />
      <Button label="Keep editing" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      onClose={onClose}
      footer={buttons}
    />
  );
}
