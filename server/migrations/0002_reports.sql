-- Up Migration

CREATE TABLE questionnaires (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Includes the wording that the user saw, so editing a question does not alter stored reports.
  answers jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX questionnaires_user_id_index ON questionnaires (user_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  questionnaire_id uuid NOT NULL UNIQUE REFERENCES questionnaires ON DELETE CASCADE,
  mode text NOT NULL CHECK (mode IN ('photo', 'answersOnly')),
  status text NOT NULL CHECK (status IN ('draft', 'processing', 'ready', 'failed')),
  skip_unusable_photos boolean NOT NULL DEFAULT false,
  -- The slot and reason of each photo that generation rejected and the user has not replaced.
  rejected_photos jsonb NOT NULL DEFAULT '[]',
  content jsonb,
  failure_code text,
  period_month text,
  created_at timestamptz NOT NULL,
  queued_at timestamptz,
  ready_at timestamptz,
  CHECK ((status = 'ready') = (num_nulls(content, period_month, ready_at) = 0)),
  CHECK ((status = 'failed') = (failure_code IS NOT NULL))
);
CREATE INDEX reports_user_id_index ON reports (user_id);
CREATE INDEX reports_processing_index ON reports (queued_at) WHERE status = 'processing';
CREATE UNIQUE INDEX reports_allowance_index ON reports (user_id, period_month)
  WHERE status = 'ready';

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No cascade: a row is deleted explicitly, after its object.
  report_id uuid NOT NULL REFERENCES reports,
  slot text NOT NULL CHECK (slot IN ('front', 'upper', 'lower')),
  storage_key text NOT NULL,
  -- False from the insert until the object is completely written.
  is_stored boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL,
  purge_after timestamptz NOT NULL,
  UNIQUE (report_id, slot)
);
CREATE INDEX photos_purge_after_index ON photos (purge_after);
