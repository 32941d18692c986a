export const SYNC_SQL = `
  CREATE TABLE sync_clients (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
  );
  CREATE INDEX ON sync_clients (user_id);

  CREATE TABLE tombstones (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    table_name text NOT NULL,
    record_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    PRIMARY KEY (workspace_id, table_name, record_id)
  );
  CREATE INDEX ON tombstones (workspace_id, sync_version);

  CREATE TABLE processed_mutations (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    client_id uuid NOT NULL REFERENCES sync_clients ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    PRIMARY KEY (workspace_id, mutation_id)
  );
  CREATE INDEX ON processed_mutations (client_id, workspace_id, sync_version);

  CREATE TABLE rejections (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    sync_version bigint NOT NULL,
    client_id uuid NOT NULL REFERENCES sync_clients ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    table_name text NOT NULL,
    record_id text NOT NULL,
    code text NOT NULL,
    message text NOT NULL,
    created_at bigint NOT NULL
  );
  CREATE INDEX ON rejections (workspace_id, sync_version);
  CREATE INDEX ON rejections (client_id);
`;
