import { hasPermission, type Permission, type Role } from '@site-inspection/domain/permissions';
import type { Membership, Workspace } from '@site-inspection/domain/records/workspace';
import { createContext } from 'react';
import type { RecordFilter } from '../../database/local-database';
import type { LocalRecord, LocalTable } from '../../database/tables';
import { useFocusedLiveQuery, useLiveQuery } from '../../database/use-live-query';
import { useRequiredContext } from '../../services/context';
import type { WorkspaceClient } from '../../sync/workspace-client';

export interface CurrentWorkspace {
  client: WorkspaceClient;
  workspace: Workspace;
  role: Role;
  /** Active members, sorted by name. */
  members: readonly (Membership & { user_id: string })[];
  /** Also knows former members. */
  getMemberName: (userId: string) => string;
}

export const WorkspaceContext = createContext<CurrentWorkspace | null>(null);

export function useWorkspace(): CurrentWorkspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

/** Changes at once when the user's role does. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useWorkspace().role, permission);
}

/** Returns the workspace's matching records in no particular order, or undefined while they load. */
export function useRecords<Table extends LocalTable>(
  table: Table,
  filter?: RecordFilter,
): readonly LocalRecord<Table>[] | undefined {
  return useLiveQuery(useWorkspace().client.database, table, filter);
}

/** Like `useRecords`, for lists that are costly to show: a covered screen catches up when it regains focus. */
export function useFocusedRecords<Table extends LocalTable>(
  table: Table,
  filter?: RecordFilter,
): readonly LocalRecord<Table>[] | undefined {
  return useFocusedLiveQuery(useWorkspace().client.database, table, filter);
}

/** Returns undefined while the record loads, and null if it does not exist. */
export function useRecord<Table extends LocalTable>(table: Table, id: string): LocalRecord<Table> | null | undefined {
  const records = useRecords(table, { id });
  return records && (records[0] ?? null);
}
