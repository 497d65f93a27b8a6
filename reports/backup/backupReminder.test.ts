import {createTestPhone} from '../../test/backup/createTestPhone';
import {buildRecord, HOUR_MS, START_AT} from '../../test/builders';
import {isBackupOverdue} from './backupReminder';

/** The operation of each case starts on day 0. */
const getTimestamp = (day: number) => START_AT + day * 24 * HOUR_MS;

test.each([
  {backupDay: null, editDay: 0, today: 30, expected: false},
  {backupDay: null, editDay: 0, today: 31, expected: true},
  {backupDay: -1, editDay: 0, today: 31, expected: true},
  {backupDay: -1, editDay: 29, today: 31, expected: true},
  {backupDay: 1, editDay: 0, today: 400, expected: false},
  {backupDay: 1, editDay: 40, today: 41, expected: false},
  {backupDay: 1, editDay: 40, today: 71, expected: true},
])(
  'is $expected on day $today with backup day $backupDay and edit day $editDay',
  async ({backupDay, editDay, today, expected}) => {
    const {database} = await createTestPhone({
      records: [buildRecord(1, {updatedAt: getTimestamp(editDay)})],
    });
    const lastBackupAt = backupDay === null ? null : getTimestamp(backupDay);

    expect(
      await isBackupOverdue(database, lastBackupAt, getTimestamp(today)),
    ).toBe(expected);
  },
);

test('is false without operations', async () => {
  const {database} = await createTestPhone();

  expect(await isBackupOverdue(database, null, getTimestamp(400))).toBe(false);
});

test('scans no table', async () => {
  const {database, sqlDatabase} = await createTestPhone();
  const execute = jest.spyOn(sqlDatabase, 'execute');
  await isBackupOverdue(database, START_AT, getTimestamp(400));
  const [sql, parameters] = execute.mock.lastCall ?? [];

  const steps = await database.execute<{detail: string}>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );

  const plan = steps.map(step => step.detail).join();
  expect(plan).toContain('SEARCH operations');
  expect(plan).not.toContain('SCAN');
});
