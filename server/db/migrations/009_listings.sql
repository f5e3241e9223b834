CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Renewed at each submission, so that it orders the verification queue.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  host_id uuid NOT NULL REFERENCES users,

  -- Public.
  title text NOT NULL,
  street_name text NOT NULL DEFAULT '',
  rules text NOT NULL DEFAULT '',
  approximate_lat double precision,
  approximate_lng double precision,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  price_per_hour_cents integer NOT NULL CHECK (price_per_hour_cents > 0),
  currency text NOT NULL,
  time_zone text NOT NULL,
  availability jsonb NOT NULL,
  -- Calendar dates (YYYY-MM-DD) in time_zone.
  blocked_dates text[] NOT NULL DEFAULT '{}',

  -- For the host, staff and a driver who has paid.
  address text,
  lat double precision,
  lng double precision,
  instructions text,

  status text NOT NULL CHECK (status IN ('pending_verification', 'verified', 'rejected', 'paused')),
  -- Outlasts a resubmission, so that verification does not publish a listing that its host paused.
  is_paused boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 1,
  rejection_reason text,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz NOT NULL,
  first_verified_at timestamptz,
  suspended_at timestamptz,
  -- An erased listing keeps its row, without personal data, because bookings refer to it.
  erased_at timestamptz,
  is_published boolean NOT NULL GENERATED ALWAYS AS (
    status = 'verified' AND suspended_at IS NULL AND erased_at IS NULL
  ) STORED,
  CHECK (
    num_nulls(address, lat, lng, approximate_lat, approximate_lng, instructions)
      = CASE WHEN erased_at IS NULL THEN 0 ELSE 6 END
  )
);
CREATE INDEX ON listings (host_id);
CREATE INDEX listings_verification_queue ON listings (sequence)
  WHERE status = 'pending_verification';
CREATE INDEX listings_published_position ON listings
  USING gist (point(approximate_lng, approximate_lat)) WHERE is_published;
CREATE INDEX listings_exact_position ON listings USING gist (point(lng, lat));
