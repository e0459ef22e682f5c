-- Up Migration

CREATE TABLE match_criteria (
  report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
  -- A copy of the confirmed place, so that a later gazetteer import cannot move or remove it.
  place_id text NOT NULL,
  label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  confirmed_at timestamptz NOT NULL,
  priority text NOT NULL CHECK (priority IN ('nhs', 'distance', 'rating', 'treatment')),
  treatment text,
  CHECK ((priority = 'treatment') = (treatment IS NOT NULL))
);
