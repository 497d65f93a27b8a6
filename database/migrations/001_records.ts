export const records = [
  `CREATE TABLE vehicles (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL CHECK (type IN
      ('slurry_tanker', 'forage_wagon', 'forage_harvester', 'trailer', 'other')),
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    plate TEXT NOT NULL,
    photoPath TEXT,
    capacityJson TEXT,
    priceJson TEXT,
    archivedAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,

  `CREATE TABLE farms (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    note TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,

  `CREATE TABLE fields (
    id TEXT PRIMARY KEY NOT NULL,
    farmId TEXT NOT NULL REFERENCES farms ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    areaHa REAL CHECK (areaHa > 0),
    note TEXT,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX fields_by_farm ON fields (farmId)',

  `CREATE TABLE operations (
    id TEXT PRIMARY KEY NOT NULL,
    vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE RESTRICT,
    farmId TEXT REFERENCES farms ON DELETE SET NULL,
    fieldId TEXT REFERENCES fields ON DELETE SET NULL,
    mode TEXT NOT NULL CHECK (mode IN ('spreading', 'harvesting')),
    centerLat REAL CHECK (centerLat BETWEEN -90 AND 90),
    centerLon REAL CHECK (centerLon BETWEEN -180 AND 180),
    radiusM INTEGER CHECK (radiusM BETWEEN 30 AND 150),
    status TEXT NOT NULL CHECK (status IN ('setup', 'active', 'ended')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK (endedAt >= startedAt),
    localDate TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
    pausedDurationMs INTEGER NOT NULL CHECK (pausedDurationMs >= 0),
    autoCount INTEGER NOT NULL CHECK (autoCount >= 0),
    finalCount INTEGER NOT NULL CHECK (finalCount >= 0),
    correctionReason TEXT CHECK (correctionReason <> ''),
    plausibilityJson TEXT NOT NULL,
    receivedFixCount INTEGER NOT NULL,
    rejectedFixCount INTEGER NOT NULL,
    watchdogRestarts INTEGER NOT NULL,
    capacityJson TEXT,
    material TEXT,
    driverName TEXT,
    targetJson TEXT,
    priceJson TEXT,
    savedAt INTEGER,
    billedAt INTEGER,
    updatedAt INTEGER NOT NULL,
    CHECK ((status = 'ended') = (endedAt IS NOT NULL)),
    CHECK (status = 'ended' OR radiusM IS NOT NULL),
    CHECK (finalCount = autoCount OR correctionReason IS NOT NULL)
  )`,
  `CREATE UNIQUE INDEX single_active_operation ON operations (status)
    WHERE status = 'active'`,
  'CREATE INDEX operations_by_date ON operations (localDate, startedAt)',
  'CREATE INDEX operations_by_farm ON operations (farmId, localDate, startedAt)',
  'CREATE INDEX operations_by_field ON operations (fieldId)',
  'CREATE INDEX operations_by_vehicle ON operations (vehicleId)',
  'CREATE INDEX operations_by_update ON operations (updatedAt)',
  `CREATE INDEX unbilled_operations ON operations (farmId, localDate, finalCount)
    WHERE status = 'ended' AND billedAt IS NULL`,

  `CREATE TABLE deleted_operations (
    id TEXT PRIMARY KEY NOT NULL,
    deletedAt INTEGER NOT NULL
  )`,

  `CREATE TABLE zone_events (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('enter', 'exit')),
    counted INTEGER NOT NULL CHECK (counted = (countNo IS NOT NULL)),
    countNo INTEGER CHECK (countNo > 0),
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    at INTEGER NOT NULL,
    UNIQUE (operationId, countNo)
  )`,

  `CREATE TABLE corrections (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('add', 'remove')),
    cause TEXT NOT NULL,
    zoneEventId TEXT REFERENCES zone_events ON DELETE CASCADE,
    visitId TEXT,
    loadAt INTEGER,
    findingKey TEXT,
    evidenceJson TEXT,
    note TEXT,
    createdAt INTEGER NOT NULL,
    revokedAt INTEGER,
    CHECK ((type = 'remove') = (zoneEventId IS NOT NULL))
  )`,
  'CREATE INDEX corrections_by_operation ON corrections (operationId)',
  'CREATE INDEX corrections_by_event ON corrections (zoneEventId)',
  `CREATE UNIQUE INDEX single_removal_per_event ON corrections (zoneEventId)
    WHERE revokedAt IS NULL`,

  `CREATE TABLE pauses (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER CHECK (endedAt >= startedAt)
  )`,
  'CREATE INDEX pauses_by_operation ON pauses (operationId)',

  `CREATE TABLE zone_changes (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    previousZoneJson TEXT NOT NULL,
    zoneJson TEXT NOT NULL,
    at INTEGER NOT NULL
  )`,
  'CREATE INDEX zone_changes_by_operation ON zone_changes (operationId)',

  `CREATE TABLE gps_log (
    id INTEGER PRIMARY KEY,
    operationId TEXT,
    type TEXT NOT NULL CHECK (type IN ('fix', 'restart')),
    lat REAL,
    lon REAL,
    accuracyM REAL,
    speedMs REAL,
    distanceM REAL,
    profile TEXT NOT NULL CHECK (profile IN ('precise', 'saver')),
    rejected TEXT,
    at INTEGER NOT NULL
  )`,
  'CREATE INDEX gps_log_by_operation ON gps_log (operationId)',
  // With a foreign key instead, SQLite would clear the log row by row.
  `CREATE TRIGGER delete_operation_log AFTER DELETE ON operations BEGIN
    DELETE FROM gps_log WHERE operationId = OLD.id;
  END`,

  `CREATE TABLE tracker_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    activeOperationId TEXT REFERENCES operations ON DELETE RESTRICT,
    lastSide TEXT NOT NULL DEFAULT 'unknown'
      CHECK (lastSide IN ('inside', 'outside', 'unknown')),
    lastFixAt INTEGER NOT NULL DEFAULT 0,
    lastCountAt INTEGER,
    hasPendingRemoval INTEGER NOT NULL DEFAULT 0 CHECK (hasPendingRemoval IN (0, 1)),
    watchdogRestarts INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO tracker_state (id) VALUES (1)',
];
