import {startOfDay} from 'date-fns';
import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {noop} from 'es-toolkit/function';
import {saveFarms} from '../../database/farmRepository';
import {saveFields} from '../../database/fieldRepository';
import {findVehicle, saveVehicles} from '../../database/vehicleRepository';
import {findById, type MasterData} from '../../models/masterData';
import {getDefaultDetails} from '../../models/operationDefaults';
import {createTracker} from '../../tracking/createTracker';
import {saveReview, type EditContext} from '../../tracking/operationEdits';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import type {FakeSqlDatabase} from '../fakes/FakeSqlDatabase';
import {simulateRoute} from '../simulator/simulateRoute';
import {SAMPLE_ZONE} from './sampleMasterData';

const SAMPLE_JOBS = [
  {
    daysAgo: 33,
    startHour: 8,
    vehicleId: 'tanker',
    fieldId: 'orchard',
    loadCount: 7,
  },
  {
    daysAgo: 6,
    startHour: 7,
    vehicleId: 'wagon',
    fieldId: 'top-field',
    loadCount: 11,
  },
  {
    daysAgo: 5,
    startHour: 9,
    vehicleId: 'wagon',
    fieldId: 'top-field',
    loadCount: 16,
  },
  {
    daysAgo: 2,
    startHour: 6,
    vehicleId: 'tanker',
    fieldId: 'river-flat',
    loadCount: 19,
  },
  {
    daysAgo: 1,
    startHour: 13,
    vehicleId: 'wagon',
    fieldId: 'orchard',
    loadCount: 9,
  },
  {
    daysAgo: 0,
    startHour: 4,
    vehicleId: 'tanker',
    fieldId: 'mill-meadow',
    loadCount: 11,
  },
  {
    daysAgo: 0,
    startHour: 8,
    vehicleId: 'tanker',
    fieldId: 'long-acre',
    loadCount: 13,
  },
];

const SILENT_LISTENER = {
  onOperationChange: noop,
  onPositionChange: noop,
  onPermissionsChange: noop,
  onRecordsChange: noop,
};

/** Drives past working days through a second tracker, unless they are stored already. */
export async function insertSampleData(
  context: EditContext,
  sqlDatabase: FakeSqlDatabase,
  masterData: MasterData,
) {
  const {database, localization} = context;
  if (await findVehicle(database, 'tanker')) {
    return;
  }
  await saveVehicles(database, masterData.vehicles);
  await saveFarms(database, masterData.farms);
  await saveFields(database, masterData.fields);

  // The last job ends before noon, so in the morning it belongs to yesterday.
  const lastDayAt = startOfDay(
    context.clock.now() - 12 * millisecondsInHour,
  ).getTime();
  const clock = new FakeClock(0, context.clock.getUtcOffsetMin(lastDayAt));
  const services = createFakeServices(sqlDatabase, clock);
  const tracker = createTracker(
    {services, database, getLocalization: () => localization},
    SILENT_LISTENER,
  );
  await tracker.initialize();

  for (const [seed, job] of SAMPLE_JOBS.entries()) {
    const details = getDefaultDetails(
      findById(masterData.vehicles, job.vehicleId)!,
      [],
    );
    const {id: fieldId, farmId} = findById(masterData.fields, job.fieldId)!;
    const {mode} = details;
    const material = localization.t(
      `operationForm.commonMaterials.${mode === 'spreading' ? 'cattleSlurry' : 'grass'}`,
    );
    const startAt =
      lastDayAt -
      job.daysAgo * millisecondsInDay +
      job.startHour * millisecondsInHour;

    clock.setTime(startAt);
    await tracker.startOperation({
      ...details,
      farmId,
      fieldId,
      material,
      driverName: 'Sam Carter',
      zone: SAMPLE_ZONE,
    });
    await services.locationSource.replaySampledFixes(
      simulateRoute({
        seed,
        zone: SAMPLE_ZONE,
        mode,
        startAt,
        loadCount: job.loadCount,
      }).fixes,
    );
    const operationId = await tracker.endOperation();
    await saveReview({...context, clock}, operationId, {
      finalCount: job.loadCount,
      reason: '',
    });
  }
  await tracker.clearLog();
}
