-- Up Migration

-- Everything an account owns cascades from this row, which is also the lock
-- that its writers queue on.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  assistant_first_use_at timestamptz,
  version bigint NOT NULL DEFAULT 0,
  anchor text,
  record_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  digest text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- One signed-in device. Each rotation of its refresh token is a generation.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (account_id);

CREATE TABLE refresh_tokens (
  digest text PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (sign_in_id);
CREATE INDEX ON refresh_tokens (expires_at);

CREATE TABLE access_tokens (
  digest text PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  -- Repeats the sign-in's, which spares every request a join.
  account_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (sign_in_id);

CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  -- The record as it travels. Unlike jsonb, json is sent on without conversion.
  body json NOT NULL,
  bytes integer NOT NULL,
  -- Not a foreign key, as a child can arrive before its parent.
  parent_id uuid,
  -- Erasure counts from this, since a phone's clock may be wrong.
  written_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  erased boolean NOT NULL,
  PRIMARY KEY (account_id, id)
);
-- Every row meets the condition. It bars this index from lookups by id, for
-- which the planner picks it when its statistics have not seen the account.
CREATE INDEX ON records (account_id, version) WHERE version > 0;
CREATE INDEX ON records (account_id, parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON records (written_at) WHERE deleted;

-- Holds superseded anchors only. The current one is accounts.anchor, and never expires.
CREATE TABLE anchors (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  anchor text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, anchor)
);
CREATE INDEX ON anchors (expires_at);

CREATE TABLE photo_files (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  format text NOT NULL,
  bytes integer NOT NULL,
  PRIMARY KEY (account_id, id)
);

CREATE TABLE passes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  transaction_id text NOT NULL UNIQUE,
  purchased_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passes (account_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_counters (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
