-- Up Migration

-- Holds superseded anchors only. The current one is accounts.anchor, and never expires.
DELETE FROM anchors USING accounts
  WHERE account_id = id AND anchors.anchor = accounts.anchor;
ALTER TABLE anchors ADD expires_at timestamptz NOT NULL DEFAULT now() + interval '730 days';
ALTER TABLE anchors ALTER expires_at DROP DEFAULT;
CREATE INDEX ON anchors (expires_at);

ALTER TABLE refresh_tokens ADD expires_at timestamptz NOT NULL DEFAULT now() + interval '180 days';
ALTER TABLE refresh_tokens ALTER expires_at DROP DEFAULT;
CREATE INDEX ON refresh_tokens (expires_at);
