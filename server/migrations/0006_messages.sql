-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE booking_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  practice_id text NOT NULL REFERENCES practices,
  report_id uuid REFERENCES reports ON DELETE CASCADE,
  note text NOT NULL,
  include_summary boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  created_at timestamptz NOT NULL,
  -- Equal to created_at until the request is resent.
  queued_at timestamptz NOT NULL,
  next_request_at timestamptz NOT NULL,
  sent_at timestamptz,
  CHECK ((status = 'sent') = (sent_at IS NOT NULL)),
  CONSTRAINT booking_requests_duplicate_window EXCLUDE USING gist (
    user_id WITH =,
    practice_id WITH =,
    tstzrange(queued_at, next_request_at) WITH &&
  ) WHERE (status <> 'failed')
);
CREATE INDEX booking_requests_user_id_index ON booking_requests (user_id, queued_at);
CREATE INDEX booking_requests_report_id_index ON booking_requests (report_id);
CREATE INDEX booking_requests_queued_index ON booking_requests (queued_at) WHERE status = 'queued';

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('feedback', 'contact')),
  body text NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX feedback_user_id_index ON feedback (user_id);
