export const PHASE_TEMPLATES = [
  { name: 'Construction', phaseNames: ['Survey', 'Demolition', 'Structure', 'Finishes', 'Punch list'] },
  { name: 'Property inspection', phaseNames: ['Exterior', 'Roof', 'Interior', 'Plumbing', 'Electrical'] },
  { name: 'Facility maintenance', phaseNames: ['Inspection', 'Repair', 'Follow-up'] },
] as const;
