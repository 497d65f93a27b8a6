import {screen} from '@testing-library/react-native';
import {DATABASE_PATH} from '../../services/SqlDatabase';
import {buildRecord} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {tap} from './userActions';

describe('when the database fails to open', () => {
  const renderFailedStartup = () =>
    renderApp({
      records: [buildRecord(3)],
      prepareDevice: ({sqlDatabase}) =>
        jest
          .spyOn(sqlDatabase, 'open')
          .mockRejectedValueOnce(new Error('disk I/O error')),
    });

  test('its file can be shared', async () => {
    const app = await renderFailedStartup();

    await tap('Share the records file');

    expect(app.shareService.sharedFiles).toMatchObject([{path: DATABASE_PATH}]);
  });

  test('a retry finds the records intact', async () => {
    await renderFailedStartup();

    await tap('Try again');

    expect(screen.getByText('Today: 3 loads')).toBeVisible();
  });
});

test('a database from a newer release shows the recovery screen and is kept', async () => {
  const app = await renderApp({
    records: [buildRecord(3)],
    prepareDevice: ({sqlDatabase}) =>
      sqlDatabase.execute('PRAGMA user_version = 99', []),
  });

  expect(screen.getByText('Your records could not be opened')).toBeVisible();
  expect(await app.readOperations()).toHaveLength(1);
});

test('unreadable settings do not prevent startup', async () => {
  await renderApp({
    prepareDevice: ({settingsStore}) => settingsStore.write('{"theme":'),
  });

  expect(screen.getByText('You drive. Tallygate counts.')).toBeVisible();
});

describe('after a rendering error', () => {
  const KeepAwake = jest.fn<null, []>();

  function renderCrashedOperation() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    KeepAwake.mockImplementation(() => {
      throw new Error('injected rendering error');
    });
    return renderLiveOperation(
      {},
      {prepareDevice: device => (device.KeepAwake = KeepAwake)},
    );
  }

  test('counting continues', async () => {
    const app = await renderCrashedOperation();

    await app.driveCycles(2);

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(screen.getByText('Counting · 2 loads')).toBeVisible();
  });

  test('the app can be shown again', async () => {
    await renderCrashedOperation();
    KeepAwake.mockReturnValue(null);

    await tap('Back to the start');

    expect(screen.getByTestId('live-count')).toBeVisible();
  });
});
