import {millisecondsInHour} from 'date-fns/constants';
import {noop} from 'es-toolkit/function';
import {saveVehicles} from '../../database/vehicleRepository';
import type {Fix} from '../../models/fix';
import type {OperationMode} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import type {Zone} from '../../models/zone';
import {buildLocalization, buildSetup, buildVehicle} from '../../test/builders';
import {createTracker} from '../../tracking/createTracker';
import {saveReview} from '../../tracking/operationEdits';
import {readEndedRecord} from '../../tracking/storedRecords';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryDatabase} from '../fakes/createMemoryDatabase';
import {FakeClock} from '../fakes/FakeClock';

/** A shared log can span weeks, and every timer tick of those would take minutes. */
const MAX_TICKED_GAP_MS = 2 * millisecondsInHour;

export interface Replay {
  fixes: Fix[];
  zone: Zone;
  mode: OperationMode;
}

/**
 * Runs one operation through the real tracker on a virtual clock in UTC, from
 * the first fix to the last, and saves it as End Review proposes.
 */
export async function replayTrace({
  fixes,
  zone,
  mode,
}: Replay): Promise<OperationRecord> {
  const {database, sqlDatabase} = await createMemoryDatabase();
  const clock = new FakeClock(fixes[0]?.at, 0);
  const services = createFakeServices(sqlDatabase, clock);
  const localization = buildLocalization();
  const tracker = createTracker(
    {services, database, getLocalization: () => localization},
    {
      onOperationChange: noop,
      onPositionChange: noop,
      onPermissionsChange: noop,
      onRecordsChange: noop,
    },
  );

  try {
    await saveVehicles(database, [buildVehicle()]);
    await tracker.initialize();
    const operationId = await tracker.startOperation(buildSetup({zone, mode}));
    for (const fix of fixes) {
      clock.setTime(Math.max(clock.now(), fix.at - MAX_TICKED_GAP_MS));
      await services.locationSource.replayFixes([fix]);
    }
    await tracker.endOperation();

    const {operation} = await readEndedRecord(database, operationId);
    await saveReview({database, clock, localization}, operationId, {
      finalCount: operation.finalCount,
      reason: '',
    });
    return await readEndedRecord(database, operationId);
  } finally {
    sqlDatabase.connection.close();
  }
}
