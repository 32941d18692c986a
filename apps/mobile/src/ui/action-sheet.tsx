import type { ReactNode } from 'react';
import { RowGroup } from './card';
import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { runAfterSheetCloses } from './sheet-host';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  /** A `false` entry is left out, so that an action can depend on a permission. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It closes before the action runs, so an action may open another sheet or the share sheet. */
export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps): ReactNode {
  function selectAction(action: SheetAction): void {
    onClose();
    runAfterSheetCloses(action.onPress);
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && <ListRow key={action.label} {...action} trailing={null} onPress={() => selectAction(action)} />,
        )}
      </RowGroup>
    </Sheet>
  );
}
