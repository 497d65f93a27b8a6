import {fireEvent, screen} from '@testing-library/react-native';
import {
  getSatelliteMapProps,
  installSatelliteMap,
} from '../app/FakeSatelliteMap';
import {NO_RECORDS, renderApp, renderLiveOperation} from '../app/renderApp';
import {getControl, tap, typeText} from '../app/userActions';
import {buildRecord, HOUR_MS, SECOND_MS, START_AT} from '../builders';
import {buildFix, buildFixes} from '../fixBuilders';

test('acceptance 1: first vehicle is listed with a thumbnail and enables Start Operation', async () => {
  await renderApp(NO_RECORDS);

  await tap('Add vehicle', 'Take photo');
  await typeText('Licence plate', 'AB-123');
  await tap('Save');

  expect(screen.getByText('AB-123')).toBeVisible();
  expect(screen.getByTestId('vehicle-photo')).toBeVisible();
  expect(getControl('Start Operation')).toBeEnabled();
});

test('acceptance 2: radius slider stops at 30 and 150 and redraws the circle', async () => {
  const app = await renderApp({prepareDevice: installSatelliteMap});
  await tap('Start Operation');
  await app.standStill(SECOND_MS);
  const slider = screen.getByLabelText('Radius');
  const getDrawnRadius = () =>
    Number(screen.getByTestId('zone-circle').props.r);

  fireEvent(slider, 'valueChange', slider.props.minimumValue);
  const smallestDrawnRadius = getDrawnRadius();
  expect(screen.getByTestId('radius-value')).toHaveTextContent('30 m');

  fireEvent(slider, 'valueChange', slider.props.maximumValue);
  expect(screen.getByTestId('radius-value')).toHaveTextContent('150 m');
  expect(getDrawnRadius()).toBeGreaterThan(smallestDrawnRadius);
  expect(getSatelliteMapProps().zone?.radiusM).toBe(150);
});

test('acceptance 3: spreading count gives a tone, a vibration and a notification', async () => {
  const app = await renderLiveOperation({mode: 'spreading'});

  await app.driveTo(80);

  expect(screen.getByTestId('live-count')).toHaveTextContent('1');
  expect(app.feedbackPlayer.tones).toEqual(['loud']);
  expect(app.feedbackPlayer.vibrationCount).toBe(1);
  expect(app.notificationService.listTitles('load')).toEqual([
    'Load #1 – 09:45',
  ]);
});

test('acceptance 4: harvesting count rises on entry only', async () => {
  const app = await renderLiveOperation({mode: 'harvesting'});

  await app.driveTo(200);
  expect(screen.getByTestId('live-count')).toHaveTextContent('0');

  await app.driveTo(0);
  expect(screen.getByTestId('live-count')).toHaveTextContent('1');
});

test('acceptance 5: hysteresis ignores fixes that alternate between 48 and 55 m', async () => {
  const app = await renderLiveOperation();
  await app.driveTo(48);
  const distancesM = Array.from({length: 40}, (_, index) =>
    index % 2 ? 48 : 55,
  );

  await app.replayFixes(
    buildFixes(distancesM, {startAt: app.clock.now() + SECOND_MS}),
  );

  expect(screen.getByTestId('live-count')).toHaveTextContent('0');
  expect(screen.getByText('Inside zone')).toBeVisible();
});

test('acceptance 6: jump rejection is logged in Diagnostics and creates no event', async () => {
  const app = await renderLiveOperation();

  await app.replayFixes([buildFix(2_000, {at: app.clock.now() + SECOND_MS})]);
  await tap('Diagnostics');

  expect(screen.getByText('Jump')).toBeVisible();
  expect(
    await app.runtime.database.execute('SELECT * FROM zone_events'),
  ).toEqual([]);
});

test('acceptance 9: watchdog restart is shown in Diagnostics', async () => {
  const app = await renderLiveOperation();

  await app.advanceClock(100 * SECOND_MS);
  await tap('Diagnostics');

  expect(screen.getByText('GPS restarted')).toBeVisible();
  expect(screen.getByLabelText('GPS restarts: 1')).toBeVisible();
});

test('acceptance 10: plausibility warning shows, and a change without a reason blocks Save', async () => {
  await renderLiveOperation();

  await tap('End Operation', 'One load more');

  expect(screen.getByText('No load was counted')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

test('acceptance 11: daily PDF lists both operations with their total and is shared', async () => {
  const app = await renderApp({
    records: [
      buildRecord(3),
      buildRecord(14, {startedAt: START_AT + 2 * HOUR_MS}),
    ],
  });

  await tap('Days', 'Today', 'Share');

  const html = await app.readLastSharedText();
  expect(html).toMatch(/09:45.*>3<.*11:45.*>14</s);
  expect(html).toContain('>17<');
  expect(app.shareService.sharedFiles).toEqual([
    {
      path: expect.stringMatching(/Tallygate_2027-03-17.*\.pdf$/) as string,
      mimeType: 'application/pdf',
    },
  ]);
});

test('acceptance 12: offline operation counts, shows the grid and exports a PDF', async () => {
  const app = await renderApp({prepareDevice: installSatelliteMap});
  await tap('Start Operation');
  await app.standStill(SECOND_MS);
  await tap('Confirm zone');

  await app.driveCycles(2);
  expect(screen.getByTestId('grid-map')).toBeVisible();
  await tap('End Operation', 'Save', 'Export PDF');

  expect(screen.getByLabelText('Loads: 2')).toBeVisible();
  expect(app.shareService.savedFiles).toHaveLength(1);
});
