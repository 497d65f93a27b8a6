import {range} from 'es-toolkit/math';
import type {MasterData} from '../../../models/masterData';
import {SAMPLE_MASTER_DATA} from '../../sampleData/sampleMasterData';
import type {ScreenshotPage} from '../ScreenshotPage';

const FARM_NAME =
  'Müller & Söhne <Nord> Agrargenossenschaft Oberschwarzenbach-Unterhinterhausen eG';
const FIELD_NAME = `O'Brien / "Top" field behind the old railway embankment, north of the windmill 2`;

const {vehicles, farms, fields} = SAMPLE_MASTER_DATA;

const LONG_MASTER_DATA: MasterData = {
  vehicles: vehicles.map(vehicle =>
    vehicle.id === 'tanker'
      ? {
          ...vehicle,
          model: 'SKE 18.5 PUL Tridem with 30 m Glide-Fix trailing shoe',
          plate: 'CLP-WW 12345678 H 04',
          capacity: {amount: 10_500, unit: 'imperial_gallon'},
        }
      : vehicle,
  ),
  farms: farms.flatMap(farm => [
    farm.id === 'oakridge' ? {...farm, name: FARM_NAME} : farm,
    ...range(2, 5).map(copy => ({
      ...farm,
      id: `${farm.id}-${copy}`,
      name: `${farm.name} ${copy}`,
    })),
  ]),
  fields: fields.map(field =>
    field.id === 'long-acre' ? {...field, name: FIELD_NAME} : field,
  ),
};

export async function captureLongContent(app: ScreenshotPage) {
  await app.runControl(
    (controls, masterData) => controls.loadSampleData(masterData),
    LONG_MASTER_DATA,
  );
  await app.capture('operate');
  await app.tapText(FIELD_NAME);
  await app.capture('same-job');
  await app.tap('operate.repeat.edit');
  await app.tapText(FARM_NAME);
  await app.capture('setup-farms');
  await app.tap('common.cancel');
  await app.capture('setup');
  await app.tap('setup.confirm');
  await app.runControl(({driveCycles, simulation}) => {
    driveCycles(104, {endsInZone: false});
    return simulation.skipAhead();
  });
  await app.capture('live');
  await app.tap('live.end');
  await app.capture('review');
  await app.tap('common.save');
  await app.captureScrolled('detail', 300);
  await app.goBack();
  await app.tap('days.title', 'tab');
  await app.tap('days.today');
  await app.captureScrolled('daily-overview');
  await app.goBack();
  await app.tap('vehicles.title', 'tab');
  await app.capture('vehicles');
  await app.tap('farms.title', 'tab');
  await app.fill('common.search', 'mueller');
  await app.capture('farms-search');
  await app.tapText(FARM_NAME);
  await app.capture('farm');
  await app.tap('farms.showUnbilled');
  await app.captureScrolled('statement', 420);
}
