import { expect, test } from 'vitest';
import { assertPermission, hasPermission, roleSchema } from './permissions';

test.each([
  ['read', ['owner', 'manager', 'editor', 'viewer']],
  ['edit_content', ['owner', 'manager', 'editor']],
  ['manage_projects', ['owner', 'manager']],
  ['reopen_closed_issue', ['owner', 'manager']],
  ['view_members', ['owner', 'manager']],
  ['manage_workspace', ['owner']],
  ['delete_project', ['owner']],
] as const)('%s belongs to %j', (permission, expectedRoles) => {
  expect(roleSchema.options.filter((role) => hasPermission(role, permission))).toEqual(expectedRoles);
});

test('assertPermission names the role and the permission', () => {
  expect(() => assertPermission('viewer', 'edit_content')).toThrow('role viewer lacks permission edit_content');
});
