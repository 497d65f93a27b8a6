import {screen} from '@testing-library/react-native';
import {buildRecord, HOUR_MS, START_AT} from '../builders';
import {NO_RECORDS, renderApp, type TestApp} from './renderApp';
import {getControl, tap} from './userActions';

const OLD_RECORD = buildRecord(3, {
  startedAt: START_AT - 40 * 24 * HOUR_MS,
  localDate: '2027-02-05',
});

/** Leaves the app on Settings. */
async function createBackup() {
  const app = await renderApp({
    records: [OLD_RECORD],
    settings: {businessName: 'Brookfield Contracting'},
  });
  await tap('Settings', 'Back up now');
  const archiveBytes = await app.fileStore.readBytes(
    app.shareService.sharedFiles[0]!.path,
  );
  return {app, archiveBytes};
}

async function pickArchive(app: TestApp, archiveBytes: Uint8Array) {
  app.documentPicker.fileBytes = archiveBytes;
  await tap('Restore a backup', 'Choose a file');
}

async function restoreOnEmptyInstall() {
  const {archiveBytes} = await createBackup();
  screen.unmount();
  const app = await renderApp(NO_RECORDS);
  await tap('Settings');
  await pickArchive(app, archiveBytes);
  await tap('Restore');
  return app;
}

test('shows the date of a shared backup', async () => {
  await createBackup();

  expect(screen.getByText('Last backup: 17 Mar 2027')).toBeVisible();
});

test('a cancelled share does not count as a backup', async () => {
  const app = await renderApp();
  app.shareService.result = 'cancelled';

  await tap('Settings', 'Back up now');

  expect(screen.getByText('No backup yet')).toBeVisible();
});

test.each([
  ['Yes, it is safe', 'Last backup: 17 Mar 2027'],
  ['Not yet', 'No backup yet'],
])(
  'after an unknown share result, "%s" gives "%s"',
  async (answer, expectedStatus) => {
    const app = await renderApp();
    app.shareService.result = 'unknown';

    await tap('Settings', 'Back up now', answer);

    expect(screen.getByText(expectedStatus)).toBeVisible();
  },
);

test('Days shows a reminder until old records are in a backup', async () => {
  await renderApp({records: [OLD_RECORD]});

  await tap('Days', /no backup/, 'Back up now', 'Back');

  expect(screen.queryByText(/no backup/)).toBeNull();
});

test('an empty install receives the records', async () => {
  const app = await restoreOnEmptyInstall();

  expect(await app.readOperations()).toEqual([OLD_RECORD.operation]);
});

test('an empty install receives the settings', async () => {
  await restoreOnEmptyInstall();

  await tap('Back');

  expect(screen.getByText('Brookfield Contracting')).toBeVisible();
});

test('a backup with nothing new cannot be restored', async () => {
  const {app, archiveBytes} = await createBackup();

  await pickArchive(app, archiveBytes);

  expect(screen.getByText('Everything in it is already here')).toBeVisible();
  expect(getControl('Restore')).toBeDisabled();
});

test('a deleted operation returns only on request', async () => {
  const {app, archiveBytes} = await createBackup();
  await tap(
    'Back',
    'Days',
    'Fri 5 February',
    'Long Acre',
    'Delete operation',
    'Delete',
  );
  await tap('Back', 'Operate', 'Settings');

  await pickArchive(app, archiveBytes);
  expect(getControl('Restore')).toBeDisabled();
  await tap(/Bring back 1 operation/, 'Restore');

  expect(await app.readOperations()).toHaveLength(1);
});

test('a truncated archive gets a message that names the cause', async () => {
  const {app, archiveBytes} = await createBackup();

  await pickArchive(app, archiveBytes.slice(0, archiveBytes.length / 2));

  expect(screen.getByText(/The file is incomplete/)).toBeVisible();
});
