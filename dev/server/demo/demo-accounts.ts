import type { Role } from '@site-inspection/domain/permissions';

export const DEMO_PASSWORD = 'north-yard-demo';

export const DEMO_ACCOUNTS: Record<Role, { email: string; display_name: string }> = {
  owner: { email: 'owner@example.com', display_name: 'Mia Kim' },
  manager: { email: 'manager@example.com', display_name: 'Jo Okafor' },
  editor: { email: 'editor@example.com', display_name: 'Ana Ruiz' },
  viewer: { email: 'viewer@example.com', display_name: 'Sam Patel' },
};
