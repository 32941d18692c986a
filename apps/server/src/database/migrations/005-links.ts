export const LINKS_SQL = `
  CREATE TABLE share_links (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    kind text NOT NULL CHECK (kind IN ('project', 'report')),
    name text NOT NULL,
    phase_ids uuid[] NOT NULL,
    include_null_phase boolean NOT NULL,
    issue_ids uuid[],
    show_measurements boolean NOT NULL,
    report_id uuid REFERENCES reports ON DELETE SET NULL,
    password_hash text,
    expires_at bigint,
    revoked boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    created_at bigint NOT NULL
  );
  CREATE INDEX ON share_links (workspace_id);
  CREATE INDEX ON share_links (project_id);
  CREATE INDEX ON share_links (report_id);

  CREATE TABLE link_accesses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
    at bigint NOT NULL,
    visitor_hash text NOT NULL,
    event text NOT NULL CHECK (event IN ('open', 'download')),
    country text
  );
  CREATE INDEX ON link_accesses (link_id, at);
`;
