-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_provider text NOT NULL CHECK (auth_provider IN ('apple', 'google')),
  auth_subject text NOT NULL,
  encrypted_refresh_token text,
  email text,
  display_name text,
  date_of_birth date,
  health_data_consent_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (auth_provider, auth_subject)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE used_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE daily_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  limit_name text NOT NULL,
  usage_date date NOT NULL,
  usage_count integer NOT NULL,
  PRIMARY KEY (user_id, limit_name, usage_date)
);
