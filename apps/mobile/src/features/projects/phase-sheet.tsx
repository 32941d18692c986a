import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { Phase } from '@site-inspection/domain/records/project';
import type { ReactNode } from 'react';
import { type Option, OptionSheet } from '../../ui/option-sheet';
import { useProject } from './project-context';

export function getPhaseName(phases: readonly Phase[], phaseId: string | null): string {
  return phases.find((phase) => phase.id === phaseId)?.name ?? NO_PHASE_LABEL;
}

export function listPhaseOptions(phases: readonly Phase[]): Option<string | null>[] {
  return [...phases.map((phase) => ({ value: phase.id, label: phase.name })), { value: null, label: NO_PHASE_LABEL }];
}

interface PhaseSheetProps {
  title?: string;
  value?: string | null;
  onSelect: (phaseId: string | null) => void;
  onClose: () => void;
}

export function PhaseSheet({ title = 'Phase', ...props }: PhaseSheetProps): ReactNode {
  const { phases } = useProject();
  return <OptionSheet {...props} title={title} options={listPhaseOptions(phases)} />;
}
