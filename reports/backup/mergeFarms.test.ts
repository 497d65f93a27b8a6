import {saveFarms} from '../../database/farmRepository';
import {
  buildArchive,
  createEmptyPhone,
  createTestPhone,
} from '../../test/backup/createTestPhone';
import {
  buildFarm,
  buildField,
  buildRecord,
  START_AT,
} from '../../test/builders';

/** The backup of a driver who entered the farm and the field separately. */
function buildDriverArchive(farmName: string, fieldName: string) {
  const farmId = 'driver-farm';
  const fieldId = 'driver-field';
  const updatedAt = START_AT + 1;
  return buildArchive({
    farms: [buildFarm({id: farmId, name: farmName, updatedAt})],
    fields: [
      buildField({
        id: fieldId,
        farmId,
        name: fieldName,
        areaHa: null,
        updatedAt,
      }),
    ],
    records: [buildRecord(2, {farmId, fieldId})],
  });
}

test.each([
  {
    age: 'newer',
    updatedAt: START_AT + 1,
    farmName: 'Renamed',
    fieldName: 'Renamed',
  },
  {
    age: 'older',
    updatedAt: START_AT - 1,
    farmName: 'Oakridge Farm',
    fieldName: 'Long Acre',
  },
])(
  'keeps the newest copy of an id if the archive is $age',
  async ({updatedAt, farmName, fieldName}) => {
    const changes = {name: 'Renamed', updatedAt};
    const archive = await buildArchive({
      farms: [buildFarm(changes)],
      fields: [buildField(changes)],
    });
    const phone = await createTestPhone();

    await phone.restoreArchive(archive);

    expect(await phone.readContent()).toMatchObject({
      farms: [{name: farmName}],
      fields: [{name: fieldName}],
    });
  },
);

test('matches by name, ignoring case and spacing, and keeps the stored rows', async () => {
  const phone = await createTestPhone();

  await phone.restoreArchive(
    await buildDriverArchive(' OAKRIDGE  farm', 'longacre'),
  );

  expect(await phone.readContent()).toMatchObject({
    farms: [buildFarm()],
    fields: [buildField()],
    records: [{operation: {farmId: 'farm-1', fieldId: 'field-1'}}],
  });
});

test('finds nothing to change after a restore that matched by name', async () => {
  const archive = await buildDriverArchive('oakridge farm', 'long acre');
  const phone = await createTestPhone();

  await phone.restoreArchive(archive);

  expect(await phone.previewArchive(archive)).toMatchObject({
    hasChanges: false,
  });
});

test('adds an unknown field to the matched farm', async () => {
  const phone = await createTestPhone();

  await phone.restoreArchive(
    await buildDriverArchive('Oakridge Farm', 'Mill Field'),
  );

  expect((await phone.readContent()).fields).toMatchObject([
    {id: 'field-1', farmId: 'farm-1'},
    {id: 'driver-field', farmId: 'farm-1'},
  ]);
});

test('does not match a field of another farm', async () => {
  const phone = await createTestPhone();

  await phone.restoreArchive(await buildDriverArchive('Elm Farm', 'Long Acre'));

  expect(await phone.readRecords()).toMatchObject([
    {operation: {farmId: 'driver-farm', fieldId: 'driver-field'}},
  ]);
});

test('recognizes a matched farm by its fields after a rename', async () => {
  const archive = await buildDriverArchive('Oakridge Farm', 'Mill Field');
  const phone = await createTestPhone();
  await phone.restoreArchive(archive);
  const renamedFarm = buildFarm({name: 'Oakridge Farms Ltd'});
  await saveFarms(phone.database, [renamedFarm]);

  await phone.restoreArchive(archive);

  expect((await phone.readContent()).farms).toEqual([renamedFarm]);
});

test.each([
  ['an empty phone', createEmptyPhone],
  ['a phone that holds one of them', createTestPhone],
])(
  'keeps two archived farms of one name apart on %s',
  async (_, createPhone) => {
    const farms = [buildFarm(), buildFarm({id: 'farm-2'})];
    const phone = await createPhone();

    await phone.restoreArchive(await buildArchive({farms}));

    expect((await phone.readContent()).farms).toEqual(farms);
  },
);
