import type {SqlDriver, Statement} from '../ports';
import {queryRow} from './sql';

/** Forward only: entry N takes a database from version N to N + 1. Never edit a released entry. */
const MIGRATIONS: readonly string[][] = [
  [
    'CREATE TABLE migrations (version INTEGER PRIMARY KEY)',
    `CREATE TABLE records (
      id TEXT NOT NULL PRIMARY KEY,
      type TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      parent_id TEXT,
      data TEXT NOT NULL,
      at TEXT NOT NULL
    )`,
    'CREATE INDEX records_by_type ON records (type, deleted)',
    'CREATE INDEX records_by_parent ON records (parent_id) WHERE parent_id IS NOT NULL',
    `CREATE VIEW live_records AS
      SELECT * FROM records AS child
      WHERE deleted = 0 AND (
        parent_id IS NULL OR
        EXISTS (SELECT 1 FROM records WHERE id = child.parent_id AND deleted = 0)
      )`,
    `CREATE TABLE outbox (
      revision INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      refusal_code TEXT,
      refusal_field TEXT
    )`,
    `CREATE TABLE local_values (
      key TEXT NOT NULL PRIMARY KEY,
      value TEXT NOT NULL
    )`,
    `CREATE TABLE photo_files (
      id TEXT NOT NULL PRIMARY KEY,
      upload_state TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0,
      retry_at INTEGER NOT NULL DEFAULT 0,
      hidden_since INTEGER
    )`,
    "CREATE INDEX photo_files_unsent ON photo_files (attempts) WHERE upload_state <> 'uploaded'",

    `CREATE TABLE dives (
      id TEXT NOT NULL PRIMARY KEY,
      date TEXT NOT NULL,
      day_order INTEGER NOT NULL,
      day_position INTEGER NOT NULL,
      entry_time TEXT,
      max_depth_m REAL NOT NULL,
      bottom_time_min INTEGER NOT NULL,
      water_temp_c REAL,
      water_type TEXT,
      suit_type TEXT,
      suit_thickness_mm REAL,
      lead_kg REAL,
      lead_feel TEXT,
      tank_material TEXT,
      tank_litres REAL,
      comfort TEXT,
      site TEXT,
      location TEXT,
      buddy TEXT,
      search_text TEXT NOT NULL
    )`,
    'CREATE INDEX dives_in_order ON dives (date, day_order, bottom_time_min, max_depth_m)',
    'CREATE INDEX dives_by_temperature ON dives (water_temp_c, suit_type, suit_thickness_mm, comfort, date, day_order)',
    'CREATE INDEX dives_by_lead ON dives (suit_type, suit_thickness_mm, lead_kg, comfort, date, day_order) WHERE lead_kg IS NOT NULL',
    `CREATE TABLE dive_labels (
      dive_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      folded TEXT NOT NULL,
      label TEXT NOT NULL,
      date TEXT NOT NULL,
      PRIMARY KEY (dive_id, kind, folded)
    ) WITHOUT ROWID`,
    'CREATE INDEX dive_labels_by_name ON dive_labels (kind, folded, date, label)',
  ],
];

/** Only reads, so that a current database opens on a full disk too. */
async function readVersion(driver: SqlDriver): Promise<number> {
  const tables = await driver.query(
    "SELECT name FROM sqlite_master WHERE name = 'migrations'",
  );
  if (tables.length === 0) {
    return 0;
  }
  const {version} = await queryRow<{version: number}>(
    driver,
    'SELECT MAX(version) AS version FROM migrations',
  );
  return version;
}

export async function migrate(driver: SqlDriver): Promise<void> {
  const version = await readVersion(driver);
  if (version > MIGRATIONS.length) {
    throw new Error(
      `The database is version ${version}, from a newer Leadline.`,
    );
  }
  for (const [index, steps] of MIGRATIONS.slice(version).entries()) {
    await driver.batch([
      ...steps.map((sql): Statement => [sql]),
      ['INSERT INTO migrations (version) VALUES (?)', [version + index + 1]],
    ]);
  }
}
