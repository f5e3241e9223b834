CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  listing_id uuid NOT NULL REFERENCES listings,
  host_id uuid NOT NULL REFERENCES users,
  driver_id uuid NOT NULL REFERENCES users CHECK (driver_id <> host_id),
  vehicle jsonb,
  status text NOT NULL CHECK (
    status IN ('pending_payment', 'confirmed', 'active', 'completed', 'cancelled', 'failed')
  ),
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start),
  -- Later than "end" only while an extension awaits payment.
  held_until timestamptz NOT NULL CHECK (held_until >= "end"),

  currency text NOT NULL,
  price_per_hour_cents integer NOT NULL,
  amount_cents bigint NOT NULL,
  discount_cents bigint NOT NULL CHECK (discount_cents BETWEEN 0 AND amount_cents),
  points_used integer NOT NULL CHECK (points_used >= 0),
  payment_intent_id text,

  -- The one charge that awaits payment: for the booking itself, or later for an extension.
  charge_id uuid,
  charge_cents bigint,
  payment_deadline timestamptz,

  created_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  cancelled_by text CHECK (cancelled_by IN ('driver', 'host', 'staff')),
  is_refunded boolean NOT NULL DEFAULT false,

  CHECK (num_nulls(charge_id, charge_cents, payment_deadline) IN (0, 3)),
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (listing_id WITH =, tstzrange(start, held_until) WITH &&)
    WHERE (status IN ('pending_payment', 'confirmed', 'active'))
);
CREATE INDEX bookings_held_slots ON bookings (listing_id, held_until, start)
  WHERE status IN ('pending_payment', 'confirmed', 'active');
CREATE INDEX ON bookings (driver_id, start);
CREATE INDEX ON bookings (host_id, start);

-- One row per hosted payment page. The id is the processor's.
CREATE TABLE checkouts (
  id text PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  charge_id uuid NOT NULL,
  url text NOT NULL,
  -- A payment is `accepted` if it settled its charge. Any other is `rejected` and refunded.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'accepted', 'rejected')),
  failure_reason text,
  payment_id text,
  paid_cents bigint CHECK ((paid_cents IS NOT NULL) = (status IN ('accepted', 'rejected'))),
  paid_currency text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON checkouts (booking_id);
CREATE UNIQUE INDEX checkouts_one_payment_per_charge ON checkouts (charge_id)
  WHERE status = 'accepted';

-- Shared by refunds and transfers, which staff page through as one list.
CREATE SEQUENCE outgoing_payment_sequence;

-- A refund always returns the whole payment of its checkout.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL DEFAULT nextval('outgoing_payment_sequence'),
  checkout_id text NOT NULL UNIQUE REFERENCES checkouts,
  -- Identifies the refund to the processor. Renewed only when the processor reports that it failed.
  reference uuid NOT NULL DEFAULT gen_random_uuid(),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded')),
  processor_refund_id text,
  failure_count integer NOT NULL DEFAULT 0,
  last_error text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (sequence) WHERE status = 'pending';

-- The host's earnings from one booking.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL DEFAULT nextval('outgoing_payment_sequence'),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  host_id uuid NOT NULL REFERENCES users,
  amount_cents bigint NOT NULL CHECK (amount_cents >= 0),
  due_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'cancelled')),
  hold_reason text CHECK (hold_reason IN ('dispute', 'approval', 'payout_setup')),
  is_approved boolean NOT NULL DEFAULT false,
  processor_transfer_id text,
  failure_count integer NOT NULL DEFAULT 0,
  last_error text
);
CREATE INDEX ON transfers (host_id, due_at);
CREATE INDEX ON transfers (sequence) WHERE status = 'pending';

CREATE TABLE payout_accounts (
  user_id uuid PRIMARY KEY REFERENCES users,
  account_id text NOT NULL UNIQUE,
  is_ready boolean NOT NULL DEFAULT false
);

CREATE TABLE disputes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
  reason text NOT NULL CHECK (reason IN ('occupied', 'blocked', 'not_as_described')),
  note text NOT NULL,
  photo_id uuid,
  decision_note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON disputes (sequence) WHERE status = 'open';
