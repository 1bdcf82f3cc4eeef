/**
 * Migration N takes the database from `user_version` N - 1 to N. A released migration never
 * changes: append a new one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE stores (
    id TEXT PRIMARY KEY,
    source_id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    prefecture_code INTEGER NOT NULL CHECK (prefecture_code BETWEEN 1 AND 47),
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    official_url TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE visits (
    id TEXT PRIMARY KEY,
    store_id TEXT NOT NULL REFERENCES stores (id),
    visited_at TEXT NOT NULL,
    -- The day in Japan time.
    visited_on TEXT NOT NULL GENERATED ALWAYS AS (date(visited_at, '+9 hours')) STORED,
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
    comment TEXT NOT NULL CHECK (length(comment) <= 500),
    -- getSearchKey(comment)
    comment_key TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('checkin', 'manual')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    -- When this device last wrote the row. An import keeps the file's updated_at.
    stored_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX visits_by_time ON visits (visited_at, id, store_id, comment_key);
  CREATE INDEX visits_by_store ON visits (store_id, visited_at, id);
  CREATE INDEX visits_by_day ON visits (visited_on, store_id);
  CREATE INDEX visits_by_stored_at ON visits (stored_at);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    local_uri TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 3),
    UNIQUE (visit_id, sort_order)
  ) STRICT;

  CREATE TABLE catalog_sync (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_sync_at TEXT,
    store_count INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL DEFAULT 'idle' CHECK (status IN ('idle', 'running', 'failed')),
    error TEXT,
    error_code TEXT,
    added_count INTEGER NOT NULL DEFAULT 0,
    closed_count INTEGER NOT NULL DEFAULT 0,
    rejected_count INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  INSERT INTO catalog_sync (id) VALUES (1);

  CREATE TABLE visit_draft (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT;

  CREATE TABLE pending_file_deletions (photo_id TEXT PRIMARY KEY) STRICT;
  `,
];
