import type { PhaseDefinition } from './project-definition';

export const DEMOLITION_PHASE: PhaseDefinition = {
  name: 'Demolition',
  generalPhotoAgesDays: [0, 0, 0, 2],
  measurements: [
    {
      label: 'Slab to break out',
      kind: 'area',
      offsets: [
        [-30, 30],
        [-8, 30],
        [-8, 48],
        [-30, 48],
      ],
    },
  ],
  issues: [
    {
      title: 'Mooring chain rusted',
      description: 'Surface rust on every link. No loss of section found.',
      locationLabel: 'Berth 3',
      offset: [-62, 128],
      risk: 'low',
      status: 'open',
      ageDays: 8,
      author: 'editor',
      assignee: 'owner',
      photos: [
        { subject: 'chain', caption: 'Chain at bollard 12' },
        { subject: 'chain', caption: 'Pitting on the links', isCloseUp: true },
      ],
    },
    {
      title: 'Pothole in truck lane',
      description: 'About 60 cm across and holding water. Trucks swerve into lane 3 to avoid it.',
      locationLabel: 'Lane 2',
      offset: [12, 112],
      risk: 'medium',
      status: 'resolved',
      ageDays: 6,
      author: 'editor',
      assignee: 'editor',
      dueInDays: 1,
      photos: [
        { subject: 'pothole', caption: 'Pothole after rain', stage: 'before' },
        { subject: 'patch', caption: 'Lane surface after the repair', stage: 'after', ageDays: 0 },
      ],
      comments: [
        ['manager', 'The paving crew is booked.'],
        ['editor', 'Patched and rolled. Ready to check.'],
      ],
    },
    {
      title: 'Drain cover displaced',
      description: 'The cover is off its frame and the shaft is open. Coned off.',
      locationLabel: 'Gate road',
      offset: [44, 88],
      risk: 'medium',
      status: 'open',
      ageDays: 5,
      author: 'manager',
      assignee: 'owner',
      dueInDays: 13,
      photos: [
        {
          subject: 'drain',
          caption: 'Cover beside the open shaft',
          markup: { outline: 'rectangle', text: 'open shaft' },
        },
      ],
    },
    {
      title: 'Spalling, rebar exposed',
      description: 'The cover concrete has come away and the bars are corroding. Needs an engineer’s assessment.',
      locationLabel: 'Pier column C4',
      offset: [-68, 36],
      risk: 'high',
      status: 'open',
      ageDays: 3,
      author: 'owner',
      assignee: 'manager',
      dueInDays: 11,
      photos: [
        { subject: 'spalling', caption: 'Seaward face of the column', markup: { outline: 'rectangle', text: 'rebar' } },
        { subject: 'spalling', caption: 'Corroded bars', isCloseUp: true, ageDays: 0 },
      ],
    },
    {
      title: 'Crack through quay wall',
      description: 'Runs the full height, about 8 mm wide at the base. Check for movement.',
      locationLabel: 'Berth 2',
      offset: [-70, 96],
      risk: 'high',
      status: 'in_progress',
      ageDays: 3,
      author: 'owner',
      assignee: 'manager',
      dueInDays: 6,
      photos: [
        {
          subject: 'wallCrack',
          caption: 'Crack from coping to base',
          ageDays: 0,
          markup: { outline: 'ellipse', text: 'crack' },
        },
        { subject: 'wallCrack', caption: 'Widest part of the crack', isCloseUp: true, ageDays: 0 },
      ],
      comments: [
        ['manager', 'Crack gauges are fitted. I will read them on every visit.'],
        ['owner', 'Keep the crane off this stretch until we have two readings.'],
      ],
      measurements: [
        {
          label: 'Area to close off',
          kind: 'area',
          offsets: [
            [-69, 70],
            [-19, 70],
            [-19, 120.5],
            [-69, 120.8],
          ],
        },
      ],
    },
    {
      title: 'Apron collapsed at drain',
      description: 'The surface has dropped about 40 cm over the storm drain. Closed to vehicles.',
      locationLabel: 'Berth 3',
      offset: [2, 62],
      risk: 'critical',
      status: 'open',
      ageDays: 2,
      author: 'editor',
      assignee: 'editor',
      dueInDays: -2,
      photos: [
        {
          subject: 'collapse',
          caption: 'Collapse over the storm drain',
          markup: { outline: 'ellipse', text: '40 cm deep' },
        },
        { subject: 'collapse', caption: 'Water standing in the void', isCloseUp: true, ageDays: 0 },
      ],
      comments: [
        ['editor', 'Barriers are up on all sides.'],
        ['manager', 'The camera survey of the drain is ordered.'],
      ],
      measurements: [
        {
          label: 'Barrier length',
          kind: 'distance',
          offsets: [
            [-6, 68],
            [-5, 55],
            [9, 55],
            [10, 66.3],
          ],
        },
      ],
    },
  ],
};
