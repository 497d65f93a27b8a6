import type {Database} from '../database/connection';
import type {Fix, SamplingProfile} from '../models/fix';
import type {GpsLogEntry} from '../models/gpsLog';
import type {OperationSetup} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {PermissionState} from '../models/permissions';
import type {Coordinates, Side, Zone} from '../models/zone';
import type {Services} from '../services/Services';
import type {Localization} from '../utils/localization';

export type TrackerServices = Pick<
  Services,
  | 'backgroundTimer'
  | 'clock'
  | 'feedbackPlayer'
  | 'locationSource'
  | 'notificationService'
  | 'permissionService'
>;

export interface TrackerDependencies {
  services: TrackerServices;
  database: Database;
  getLocalization: () => Localization;
}

/** The active operation. It does not change with an ordinary fix. */
export interface LiveOperation {
  record: OperationRecord;
  zone: Zone;
  side: Side;
  profile: SamplingProfile;
  /** A write failed; `record` is ahead of the database until a retry succeeds. */
  hasStorageFailure: boolean;
  /** The location source failed to start, or the watchdog timeout expired. */
  hasLocationFailure: boolean;
}

export interface LivePosition {
  /** The latest fix with valid coordinates, whatever its accuracy. */
  fix: Fix;
  /** Distance to the zone centre; null without an active operation. */
  distanceM: number | null;
  /** Recent accepted positions, thinned by the distance filter. */
  trail: Coordinates[];
}

export interface TrackerListener {
  onOperationChange(liveOperation: LiveOperation | null): void;
  /** Called per fix, and only while `watchPosition` has a subscriber. */
  onPositionChange(position: LivePosition): void;
  onPermissionsChange(permissions: PermissionState): void;
  /** The tracker started, ended or reopened an operation, or edited an ended one. */
  onRecordsChange(): void;
}

export interface FieldChange {
  farmId: string | null;
  fieldId: string | null;
  /** The field that gets the load on board; null if the vehicle is empty. */
  loadOnBoard: 'finished_field' | 'next_field' | null;
}

/** Runs the active operation. Commands and fixes share one serial queue. */
export interface Tracker {
  /** Resumes the stored active operation, or stops the location source. */
  initialize(): Promise<void>;
  /** Resolves with the id of the new operation. */
  startOperation(setup: OperationSetup): Promise<string>;
  /** Stores the warnings and the certain findings. Resolves with the id. */
  endOperation(): Promise<string>;
  /** Reactivates an ended operation that has not been saved. */
  continueOperation(operationId: string): Promise<void>;
  /** Ends the operation and starts the next. Resolves with the ended id. */
  changeField(change: FieldChange): Promise<string>;
  changeZone(zone: Zone): Promise<void>;
  addLoad(): Promise<void>;
  undoLastLoad(): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  /** Applies or reverses a finding of the active operation. */
  resolveFinding(findingKey: string, isApplied: boolean): Promise<void>;
  /** Rereads the permissions, and suspends or resumes counting to match. */
  refreshPermissions(): Promise<void>;
  /** Keeps positions coming until the returned function is called. */
  watchPosition(): () => void;
  /** Returns the latest entries, buffered ones included, newest first. */
  readLog(limit: number): Promise<GpsLogEntry[]>;
  clearLog(): Promise<void>;
  /** Gives the tone, vibration and notification of a count. Rejects if one fails. */
  testFeedback(): Promise<void>;
}
