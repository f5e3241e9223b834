-- The flags on one item, up to a staff decision. Flags after a decision start a new case.
CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  target_type text NOT NULL
    CHECK (target_type IN ('report', 'parking_info', 'listing', 'offer', 'offer_seeker')),
  target_id uuid NOT NULL,
  -- NULL once the author has deleted their account.
  author_id uuid REFERENCES users,
  -- The text at the first flag, because its author can edit or delete it before staff read it.
  flagged_text text NOT NULL,
  flag_count integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'below_threshold'
    CHECK (status IN ('below_threshold', 'open', 'restored', 'removed')),
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  CHECK ((decided_at IS NULL) = (status IN ('below_threshold', 'open')))
);
CREATE UNIQUE INDEX moderation_cases_one_undecided ON moderation_cases (target_id, target_type)
  WHERE decided_at IS NULL;
CREATE INDEX moderation_cases_queue ON moderation_cases (sequence) WHERE status = 'open';
CREATE INDEX ON moderation_cases (author_id, sequence);
CREATE INDEX ON moderation_cases (target_id);

CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES moderation_cases,
  target_id uuid NOT NULL,
  -- NULL once the user has deleted their account.
  user_id uuid REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, target_id)
);
CREATE INDEX ON flags (case_id);

CREATE EXTENSION IF NOT EXISTS pg_trgm;
-- With fastupdate, an occasional award would wait for the index's whole pending list to be merged.
CREATE INDEX users_name_search ON users USING gin (display_name gin_trgm_ops)
  WITH (fastupdate = off);
CREATE INDEX users_newest ON users (created_at DESC, id);
CREATE INDEX users_suspended ON users (suspended_at) WHERE suspended_at IS NOT NULL;

-- Lifting a host's suspension brings back only the listings that it took down.
ALTER TABLE listings ADD suspension_cause text CHECK (suspension_cause IN ('listing', 'host'));
CREATE INDEX listings_suspended ON listings (sequence) WHERE suspended_at IS NOT NULL;

-- Holds a deleted account's subject until the identity provider has deleted its user.
CREATE TABLE identity_deletions (
  user_id uuid PRIMARY KEY REFERENCES users,
  auth_subject text NOT NULL
);

-- A keyed hash of the name that the user signs in with. NULL once the account is deleted.
ALTER TABLE users ADD login_hash bytea;

-- The logins of accounts that were deleted while suspended. No column links one to its account.
CREATE TABLE suspended_logins (
  login_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The photos of anonymised Parking Info outlive their uploader's account.
ALTER TABLE photos ALTER user_id DROP NOT NULL;

-- The ledger's sums are the sums of these rows. Entries append here, so that they share no row lock,
-- and a job compacts the table to one row per reason.
CREATE TABLE points_totals (
  sequence bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reason text NOT NULL,
  credited bigint NOT NULL,
  debited bigint NOT NULL
);

CREATE FUNCTION record_points_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO points_totals (reason, credited, debited)
  SELECT reason, sum(greatest(delta, 0)), sum(greatest(-delta, 0)) FROM new_entries GROUP BY reason;
  RETURN NULL;
END $$;

CREATE TRIGGER record_points_totals AFTER INSERT ON points_entries
  REFERENCING NEW TABLE AS new_entries
  FOR EACH STATEMENT EXECUTE FUNCTION record_points_totals();

CREATE TRIGGER enqueue_points_totals_compaction AFTER INSERT ON points_totals
  FOR EACH ROW WHEN (NEW.sequence % 500 = 0) EXECUTE FUNCTION enqueue_job('compactPointsTotals');
