CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  make text NOT NULL,
  model text NOT NULL,
  colour text NOT NULL,
  plate_last3 text,
  is_default boolean NOT NULL DEFAULT false
);
CREATE INDEX ON vehicles (user_id);
CREATE UNIQUE INDEX vehicles_one_default ON vehicles (user_id) WHERE is_default;

CREATE TABLE switch_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'accepted', 'completed', 'cancelled', 'expired')),
  leaver_id uuid NOT NULL REFERENCES users,
  seeker_id uuid REFERENCES users CHECK (seeker_id <> leaver_id),
  -- The descriptions are copies, so the vehicle rows can change or be deleted during a handoff.
  vehicle_id uuid,
  vehicle jsonb,
  seeker_vehicle_id uuid,
  seeker_vehicle jsonb,
  lat double precision,
  lng double precision,
  approximate_lat double precision NOT NULL,
  approximate_lng double precision NOT NULL,
  note text NOT NULL DEFAULT '',
  escrow_points integer NOT NULL DEFAULT 0,
  seeker_progress jsonb,
  cancelled_by text CHECK (cancelled_by IN ('leaver', 'seeker')),
  created_at timestamptz NOT NULL,
  leave_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  accepted_at timestamptz,
  arrived_at timestamptz,
  confirmation_requested_at timestamptz,
  spot_gone_at timestamptz,
  ended_at timestamptz,
  CHECK ((ended_at IS NULL) = (status IN ('open', 'accepted'))),
  CONSTRAINT switch_offers_no_position_after_end
    CHECK (ended_at IS NULL OR num_nonnulls(lat, lng, seeker_progress) = 0)
);
CREATE INDEX ON switch_offers (leaver_id, ended_at);
CREATE INDEX ON switch_offers (seeker_id, ended_at);

-- One row per party of an open or accepted offer. The key allows one offer across both roles.
CREATE TABLE active_offer_parties (
  user_id uuid PRIMARY KEY REFERENCES users,
  offer_id uuid NOT NULL REFERENCES switch_offers
);

CREATE TABLE offer_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  offer_id uuid NOT NULL REFERENCES switch_offers,
  sender_id uuid NOT NULL REFERENCES users,
  code text NOT NULL CHECK (code IN ('on_way', 'here', 'leaving', 'cancel')),
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON offer_messages (offer_id);

CREATE TABLE offer_ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  offer_id uuid NOT NULL REFERENCES switch_offers,
  -- NULL once that user has deleted their account.
  rater_id uuid REFERENCES users,
  ratee_id uuid REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  UNIQUE (rater_id, offer_id)
);
CREATE INDEX ON offer_ratings (ratee_id) INCLUDE (stars);

CREATE TABLE user_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  target_type text NOT NULL CHECK (target_type IN ('offer', 'report', 'parking_info', 'listing')),
  target_id uuid NOT NULL,
  vehicle jsonb,
  created_at timestamptz NOT NULL,
  -- Unique per item, not per user: merging two blocks would reveal that two items share an author.
  UNIQUE (blocker_id, target_id)
);
CREATE INDEX ON user_blocks (blocked_id);
