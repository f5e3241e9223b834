-- Dev servers that start together would otherwise race to create the schema.
SELECT pg_advisory_xact_lock(hashtext('fake_processor'));

CREATE SCHEMA IF NOT EXISTS fake_processor;

CREATE TABLE IF NOT EXISTS fake_processor.checkouts (
  id text PRIMARY KEY DEFAULT 'checkout_' || gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  booking_id text NOT NULL,
  amount_cents bigint NOT NULL,
  currency text NOT NULL,
  description text NOT NULL,
  return_url text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_close_requested boolean NOT NULL DEFAULT false,
  failure_reason text,
  payment_id text UNIQUE,
  paid_cents bigint,
  paid_at timestamptz
);
CREATE INDEX IF NOT EXISTS checkouts_booking_id ON fake_processor.checkouts (booking_id);

CREATE TABLE IF NOT EXISTS fake_processor.idempotency_keys (
  reference text PRIMARY KEY,
  record_id text NOT NULL DEFAULT gen_random_uuid(),
  expires_at timestamptz NOT NULL
);

CREATE TABLE IF NOT EXISTS fake_processor.refunds (
  id text PRIMARY KEY,
  reference text NOT NULL,
  payment_id text NOT NULL REFERENCES fake_processor.checkouts (payment_id),
  amount_cents bigint NOT NULL CHECK (amount_cents > 0)
);

CREATE TABLE IF NOT EXISTS fake_processor.accounts (
  id text PRIMARY KEY DEFAULT 'account_' || gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  link_token text UNIQUE,
  return_url text NOT NULL,
  is_ready boolean NOT NULL DEFAULT false
);

CREATE TABLE IF NOT EXISTS fake_processor.transfers (
  id text PRIMARY KEY,
  reference text NOT NULL,
  account_id text NOT NULL REFERENCES fake_processor.accounts,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0)
);

CREATE TABLE IF NOT EXISTS fake_processor.faults (
  method text PRIMARY KEY,
  fault text NOT NULL
);
