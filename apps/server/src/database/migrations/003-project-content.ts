// References between synced tables have no ON DELETE action, because no phone would learn of its effect.
// They are deferred, because a workspace transaction writes its buffered rows table by table.
const DEFERRED = 'DEFERRABLE INITIALLY DEFERRED';

const WRITABLE_COLUMNS = `
  field_clocks jsonb NOT NULL,
  created_at bigint NOT NULL,
  updated_at bigint NOT NULL`;

function createSyncedTableSql(table: string, indexedColumns: string[], columnsSql: string): string {
  return `
    CREATE TABLE ${table} (
      id uuid PRIMARY KEY,
      workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
      sync_version bigint NOT NULL,
      ${columnsSql}
    );
    CREATE INDEX ON ${table} (workspace_id, sync_version);
    ${indexedColumns.map((columns) => `CREATE INDEX ON ${table} (${columns});`).join('\n')}`;
}

export const PROJECT_CONTENT_SQL = [
  createSyncedTableSql(
    'projects',
    [],
    `
    name text NOT NULL,
    description text NOT NULL,
    address text NOT NULL,
    client_name text NOT NULL,
    center_lat double precision NOT NULL,
    center_lng double precision NOT NULL,
    tile_radius_m integer NOT NULL,
    archived boolean NOT NULL,
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'phases',
    ['project_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    name text NOT NULL,
    "order" integer NOT NULL,
    start_date date,
    end_date date,
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'photos',
    ['project_id, taken_at', 'phase_id, taken_at'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    phase_id uuid REFERENCES phases ${DEFERRED},
    author_id uuid NOT NULL,
    taken_at bigint NOT NULL,
    utc_offset_minutes integer NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    heading double precision,
    caption text NOT NULL,
    location_label text,
    imported boolean NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    media_url text,
    sha256 text,
    byte_count bigint,
    received_at bigint,
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'markups',
    ['project_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    photo_id uuid NOT NULL UNIQUE REFERENCES photos ${DEFERRED},
    shapes jsonb NOT NULL,
    updated_by uuid NOT NULL,
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'issues',
    ['phase_id', 'assignee_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    phase_id uuid REFERENCES phases ${DEFERRED},
    number integer NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    location_label text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    risk text NOT NULL CHECK (risk IN ('low', 'medium', 'high', 'critical')),
    status text NOT NULL CHECK (status IN ('open', 'in_progress', 'resolved', 'closed')),
    assignee_id uuid,
    due_date date,
    created_by uuid NOT NULL,
    ${WRITABLE_COLUMNS},
    UNIQUE (project_id, number)`,
  ),
  createSyncedTableSql(
    'issue_events',
    ['project_id', 'issue_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    issue_id uuid NOT NULL REFERENCES issues ${DEFERRED},
    user_id uuid NOT NULL,
    field text NOT NULL,
    old_value text,
    new_value text,
    superseded boolean NOT NULL,
    at bigint NOT NULL`,
  ),
  createSyncedTableSql(
    'issue_photos',
    ['project_id', 'photo_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    issue_id uuid NOT NULL REFERENCES issues ${DEFERRED},
    photo_id uuid NOT NULL REFERENCES photos ${DEFERRED},
    comparison_stage text CHECK (comparison_stage IN ('before', 'after')),
    ${WRITABLE_COLUMNS},
    UNIQUE (issue_id, photo_id)`,
  ),
  createSyncedTableSql(
    'comments',
    ['project_id', 'issue_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    issue_id uuid NOT NULL REFERENCES issues ${DEFERRED},
    author_id uuid NOT NULL,
    body text NOT NULL,
    verdict text CHECK (verdict IN ('fixed', 'not_fixed')),
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'measurements',
    ['project_id', 'issue_id', 'phase_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    issue_id uuid REFERENCES issues ${DEFERRED},
    phase_id uuid REFERENCES phases ${DEFERRED},
    kind text NOT NULL CHECK (kind IN ('distance', 'area')),
    points jsonb NOT NULL,
    value_m double precision NOT NULL,
    label text NOT NULL,
    created_by uuid NOT NULL,
    ${WRITABLE_COLUMNS}`,
  ),
  createSyncedTableSql(
    'reports',
    ['project_id'],
    `
    project_id uuid NOT NULL REFERENCES projects ${DEFERRED},
    title text NOT NULL,
    summary text NOT NULL,
    filters jsonb NOT NULL,
    manifest jsonb NOT NULL,
    page_count integer,
    file_url text,
    sha256 text,
    byte_count bigint,
    created_by uuid NOT NULL,
    ${WRITABLE_COLUMNS}`,
  ),
  `
  -- Every number that an issue has ever had, so that a deleted issue's number is not reused.
  CREATE TABLE issue_numbers (
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    number integer NOT NULL,
    PRIMARY KEY (project_id, number)
  );`,
].join('\n');
