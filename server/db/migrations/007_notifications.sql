-- A compact key for the user in recipient lists.
ALTER TABLE users ADD COLUMN recipient_number integer GENERATED ALWAYS AS IDENTITY;

-- One token for each phone, which its sign-out erases.
ALTER TABLE sessions ADD COLUMN push_token text;

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Copied from users, so that selecting recipients reads this table alone.
  recipient_number integer NOT NULL,
  -- The saved position. Each change overwrites it.
  lat double precision,
  lng double precision,
  is_pinned boolean NOT NULL DEFAULT false,
  muted_types text[] NOT NULL DEFAULT '{}',
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON notification_settings USING gist (point(lng, lat));

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL for a report or an offer, which is stored once for all of its recipients.
  user_id uuid REFERENCES users,
  type text NOT NULL CHECK (type IN ('report', 'offer', 'handoff', 'booking', 'hosting', 'account')),
  ref_id uuid NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((user_id IS NULL) = (type IN ('report', 'offer')))
);
CREATE INDEX ON notifications (user_id) WHERE user_id IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (ref_id) WHERE user_id IS NULL;

-- The recipients of a report or an offer, split into shards by recipient number. A fan-out writes
-- at most one row for each shard however many users are in range, and an inbox reads one shard.
CREATE TABLE notification_recipients (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  -- Copied from notifications, so that an inbox reads its shard from the newest row and stops early.
  notification_sequence bigint NOT NULL,
  shard integer NOT NULL,
  recipient_numbers integer[] NOT NULL,
  PRIMARY KEY (notification_id, shard)
);
CREATE INDEX ON notification_recipients (shard, notification_sequence);

CREATE TABLE notification_reads (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (user_id, notification_id)
);
CREATE INDEX ON notification_reads (notification_id);
