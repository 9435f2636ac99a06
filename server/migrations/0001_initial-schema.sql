-- Up Migration

CREATE TABLE libraries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- NULL after the key is revoked.
  key_hash bytea UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Content, stored once per library. Files and backups refer to it.
CREATE TABLE blobs (
  id uuid PRIMARY KEY,
  library_id uuid NOT NULL REFERENCES libraries,
  -- Both are NULL until the upload is complete, so no lookup finds a partial blob.
  sha256 text,
  size_bytes integer,
  -- The start of an upload, or the last time that a client offered the same content.
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (library_id, sha256)
);

CREATE TABLE blob_chunks (
  blob_id uuid NOT NULL REFERENCES blobs ON DELETE CASCADE,
  chunk_index integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (blob_id, chunk_index)
);
-- PDFs and EPUBs are already compressed.
ALTER TABLE blob_chunks ALTER COLUMN data SET STORAGE EXTERNAL;

CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  blob_id uuid NOT NULL UNIQUE REFERENCES blobs,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE backups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  library_id uuid NOT NULL REFERENCES libraries,
  device_id uuid NOT NULL,
  device_name text NOT NULL,
  document_count integer NOT NULL,
  set_list_count integer NOT NULL,
  manifest text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON backups (library_id, device_id, created_at);

CREATE TABLE backup_blobs (
  backup_id uuid NOT NULL REFERENCES backups ON DELETE CASCADE,
  blob_id uuid NOT NULL REFERENCES blobs,
  PRIMARY KEY (backup_id, blob_id)
);
CREATE INDEX ON backup_blobs (blob_id);

-- Down Migration

DROP TABLE backup_blobs, backups, files, blob_chunks, blobs, libraries;
