// Writes the database and the archive of the current format versions to
// test/fixtures. Run with `npx tsx dev/scripts/generateFixtures.ts`. An existing
// file is kept; `--force` replaces it, for a version that is not yet released.
import {existsSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {getDefaultSettings} from '../../models/settings';
import {FORMAT_VERSION} from '../../reports/backup/archiveFormat';
import {createBackup} from '../../reports/backup/createBackup';
import {buildLocalization, GERMAN_LOCALE} from '../../test/builders';
import {recordFixtureDay} from '../../test/fixtures/recordFixtureDay';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryDatabase} from '../fakes/createMemoryDatabase';

const {values: options} = parseArgs({options: {force: {type: 'boolean'}}});

function writeFixture(fileName: string, bytes: Uint8Array) {
  const path = `test/fixtures/${fileName}`;
  if (existsSync(path) && !options.force) {
    console.log(`Kept ${path}`);
    return;
  }
  writeFileSync(path, bytes);
  console.log(`Wrote ${path}`);
}

async function generateFixtures() {
  const {database, sqlDatabase} = await createMemoryDatabase();
  const services = createFakeServices(sqlDatabase);
  await recordFixtureDay(services, database);

  const {path} = await createBackup({
    services,
    database,
    localization: buildLocalization(),
    settings: {
      ...getDefaultSettings(GERMAN_LOCALE),
      businessName: 'Lohnunternehmen Müller',
    },
    onProgress: () => {},
  });
  writeFixture(
    `archive-v${FORMAT_VERSION}.zip`,
    await services.fileStore.readBytes(path),
  );

  const [row] = await database.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  writeFixture(
    `database-v${row?.user_version}.db`,
    sqlDatabase.connection.export(),
  );
}

void generateFixtures();
