export const loadReview = [
  `CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    arrival TEXT NOT NULL,
    departure TEXT,
    priorAutoCount INTEGER NOT NULL,
    longestStandstillMs INTEGER NOT NULL,
    standstillLat REAL NOT NULL,
    standstillLon REAL NOT NULL,
    minOffsetM REAL NOT NULL,
    maxExcursionOffsetM REAL NOT NULL
  )`,
  'CREATE INDEX visits_by_operation ON visits (operationId)',

  `CREATE TABLE tracking_gaps (
    id TEXT PRIMARY KEY NOT NULL,
    operationId TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    displacementM REAL
  )`,
  'CREATE INDEX tracking_gaps_by_operation ON tracking_gaps (operationId)',
];
