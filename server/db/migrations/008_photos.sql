-- The image files are under DATA_DIRECTORY, named by id.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The listing or Parking Info item that shows the photo. NULL until the photo is attached.
  entity_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (user_id, entity_id);
CREATE INDEX ON photos (entity_id);
