CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A deleted account keeps its row, without a subject, so that financial records stay whole.
  auth_subject text UNIQUE,
  display_name text NOT NULL,
  xp integer NOT NULL DEFAULT 0 CHECK (xp >= 0),
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  reserved_points integer NOT NULL DEFAULT 0 CHECK (reserved_points BETWEEN 0 AND points),
  tutorial_done boolean NOT NULL DEFAULT false,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'admin')),
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((auth_subject IS NULL) = (deleted_at IS NOT NULL))
);

-- One row per sign-in. Deleting it revokes the sign-in's access and refresh tokens.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  first_used_at timestamptz,
  first_attempt_id uuid
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE idempotency_records (
  user_id uuid NOT NULL REFERENCES users,
  key_hash bytea NOT NULL,
  encrypted_result bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key_hash)
);
