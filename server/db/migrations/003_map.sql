CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the author has deleted their account.
  user_id uuid REFERENCES users,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  geohash text NOT NULL,
  type text NOT NULL CHECK (type IN ('empty', 'busy', 'full')),
  spaces integer CHECK (spaces BETWEEN 1 AND 20),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  hidden boolean NOT NULL DEFAULT false
);
CREATE INDEX ON reports (user_id);
CREATE INDEX ON reports (expires_at);

-- The public form of everything on the map, written in the same transaction as its entity.
-- The map read uses this table alone, so it cannot reach an exact position or a private field.
CREATE TABLE map_pins (
  id uuid PRIMARY KEY,
  layer text NOT NULL CHECK (layer IN ('reports', 'offers', 'listings', 'parkingInfo')),
  cell text COLLATE "C" NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  expires_at timestamptz NOT NULL,
  report_type text,
  excluded_user_ids uuid[],
  -- NULL for a report that counts toward its zone but has no pin.
  content json
);
CREATE INDEX ON map_pins (cell, expires_at);
CREATE INDEX ON map_pins (expires_at);
