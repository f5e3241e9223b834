CREATE TABLE points_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  delta integer NOT NULL,
  reason text NOT NULL CHECK (reason IN (
    'report', 'offer_completed', 'listing_verified', 'parking_info',
    'accept_escrow', 'escrow_release', 'escrow_refund', 'escrow_forfeit',
    'rental_discount', 'rental_refund', 'voucher', 'adjustment'
  )),
  ref_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (ref_id, reason, user_id)
);
CREATE INDEX ON points_entries (user_id, sequence);
CREATE INDEX ON points_entries (user_id, reason, created_at);

CREATE UNIQUE INDEX points_entries_one_escrow_settlement ON points_entries (ref_id)
  WHERE reason IN ('escrow_release', 'escrow_refund', 'escrow_forfeit');
