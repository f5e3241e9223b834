-- The image files are under DATA_DIRECTORY, named by id.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (user_id);

CREATE TABLE photo_attachments (
  -- The listing, Parking Info item or dispute that shows the photo.
  entity_id uuid NOT NULL,
  photo_id uuid NOT NULL REFERENCES photos,
  PRIMARY KEY (entity_id, photo_id)
);
CREATE INDEX ON photo_attachments (photo_id);
