import type {GpsLogEntry} from '../models/gpsLog';
import {createMemoryDatabase} from '../dev/fakes/createMemoryDatabase';
import {buildRecord, START_AT} from '../test/builders';
import {seedDatabase} from '../test/seedDatabase';
import {appendLogEntries, listLogEntries} from './gpsLogRepository';
import {deleteOperation} from './operationRepository';

function buildLogEntry(id: number, operationId: string): GpsLogEntry {
  return {
    id,
    operationId,
    type: 'restart',
    lat: null,
    lon: null,
    accuracyM: null,
    speedMs: null,
    distanceM: null,
    profile: 'precise',
    rejected: null,
    at: START_AT,
  };
}

test('deleting an operation deletes only its own log entries', async () => {
  const {database} = await createMemoryDatabase();
  const records = ['deleted', 'kept'].map(id => buildRecord(1, {id}));
  const keptEntry = buildLogEntry(2, 'kept');
  await seedDatabase(database, {records});
  await appendLogEntries(database, [buildLogEntry(1, 'deleted'), keptEntry]);

  await deleteOperation(database, 'deleted');

  expect(await listLogEntries(database, 10)).toEqual([keptEntry]);
});
