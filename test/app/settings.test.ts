import {screen} from '@testing-library/react-native';
import {darkColors} from '../../assets/colors/palette';
import {buildRecord, GERMAN_LOCALE} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {getControl, tap, typeText} from './userActions';

test("follows the device's language and number format", async () => {
  await renderApp({
    records: [buildRecord(3, {capacity: {amount: 18.5, unit: 'cubic_metre'}})],
    prepareDevice: device => (device.getDeviceLocale = () => GERMAN_LOCALE),
  });

  expect(screen.getByText('Heute: 3 Fuhren · 55,5 m³')).toBeVisible();
});

test("the language setting overrides the device's", async () => {
  await renderApp();

  await tap('Settings', 'Language', 'Deutsch');

  expect(screen.getByText('Einstellungen')).toBeVisible();
});

test('notifications use the chosen language', async () => {
  const app = await renderLiveOperation({}, {settings: {language: 'de'}});

  await app.driveTo(80);

  expect(app.notificationService.listTitles('load')).toEqual([
    expect.stringContaining('Fuhre'),
  ]);
});

test('applies the dark theme', async () => {
  await renderApp();

  await tap('Settings', 'Appearance', 'Dark');

  expect(screen.getByText('Dark')).toHaveStyle({color: darkColors.text});
});

test('stores a change', async () => {
  const app = await renderApp();

  await tap('Settings', 'Currency', 'CHF');

  expect(JSON.parse(app.settingsStore.json!)).toMatchObject({currency: 'CHF'});
});

test('reverts and reports a change that cannot be stored', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.settingsStore, 'write')
    .mockRejectedValue(new Error('disk full'));

  await tap('Settings', 'Keep the screen on while counting');

  expect(screen.getByText('Not saved')).toBeVisible();
  expect(getControl('Keep the screen on while counting')).toBeChecked();
});

test('prints the business name on PDFs', async () => {
  const app = await renderApp({records: [buildRecord(1)]});

  await tap('Settings', 'Your business');
  await typeText('Name', 'Brookfield Contracting');
  await tap('Done', 'Back', 'Days', 'Today', 'Share');

  expect(await app.readLastSharedText()).toContain('Brookfield Contracting');
});
