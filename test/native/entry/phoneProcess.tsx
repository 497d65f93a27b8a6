// index.js runs once per module registry, so each test file is one process.
import '../mockNativeLibraries';
import {act, renderAsync} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import type {Location} from 'react-native-background-geolocation';
import type {NotificationKind} from '../../../services/NotificationService';
import {SECOND_MS, START_AT} from '../../builders';
import {startTestOperation} from '../../createTestTracker';
import {buildFix, listDriveDistances} from '../../fixBuilders';
import {asyncStorage} from '../mocks/device';
import {buildLocation} from '../mocks/geolocation';
import {getLastCall} from '../mocks/mockFunction';
import {notifee} from '../mocks/notifee';
import {soundPlayer} from '../mocks/sound';
import {getDatabaseFile, replaceDatabaseFile} from '../mocks/sqlite';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual<object>('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 390, height: 844},
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Leaves what a process killed during a spreading operation would leave. */
export async function storeActiveOperation() {
  const {sqlDatabase} = await startTestOperation();
  await replaceDatabaseFile(sqlDatabase.connection.export());
  await asyncStorage.setItem(
    'settings',
    JSON.stringify({hasCompletedOnboarding: true}),
  );
}

export function startProcess(platform: 'android' | 'ios') {
  jest.useFakeTimers({now: START_AT});
  jest.replaceProperty(Platform, 'OS', platform);
  jest.requireActual('../../../index');
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the component that index.js registered, as the native side does. */
export async function mountRoot() {
  const [, getComponent] = getLastCall(registerComponent);
  const Root = getComponent();
  await renderAsync(<Root />);
  await advanceTime(SECOND_MS);
}

/** Delivers one location a second. Distances are from the zone centre. */
export async function driveVehicle(
  fromM: number,
  toM: number,
  deliverLocation: (location: Location) => void | Promise<void>,
) {
  for (const distanceM of listDriveDistances(fromM, toM)) {
    await advanceTime(SECOND_MS);
    const fix = buildFix(distanceM, {at: Date.now()});
    await act(async () => deliverLocation(buildLocation(fix)));
  }
}

export async function readStoredOperation() {
  const [operation] = await getDatabaseFile().execute(
    'SELECT * FROM operations',
    [],
  );
  return operation;
}

export function listNotificationTitles(kind: NotificationKind) {
  return notifee.displayNotification.mock.calls
    .filter(([{id}]) => id === kind)
    .map(([{title}]) => title);
}

export function countLoudTones() {
  return soundPlayer.play.mock.calls.filter(([path]) =>
    path.endsWith('loud.wav'),
  ).length;
}
