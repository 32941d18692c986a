import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { useBackButton } from '../../ui/use-back-button';

interface SelectionHeaderProps {
  selectedCount: number;
  isEverythingSelected: boolean;
  onToggleAll: () => void;
  onClose: () => void;
}

export function SelectionHeader({
  selectedCount,
  isEverythingSelected,
  onToggleAll,
  onClose,
}: SelectionHeaderProps): ReactNode {
  useBackButton(true, onClose);
  return (
    <Header
      navigation="close"
      title={selectedCount > 0 ? `${selectedCount} selected` : 'Select photos'}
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
