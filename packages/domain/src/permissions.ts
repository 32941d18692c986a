import { z } from 'zod';
import { AppError } from './errors';

export const roleSchema = z.enum(['owner', 'manager', 'editor', 'viewer']);

export type Role = z.infer<typeof roleSchema>;

export type Permission =
  | 'read'
  /** Photos, markup, issues, comments and measurements. */
  | 'edit_content'
  /** Projects, phases, reports, links and exports. */
  | 'manage_projects'
  | 'reopen_closed_issue'
  | 'view_members'
  /** Members, plan, workspace settings and workspace deletion. */
  | 'manage_workspace'
  | 'delete_project';

const ROLES_BY_PERMISSION: Record<Permission, readonly Role[]> = {
  read: ['viewer', 'editor', 'manager', 'owner'],
  edit_content: ['editor', 'manager', 'owner'],
  manage_projects: ['manager', 'owner'],
  reopen_closed_issue: ['manager', 'owner'],
  view_members: ['manager', 'owner'],
  manage_workspace: ['owner'],
  delete_project: ['owner'],
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new AppError('permission_denied', `role ${role} lacks permission ${permission}`);
  }
}
