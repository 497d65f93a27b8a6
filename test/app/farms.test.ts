import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit/math';
import {listFields} from '../../database/fieldRepository';
import {buildFarm, buildRecord} from '../builders';
import {NO_RECORDS, renderApp} from './renderApp';
import {tap, typeText} from './userActions';

async function addFarm(name: string) {
  await tap('Farms', 'Add');
  await typeText('Farm name', name);
  await tap('Save');
}

async function changeFieldArea(areaText: string) {
  await tap('Farms', 'Oakridge Farm', 'Long Acre');
  await typeText('Area', areaText);
  await tap('Save');
}

test.each(['Müller & Söhne <Nord>', `O'Brien / "Top" field`, 'x'.repeat(80)])(
  'shows the farm name %s intact',
  async name => {
    await renderApp(NO_RECORDS);

    await addFarm(name);

    expect(screen.getByRole('heading', {name})).toBeVisible();
  },
);

test.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(81), 'Use at most 80 characters.'],
  ['oakridge  FARM', 'You already have a farm with this name.'],
])('rejects the farm name "%s"', async (name, expectedMessage) => {
  await renderApp();

  await addFarm(name);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('an invalid area gets a message and keeps its text', async () => {
  await renderApp();

  await changeFieldArea('12 ha');

  expect(screen.getByText('Enter only a number, such as 12.5.')).toBeVisible();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('12 ha');
});

test('an area typed in acres is stored in hectares', async () => {
  const app = await renderApp({settings: {areaUnit: 'acre'}});

  await changeFieldArea('100');

  const [field] = await listFields(app.runtime.database);
  expect(field?.areaHa).toBeCloseTo(40.4686, 4);
  expect(screen.getByText('1 field · 100 ac')).toBeVisible();
});

test('a failed save of a field is reported and keeps the form', async () => {
  const app = await renderApp();
  app.sqlDatabase.setDiskFull(true);

  await changeFieldArea('9');

  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('9');
});

test('deleting a farm asks first and deletes its fields', async () => {
  const app = await renderApp();

  await tap('Farms', 'Oakridge Farm', 'Edit farm', 'Delete farm');
  expect(screen.getByText(/is deleted with its 1 field/)).toBeVisible();
  await tap('Delete');

  expect(await listFields(app.runtime.database)).toEqual([]);
});

test('an operation keeps its names after its farm is deleted', async () => {
  await renderApp({records: [buildRecord(2)]});

  await tap('Farms', 'Oakridge Farm', 'Edit farm', 'Delete farm', 'Delete');
  await tap('Days', 'Today', 'Long Acre');

  expect(screen.getByText('Oakridge Farm · Wed 17 March')).toBeVisible();
});

test('deletes a field', async () => {
  await renderApp();

  await tap('Farms', 'Oakridge Farm', 'Long Acre', 'Delete field', 'Delete');

  expect(screen.getByText('No fields yet')).toBeVisible();
});

test('a long list finds a farm by the name of its field', async () => {
  const otherFarms = range(8).map(index =>
    buildFarm({id: `other-${index}`, name: `Dairy ${index}`}),
  );
  await renderApp({farms: [buildFarm(), ...otherFarms]});

  await tap('Farms');
  await typeText('Search', 'long acre');

  expect(screen.getByText('Oakridge Farm')).toBeVisible();
  expect(screen.queryByText('Dairy 0')).toBeNull();
});
