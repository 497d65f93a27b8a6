import {
  emitHeadlessEvent,
  emitHeadlessLocation,
  emitLocation,
  geolocation,
  sdkState,
} from '../mocks/geolocation';
import {vibratorModule} from '../mocks/kotlinModules';
import {
  countLoudTones,
  driveVehicle,
  listNotificationTitles,
  mountRoot,
  readStoredOperation,
  startProcess,
  storeActiveOperation,
} from './phoneProcess';

test('counting resumes after a reboot, and opening the app counts no load twice', async () => {
  await storeActiveOperation();
  sdkState.enabled = true;
  startProcess('android');

  await emitHeadlessEvent({name: 'boot', params: {}});
  await driveVehicle(0, 300, emitHeadlessLocation);

  expect(geolocation.ready).not.toHaveBeenCalled();
  expect(await readStoredOperation()).toMatchObject({autoCount: 1});
  expect(listNotificationTitles('status').at(-1)).toContain('1 load');

  // The app opens just before the next exit, and both paths deliver each fix.
  await driveVehicle(300, 0, emitHeadlessLocation);
  await driveVehicle(0, 55, emitHeadlessLocation);
  await mountRoot();
  await driveVehicle(55, 300, async location => {
    emitLocation(location);
    await emitHeadlessLocation(location);
  });

  expect(await readStoredOperation()).toMatchObject({autoCount: 2});
  expect(countLoudTones()).toBe(2);
  expect(vibratorModule.vibrate).toHaveBeenCalledTimes(2);
});
