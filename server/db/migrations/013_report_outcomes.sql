-- The count is on the report, so that erasing a user's outcomes does not bring a pin back.
ALTER TABLE reports
  ADD outcome_count integer NOT NULL DEFAULT 0,
  ADD CHECK (outcome_count <= coalesce(spaces, 1));

-- "Parked here" and "Already taken" give the same row, which does not reveal where a car is parked.
CREATE TABLE report_outcomes (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, user_id)
);
CREATE INDEX ON report_outcomes (user_id, created_at);
