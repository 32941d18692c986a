export const RESTORE_SQL = `
  -- A row that a phone pulled in an earlier sync_epoch, with a higher version than this, was not in the backup.
  ALTER TABLE workspaces ADD COLUMN restored_version bigint;
`;
