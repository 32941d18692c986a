export const ACCOUNTS_SQL = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash text,
    email_verified boolean NOT NULL DEFAULT false,
    created_at bigint NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_hash text NOT NULL UNIQUE,
    method text NOT NULL CHECK (method IN ('password', 'mail')),
    expires_at bigint NOT NULL,
    created_at bigint NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  -- Keyed by address, because a sign-in code may create the account.
  CREATE TABLE auth_codes (
    token_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('sign_in', 'verify_email', 'reset_password')),
    expires_at bigint NOT NULL
  );
  CREATE INDEX ON auth_codes (email);

  -- Makes every server instance authorize the user's open sockets again.
  CREATE FUNCTION notify_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_notify('access_changes', OLD.user_id::text);
    RETURN NULL;
  END $$;
  CREATE TRIGGER notify_access_change AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_access_change();

  -- The layout that rate-limiter-flexible expects. Unlogged, because every request writes to it.
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
