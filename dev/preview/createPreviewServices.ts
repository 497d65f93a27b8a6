import {debounce} from 'es-toolkit/function';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {DeviceLocale} from '../../models/settings';
import type {Services} from '../../services/Services';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import {FakeSqlDatabase} from '../fakes/FakeSqlDatabase';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {createBrowserFeedback} from './browserFeedback';
import {createBrowserShareService, pickFile} from './browserFiles';
import {readDeviceState, writeDeviceState} from './deviceState';

const PERSIST_DELAY_MS = 20;

export type PreviewServices = Awaited<
  ReturnType<typeof createPreviewServices>
>['services'];

function getBrowserLocale(): DeviceLocale {
  // Chromium on Linux can append a POSIX modifier, as in `en-US@posix`.
  const {language, region = 'GB'} = new Intl.Locale(
    navigator.language.replace(/@.*/, ''),
  ).maximize();
  const {hour12} = new Intl.DateTimeFormat(`${language}-${region}`, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageCode: language,
    countryCode: region,
    currencyCode: null,
    uses24HourClock: !hour12,
  };
}

/** The fakes, connected to the browser's storage, speaker and file dialogs. */
export async function createPreviewServices() {
  const state = await readDeviceState();
  const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
  const sqlDatabase = new FakeSqlDatabase(
    new sqlJs.Database(state.databaseBytes),
  );
  // Fast replays put the simulated time ahead of the real time.
  const clock = new FakeClock(
    Math.max(Date.now(), state.nowMs),
    -new Date().getTimezoneOffset(),
  );
  const fakes = createFakeServices(sqlDatabase, clock);
  const {fileStore, permissionService} = fakes;
  permissionService.state = state.permissions;
  state.files.forEach((bytes, path) => fileStore.files.set(path, bytes));

  // A timer never fires inside a transaction, whose steps are all microtasks.
  sqlDatabase.onExecute = debounce(() => {
    void writeDeviceState({
      databaseBytes: sqlDatabase.connection.export(),
      files: fileStore.files,
      nowMs: clock.now(),
      permissions: permissionService.state,
    });
  }, PERSIST_DELAY_MS);

  const eventLog: string[] = [];
  const services = {
    ...fakes,
    ...createBrowserFeedback(eventLog),
    documentPicker: {pickDocument: () => pickFile('.zip')},
    photoPicker: {pickPhoto: () => pickFile('image/*')},
    settingsStore: {
      read: async () => localStorage.getItem('settings'),
      write: async (json: string) => localStorage.setItem('settings', json),
    },
    shareService: createBrowserShareService(fileStore),
    getDeviceLocale: getBrowserLocale,
    DateTimePicker: BrowserDateTimePicker,
    // Imagery that never loads, as on a phone without a network.
    SatelliteMap: () => null,
  } satisfies Services;
  return {services, eventLog};
}
