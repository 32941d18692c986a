import type { ReactNode } from 'react';
import { Button } from './button';
import { Header } from './header';
import { useBackButton } from './use-back-button';

interface SelectionHeaderProps {
  /** Shown while nothing is selected. */
  emptyTitle: string;
  selectedCount: number;
  isEverythingSelected: boolean;
  onToggleAll: () => void;
  onClose: () => void;
}

export function SelectionHeader({
  emptyTitle,
  selectedCount,
  isEverythingSelected,
  onToggleAll,
  onClose,
}: SelectionHeaderProps): ReactNode {
  useBackButton(true, onClose);
  return (
    <Header
      navigation="close"
      title={selectedCount > 0 ? `${selectedCount} selected` : emptyTitle}
      onNavigate={onClose}
    >
      <Button
        label={isEverythingSelected ? 'Deselect all' : 'Select all'}
        variant="plain"
        shape="small"
        onPress={onToggleAll}
      />
    </Header>
  );
}
