CREATE TABLE parking_info (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL once the author has deleted their account.
  user_id uuid REFERENCES users,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  category text NOT NULL CHECK (category IN ('sign', 'entrance', 'curb_rule', 'hidden_lot')),
  text text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  hidden boolean NOT NULL DEFAULT false
);
CREATE INDEX ON parking_info (user_id, sequence);

CREATE TABLE partners (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text NOT NULL,
  address text NOT NULL,
  points_cost integer NOT NULL CHECK (points_cost > 0),
  is_active boolean NOT NULL
);

CREATE TABLE voucher_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  partner_id uuid NOT NULL REFERENCES partners,
  code text NOT NULL,
  is_issued boolean NOT NULL DEFAULT false
);
-- Codes that differ only in case or spaces are one code to a cashier, so they are duplicates.
CREATE UNIQUE INDEX voucher_codes_no_duplicate
  ON voucher_codes (partner_id, upper(replace(code, ' ', '')));
CREATE INDEX ON voucher_codes (partner_id, id) WHERE NOT is_issued;

-- The partner's terms are copies, so that a later edit does not change what the user paid for.
CREATE TABLE partner_vouchers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL once the user has deleted their account.
  user_id uuid REFERENCES users,
  code_id bigint NOT NULL UNIQUE REFERENCES voucher_codes,
  partner_name text NOT NULL,
  description text NOT NULL,
  address text NOT NULL,
  points_cost integer NOT NULL,
  redeemed_at timestamptz NOT NULL
);
CREATE INDEX ON partner_vouchers (user_id, sequence);

CREATE TABLE badges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  badge_key text NOT NULL,
  unlocked_at timestamptz NOT NULL,
  UNIQUE (user_id, badge_key)
);

-- NULL for a user whom the leaderboard excludes.
ALTER TABLE users ADD COLUMN ranked_xp integer
  GENERATED ALWAYS AS (CASE WHEN suspended_at IS NULL AND deleted_at IS NULL THEN xp END) STORED;
CREATE INDEX users_leaderboard ON users (ranked_xp DESC, created_at) WHERE ranked_xp IS NOT NULL;

-- A histogram of ranked_xp at two bucket sizes. A rank is a sum of buckets, so its cost does not
-- grow with the number of users.
CREATE TABLE xp_histogram (
  bucket_size integer NOT NULL,
  bucket_index integer NOT NULL,
  user_count integer NOT NULL,
  PRIMARY KEY (bucket_size, bucket_index)
);

-- Changes that xp_histogram does not include yet. An award appends here because updating shared
-- buckets would make unrelated users' transactions block and deadlock each other.
CREATE TABLE xp_histogram_changes (
  sequence bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  xp integer NOT NULL,
  user_count_delta integer NOT NULL
);

CREATE FUNCTION record_xp_histogram_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A user with 0 XP is ahead of nobody, so the histogram omits them.
  INSERT INTO xp_histogram_changes (xp, user_count_delta)
  SELECT * FROM (VALUES (OLD.ranked_xp, -1), (NEW.ranked_xp, 1)) AS change (xp, user_count_delta)
  WHERE change.xp > 0 AND OLD.ranked_xp IS DISTINCT FROM NEW.ranked_xp;
  RETURN NULL;
END $$;

CREATE TRIGGER record_xp_histogram_change AFTER INSERT OR DELETE OR UPDATE OF ranked_xp ON users
  FOR EACH ROW EXECUTE FUNCTION record_xp_histogram_change();

-- The trigger's argument is the name of the job.
CREATE FUNCTION enqueue_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(TG_ARGV[0]);
  RETURN NULL;
END $$;

-- Merging by row count rather than by time bounds the rows that a rank query reads at any write rate.
CREATE TRIGGER enqueue_xp_histogram_merge AFTER INSERT ON xp_histogram_changes
  FOR EACH ROW WHEN (NEW.sequence % 500 = 0) EXECUTE FUNCTION enqueue_job('mergeXpHistogram');
