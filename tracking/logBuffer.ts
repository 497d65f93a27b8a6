import {takeRight} from 'es-toolkit/array/takeRight';
import type {FixOutcome} from '../counting/processFix';
import type {Database} from '../database/connection';
import {deleteLogEntries, listLogEntries} from '../database/gpsLogRepository';
import type {Fix} from '../models/fix';
import type {GpsLogEntry} from '../models/gpsLog';
import type {Clock} from '../services/Clock';
import type {ActiveOperation} from './activeOperation';
import {passesDistanceFilter} from './distanceFilter';

/** Bounds the memory, and the size of a retry, while writes fail. */
const MAX_BUFFERED_ENTRY_COUNT = 500;

const NO_MEASUREMENTS = {
  lat: null,
  lon: null,
  accuracyM: null,
  speedMs: null,
  distanceM: null,
  rejected: null,
};

interface ProcessedFix {
  fix: Fix;
  outcome: FixOutcome;
}

function toFiniteOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

export type LogBuffer = ReturnType<typeof createLogBuffer>;

/** Holds the Diagnostics log's new entries until the next commit. */
export function createLogBuffer(database: Database, clock: Clock) {
  let entries: GpsLogEntry[] = [];
  let lastId = 0;
  let lastLoggedFix: Fix | undefined;
  /** The latest accepted fix, if the distance filter left it out. */
  let skippedFix: ProcessedFix | null = null;

  function appendEntry(
    {record, counting}: ActiveOperation,
    fields: Omit<GpsLogEntry, 'id' | 'operationId' | 'profile'>,
  ) {
    lastId += 1;
    const entry = {
      ...fields,
      id: lastId,
      operationId: record.operation.id,
      profile: counting.profile,
    };
    entries = takeRight([...entries, entry], MAX_BUFFERED_ENTRY_COUNT);
  }

  function appendFixEntry(
    active: ActiveOperation,
    {fix, outcome: {rejection, distanceM}}: ProcessedFix,
  ) {
    appendEntry(active, {
      type: 'fix',
      lat: toFiniteOrNull(fix.lat),
      lon: toFiniteOrNull(fix.lon),
      accuracyM: toFiniteOrNull(fix.accuracyM),
      speedMs: toFiniteOrNull(fix.speedMs),
      distanceM,
      rejected: rejection,
      at: toFiniteOrNull(fix.at) ?? clock.now(),
    });
  }

  function appendFix(active: ActiveOperation, fix: Fix, outcome: FixOutcome) {
    const {rejection, sideChange} = outcome;
    const {profile} = active.counting;
    if (rejection || sideChange) {
      // A replay of the log needs the preceding fix to reach the same outcome.
      if (skippedFix) {
        appendFixEntry(active, skippedFix);
      }
    } else if (!passesDistanceFilter(fix, lastLoggedFix, profile)) {
      skippedFix = {fix, outcome};
      return;
    }
    appendFixEntry(active, {fix, outcome});
    lastLoggedFix = rejection ? lastLoggedFix : fix;
    skippedFix = null;
  }

  function resetDistanceFilter() {
    lastLoggedFix = undefined;
    skippedFix = null;
  }

  return {
    appendFix,
    appendRestart(active: ActiveOperation) {
      appendEntry(active, {
        ...NO_MEASUREMENTS,
        type: 'restart',
        at: clock.now(),
      });
    },
    async initialize() {
      const [lastEntry] = await listLogEntries(database, 1);
      lastId = lastEntry?.id ?? 0;
    },
    resetDistanceFilter,
    getBufferedEntries: () => entries,
    markCommitted() {
      entries = [];
    },
    /** Returns the latest entries, buffered or stored, newest first. */
    async readEntries(limit: number) {
      const storedEntries = await listLogEntries(database, limit);
      return [...entries].reverse().concat(storedEntries).slice(0, limit);
    },
    async deleteEntries() {
      await deleteLogEntries(database);
      entries = [];
      resetDistanceFilter();
    },
  };
}
