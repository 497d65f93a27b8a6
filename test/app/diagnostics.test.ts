import {screen} from '@testing-library/react-native';
import {parseTrace} from '../../dev/replay/parseTrace';
import {replayTrace} from '../../dev/replay/replayTrace';
import {ZONE} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {tap} from './userActions';

test('leaves location off when no operation is active', async () => {
  const app = await renderApp();

  await tap('Diagnostics');

  expect(screen.getByText('No operation running')).toBeVisible();
  expect(app.locationSource.request).toBeNull();
});

test('shows the live values', async () => {
  const app = await renderLiveOperation();
  await tap('Diagnostics');

  await app.driveTo(500);

  expect(screen.getByText('500 m')).toBeVisible();
  expect(screen.getByText('Saver · 10 s')).toBeVisible();
  expect(screen.getByLabelText('Accuracy: ±4 m')).toBeVisible();
  expect(screen.getByLabelText('Speed: 36 km/h')).toBeVisible();
});

test('adds new fixes to the open log', async () => {
  const app = await renderLiveOperation();
  await tap('Diagnostics');

  await app.driveTo(30);

  expect(
    await screen.findByText('30 m · ±4 m', {}, {timeout: 2_000}),
  ).toBeVisible();
});

test('"Clear log" empties the log and keeps the count', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(1);

  await tap('Diagnostics', 'Clear log', 'Clear');

  expect(screen.getByText('The log is empty.')).toBeVisible();
  expect(screen.getByText('Counting · 1 load')).toBeVisible();
});

test('the shared log replays to the same count', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(3);

  await tap('Diagnostics', 'Share log');

  const fixes = parseTrace(await app.readLastSharedText());
  const {operation} = await replayTrace({fixes, zone: ZONE, mode: 'spreading'});
  expect(operation.autoCount).toBe(3);
});

test('"Test signal" gives a tone, a vibration and a notification', async () => {
  const app = await renderApp();

  await tap('Diagnostics', 'Test signal');

  expect(app.feedbackPlayer).toMatchObject({
    tones: ['loud'],
    vibrationCount: 1,
  });
  expect(app.notificationService.listTitles('load')).toEqual(['Test – 09:45']);
});

test('"Test signal" reports a failing tone', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.feedbackPlayer, 'playTone')
    .mockRejectedValue(new Error('audio unavailable'));

  await tap('Diagnostics', 'Test signal');

  expect(screen.getByText('The signal did not work fully')).toBeVisible();
});
