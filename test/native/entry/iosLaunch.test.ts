import {screen} from '@testing-library/react-native';
import {emitLocation} from '../mocks/geolocation';
import {
  countLoudTones,
  driveVehicle,
  listNotificationTitles,
  mountRoot,
  readStoredOperation,
  startProcess,
  storeActiveOperation,
} from './phoneProcess';

test("index.js counts a load from the library's location events", async () => {
  await storeActiveOperation();
  startProcess('ios');
  await mountRoot();

  await driveVehicle(0, 100, emitLocation);

  expect(await readStoredOperation()).toMatchObject({autoCount: 1});
  expect(screen.getByText('1')).toBeOnTheScreen();
  expect(countLoudTones()).toBe(1);
  expect(listNotificationTitles('load')).toEqual([
    expect.stringMatching(/^Load #1 – \d\d:\d\d$/),
  ]);
});
