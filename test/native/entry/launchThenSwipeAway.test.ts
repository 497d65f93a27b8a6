import {screen} from '@testing-library/react-native';
import {
  emitHeadlessEvent,
  emitHeadlessLocation,
  emitLocation,
} from '../mocks/geolocation';
import {
  countLoudTones,
  driveVehicle,
  mountRoot,
  readStoredOperation,
  startProcess,
  storeActiveOperation,
} from './phoneProcess';

test('a load counts once if the app is swiped away at the zone boundary', async () => {
  await storeActiveOperation();
  startProcess('android');
  await mountRoot();
  await driveVehicle(0, 55, emitLocation);

  await screen.unmountAsync();
  await emitHeadlessEvent({name: 'terminate', params: {}});
  await driveVehicle(55, 100, emitHeadlessLocation);

  expect(await readStoredOperation()).toMatchObject({autoCount: 1});
  expect(countLoudTones()).toBe(1);
});
