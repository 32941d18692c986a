export interface MonitoringService {
  /** Reports an unexpected error. Never throws. */
  reportError: (error: unknown) => void;
  /** Tags later reports. */
  setWorkspaceId: (workspaceId: string | null) => void;
}
