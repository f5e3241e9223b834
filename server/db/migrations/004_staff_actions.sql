CREATE TABLE staff_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  staff_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON staff_actions (target_id);
