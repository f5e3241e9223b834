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

CREATE INDEX users_suspended ON users (suspended_at) WHERE suspended_at IS NOT NULL;

-- Lifting a host's suspension brings back only the listings that it took down.
ALTER TABLE listings ADD suspension_cause text CHECK (suspension_cause IN ('listing', 'host'));
CREATE INDEX listings_suspended ON listings (sequence) WHERE suspended_at IS NOT NULL;

-- Holds a deleted account's subject until the identity provider has deleted its user.
CREATE TABLE identity_deletions (
  user_id uuid PRIMARY KEY REFERENCES users,
  auth_subject text NOT NULL
);

-- The photos of anonymised Parking Info outlive their uploader's account.
ALTER TABLE photos ALTER user_id DROP NOT NULL;
