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
    -- Set by the nightly job, which takes the link out of the partial index. Requests compare expires_at.
    expired boolean NOT NULL DEFAULT false,
    revoked boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    created_at bigint NOT NULL
  );
  CREATE INDEX ON share_links (workspace_id);
  CREATE INDEX ON share_links (workspace_id) WHERE NOT expired AND NOT revoked;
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

  -- visitor_hash changes daily, so this has one row per visitor and day.
  CREATE TABLE link_visitors (
    link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
    visitor_hash text NOT NULL,
    first_opened_at bigint NOT NULL,
    PRIMARY KEY (link_id, visitor_hash)
  );

  -- Analytics read these totals per 15 minutes. In every time zone, a day starts on an interval boundary.
  CREATE TABLE link_access_totals (
    link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
    interval_start bigint NOT NULL,
    open_count integer NOT NULL,
    download_count integer NOT NULL,
    visitor_count integer NOT NULL,
    last_opened_at bigint,
    PRIMARY KEY (link_id, interval_start)
  );

  CREATE FUNCTION update_link_access_totals() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    WITH new_visitors AS (
      INSERT INTO link_visitors
      SELECT link_id, visitor_hash, min(at) FROM new_accesses WHERE event = 'open' GROUP BY link_id, visitor_hash
      ON CONFLICT DO NOTHING
      RETURNING link_id, first_opened_at
    ), events AS (
      SELECT link_id, at, event FROM new_accesses
      UNION ALL
      SELECT link_id, first_opened_at, 'visitor' FROM new_visitors
    )
    INSERT INTO link_access_totals AS totals
    SELECT
      link_id,
      at - at % (15 * 60 * 1000) AS interval_start,
      count(*) FILTER (WHERE event = 'open'),
      count(*) FILTER (WHERE event = 'download'),
      count(*) FILTER (WHERE event = 'visitor'),
      max(at) FILTER (WHERE event = 'open')
    FROM events
    GROUP BY link_id, interval_start
    ON CONFLICT (link_id, interval_start) DO UPDATE SET
      open_count = totals.open_count + EXCLUDED.open_count,
      download_count = totals.download_count + EXCLUDED.download_count,
      visitor_count = totals.visitor_count + EXCLUDED.visitor_count,
      last_opened_at = GREATEST(totals.last_opened_at, EXCLUDED.last_opened_at);
    RETURN NULL;
  END $$;
  CREATE TRIGGER update_link_access_totals AFTER INSERT ON link_accesses
    REFERENCING NEW TABLE AS new_accesses FOR EACH STATEMENT EXECUTE FUNCTION update_link_access_totals();

  CREATE TABLE link_unlock_attempts (
    link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
    address_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at bigint NOT NULL,
    PRIMARY KEY (link_id, address_hash)
  );
`;
