import type { ProjectDefinition } from './project-definition';

export const SMALL_PROJECTS: ProjectDefinition[] = [
  {
    name: 'Warehouse 4',
    description: 'Condition survey before the new lease.',
    address: '410 Terminal Way, Long Beach',
    clientName: 'Pacific Storage',
    offset: [85, -270],
    ageDays: 21,
    phases: [
      {
        name: 'Exterior',
        issues: [
          {
            title: 'Crack in loading dock wall',
            description: 'Probably from a vehicle impact.',
            locationLabel: 'Door 3',
            offset: [68, -262],
            risk: 'medium',
            status: 'open',
            ageDays: 20,
            author: 'manager',
            assignee: 'editor',
            dueInDays: 25,
            photos: [{ subject: 'wallCrack', caption: 'Wall beside door 3' }],
          },
        ],
      },
      {
        name: 'Interior',
        issues: [
          {
            title: 'Water stain on office ceiling',
            description: 'Dry today. Check the roof above it.',
            locationLabel: 'Level 2, office',
            offset: [88, -280],
            risk: 'low',
            status: 'in_progress',
            ageDays: 20,
            author: 'editor',
            assignee: 'manager',
            photos: [
              { subject: 'ceiling', caption: 'Stain above the desks', markup: { outline: 'ellipse', text: 'stain' } },
            ],
          },
        ],
      },
    ],
  },
  {
    name: 'Yard Maintenance',
    description: 'Monthly round of the container yard.',
    address: 'Pier E container yard, Long Beach',
    clientName: 'Westline Terminals',
    offset: [140, 70],
    ageDays: 30,
    phases: [
      {
        name: 'Routine round',
        issues: [
          {
            title: 'Open drain in row F',
            description: 'A reach stacker dragged the cover off.',
            locationLabel: 'Row F',
            offset: [128, 60],
            risk: 'high',
            status: 'open',
            ageDays: 10,
            author: 'editor',
            assignee: 'manager',
            dueInDays: 3,
            photos: [
              { subject: 'drain', caption: 'Drain in row F' },
              { subject: 'containers', caption: 'Row F' },
            ],
          },
        ],
      },
      { name: 'Repairs', issues: [] },
    ],
  },
  {
    name: 'Gate Road Resurfacing',
    description: 'Finished and handed over.',
    address: 'Pier E gate, Long Beach',
    clientName: 'Harbor Engineering',
    offset: [30, 200],
    ageDays: 90,
    isArchived: true,
    phases: [
      {
        name: 'Handover',
        issues: [
          {
            title: 'Pothole at the gate',
            description: 'In the inbound lane.',
            locationLabel: 'Gate road',
            offset: [30, 205],
            risk: 'medium',
            status: 'closed',
            ageDays: 80,
            author: 'editor',
            assignee: 'editor',
            photos: [
              { subject: 'pothole', caption: 'Inbound lane', stage: 'before' },
              { subject: 'patch', caption: 'Inbound lane, repaired', stage: 'after', ageDays: 78 },
            ],
          },
        ],
      },
    ],
  },
];
