export const WORKSPACES_SQL = `
  CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
    company_details text NOT NULL DEFAULT '',
    logo_data_uri text,
    created_at bigint NOT NULL,
    -- The version of this row, and the highest version of any row in the workspace.
    sync_version bigint NOT NULL DEFAULT 1,
    last_sync_version bigint NOT NULL DEFAULT 1,
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
  );

  -- user_id has no foreign key: a former member's row outlives their account.
  CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    sync_version bigint NOT NULL,
    user_id uuid,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'manager', 'editor', 'viewer')),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    invited_email text,
    created_at bigint NOT NULL,
    CHECK ((status = 'invited') = (user_id IS NULL)),
    CHECK ((status = 'invited') = (invited_email IS NOT NULL)),
    CHECK (role <> 'owner' OR status = 'active'),
    UNIQUE (user_id, workspace_id),
    UNIQUE (invited_email, workspace_id),
    CONSTRAINT at_most_one_owner EXCLUDE (workspace_id WITH =) WHERE (role = 'owner')
      DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX ON memberships (workspace_id, sync_version);

  CREATE TRIGGER notify_access_change AFTER UPDATE OR DELETE ON memberships
    FOR EACH ROW WHEN (OLD.status = 'active') EXECUTE FUNCTION notify_access_change();

  -- The trigger argument names the column that holds the workspace id.
  CREATE FUNCTION assert_workspace_has_owner() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    checked_id uuid := to_jsonb(COALESCE(NEW, OLD)) ->> TG_ARGV[0];
  BEGIN
    IF EXISTS (SELECT FROM workspaces WHERE id = checked_id)
      AND NOT EXISTS (SELECT FROM memberships WHERE workspace_id = checked_id AND role = 'owner')
    THEN
      RAISE check_violation USING MESSAGE = format('workspace %s has no owner', checked_id);
    END IF;
    RETURN NULL;
  END $$;
  CREATE CONSTRAINT TRIGGER at_least_one_owner AFTER INSERT ON workspaces
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION assert_workspace_has_owner('id');
  CREATE CONSTRAINT TRIGGER at_least_one_owner AFTER UPDATE OR DELETE ON memberships
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION assert_workspace_has_owner('workspace_id');

  -- The primary key gives one store subscription to one workspace.
  CREATE TABLE purchases (
    store text NOT NULL CHECK (store IN ('apple', 'google')),
    subscription_id text NOT NULL,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    product_id text NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'expired')),
    auto_renews boolean NOT NULL,
    expires_at bigint NOT NULL,
    PRIMARY KEY (store, subscription_id)
  );
  CREATE INDEX ON purchases (workspace_id);
`;
