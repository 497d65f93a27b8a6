import {MINUTE_MS, SECOND_MS} from '../test/builders';
import {
  restartProcess,
  startTestOperation,
  type TestTracker,
} from '../test/createTestTracker';
import type {FieldChange} from './trackerTypes';

function changeField(
  {tracker}: TestTracker,
  loadOnBoard: FieldChange['loadOnBoard'],
) {
  return tracker.changeField({
    farmId: 'farm-1',
    fieldId: 'field-1',
    loadOnBoard,
  });
}

/** Ends the active operation. Returns each operation's count, oldest first. */
async function endAndListCounts({tracker, database}: TestTracker) {
  await tracker.endOperation();
  const rows = await database.execute<{finalCount: number}>(
    'SELECT finalCount FROM operations ORDER BY rowid',
  );
  return rows.map(row => row.finalCount);
}

test('ends the operation and starts the next with the side carried over', async () => {
  const app = await startTestOperation({material: 'Cattle slurry'});
  await app.vehicle.visitZone();

  const endedId = await changeField(app, null);

  expect(endedId).toBe(app.operationId);
  expect(app.getLive()).toMatchObject({
    side: 'inside',
    record: {
      operation: {
        material: 'Cattle slurry',
        snapshot: {fieldName: 'Long Acre'},
      },
      visits: [{endedAt: null}],
    },
  });
  expect(app.locationSource.startCount).toBe(1);
});

test('keeps the minimum count interval across the change', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(80);

  await changeField(app, null);
  await app.vehicle.driveTo(0);
  await app.vehicle.driveTo(80);

  expect(await endAndListCounts(app)).toEqual([1, 0]);
});

test.each([
  [
    {type: 'rate', amountPerHa: 25},
    {type: 'rate', amountPerHa: 25},
  ],
  [{type: 'loads', loadCount: 8}, null],
] as const)('turns the target %j into %j', async (target, expectedTarget) => {
  const app = await startTestOperation({target});

  await changeField(app, null);

  expect(app.getLive()?.record.operation.target).toEqual(expectedTarget);
});

describe('spreading', () => {
  test.each([
    ['finished_field', [2, 1]],
    ['next_field', [1, 2]],
  ] as const)(
    'gives the counted load on board to the %s',
    async (loadOnBoard, counts) => {
      const app = await startTestOperation();
      await app.vehicle.driveCycles(2);

      await changeField(app, loadOnBoard);
      await app.vehicle.driveCycles(1);

      expect(await endAndListCounts(app)).toEqual(counts);
    },
  );

  test('gives a load that is still in the zone to the finished field', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();

    await changeField(app, 'finished_field');
    await app.vehicle.visitField();

    expect(await endAndListCounts(app)).toEqual([1, 0]);
  });

  test('moves the same load on through two changes', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(1);

    await changeField(app, 'next_field');
    await changeField(app, 'next_field');

    expect(await endAndListCounts(app)).toEqual([0, 0, 1]);
  });
});

describe('harvesting', () => {
  /** One load is delivered and the second is on board. */
  async function startWithLoadOnBoard() {
    const app = await startTestOperation({mode: 'harvesting'});
    await app.vehicle.driveCycles(2);
    return app;
  }

  test.each([
    ['finished_field', [2, 1]],
    ['next_field', [1, 2]],
  ] as const)(
    'gives the uncounted load on board to the %s',
    async (loadOnBoard, counts) => {
      const app = await startWithLoadOnBoard();

      await changeField(app, loadOnBoard);
      await app.vehicle.driveCycles(2);

      expect(await endAndListCounts(app)).toEqual(counts);
    },
  );

  test('tells the driver why the moved load does not raise the count', async () => {
    const app = await startWithLoadOnBoard();
    await changeField(app, 'finished_field');

    await app.vehicle.visitZone();

    expect(app.feedbackPlayer.tones.at(-1)).toBe('subtle');
    expect(app.notificationService.displayed.get('load')?.title).toContain(
      'Load for the previous field',
    );
  });

  describe('bills the moved load once', () => {
    test('across a restart', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      const nextApp = await restartProcess(app);
      await nextApp.vehicle.driveCycles(2);

      expect(await endAndListCounts(nextApp)).toEqual([2, 1]);
    });

    test('when the process is dead during its delivery', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');
      await app.locationSource.stop();
      await app.vehicle.driveTo(0);

      const nextApp = await restartProcess(app);
      await nextApp.vehicle.driveCycles(5);

      expect(nextApp.getLive()?.record.operation.finalCount).toBe(4);
      expect(await endAndListCounts(nextApp)).toEqual([2, 4]);
    });

    test('when it is delivered during a pause', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      await app.tracker.setPaused(true);
      await app.vehicle.driveCycles(1);
      await app.tracker.setPaused(false);
      await app.vehicle.driveCycles(1);

      expect(await endAndListCounts(app)).toEqual([2, 1]);
    });

    test('across a second field change', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      await changeField(app, 'finished_field');
      await app.vehicle.visitZone();

      expect(await endAndListCounts(app)).toEqual([2, 0, 0]);
    });

    test('across an accidental end', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      await app.tracker.continueOperation(await app.tracker.endOperation());
      await app.vehicle.visitZone();

      expect(await endAndListCounts(app)).toEqual([2, 0]);
    });

    test('when a drive-through precedes its delivery', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      await app.vehicle.driveTo(-400);
      await app.vehicle.standStill(MINUTE_MS);
      await app.vehicle.driveCycles(5);

      expect(await endAndListCounts(app)).toEqual([2, 4]);
    });

    test('when only the load review detects the deliveries', async () => {
      const app = await startWithLoadOnBoard();
      await changeField(app, 'finished_field');

      for (let index = 0; index < 5; index += 1) {
        await app.vehicle.driveTo(45);
        await app.vehicle.standStill(2 * MINUTE_MS);
        await app.vehicle.visitField();
      }

      expect(await endAndListCounts(app)).toEqual([2, 4]);
    });
  });
});

describe('harvesting, with the vehicle stopped at the edge of the zone', () => {
  const EDGE_DISTANCE_M = 65;

  /** Four loads are delivered, so the load review has a baseline. */
  async function startWithFifthLoadOnBoard() {
    const app = await startTestOperation({mode: 'harvesting'});
    await app.vehicle.driveCycles(5);
    return app;
  }

  async function stopAtEdge({vehicle}: TestTracker, durationMs: number) {
    await vehicle.driveTo(EDGE_DISTANCE_M);
    await vehicle.standStill(durationMs);
  }

  describe.each([
    ['finished_field', 1, 0],
    ['next_field', 0, 1],
  ] as const)('bills the %s once', (loadOnBoard, finishedCount, nextCount) => {
    test.each([
      [5 * SECOND_MS, 4],
      [2 * MINUTE_MS, 4],
      [2 * MINUTE_MS, 0],
    ])(
      'for a load that queues for %i ms and is followed by %i more',
      async (durationMs, laterCount) => {
        const app = await startWithFifthLoadOnBoard();
        await stopAtEdge(app, durationMs);

        await changeField(app, loadOnBoard);
        await app.vehicle.driveCycles(1 + laterCount);

        expect(await endAndListCounts(app)).toEqual([
          4 + finishedCount,
          laterCount + nextCount,
        ]);
      },
    );

    test('for a load that crossed the zone before it queued', async () => {
      const app = await startWithFifthLoadOnBoard();
      await app.vehicle.driveTo(0);
      await stopAtEdge(app, 2 * MINUTE_MS);

      await changeField(app, loadOnBoard);
      await app.vehicle.driveCycles(5);

      expect(await endAndListCounts(app)).toEqual([
        4 + finishedCount,
        4 + nextCount,
      ]);
    });

    test('for a load whose first entry was undone', async () => {
      const app = await startWithFifthLoadOnBoard();
      await app.vehicle.driveTo(0);
      await stopAtEdge(app, 2 * MINUTE_MS);
      await app.tracker.undoLastLoad();

      await changeField(app, loadOnBoard);
      await app.vehicle.driveCycles(5);

      expect(await endAndListCounts(app)).toEqual([
        4 + finishedCount,
        4 + nextCount,
      ]);
    });

    test('for a load that is then tipped there', async () => {
      const app = await startWithFifthLoadOnBoard();
      await stopAtEdge(app, 5 * SECOND_MS);

      await changeField(app, loadOnBoard);
      await app.vehicle.standStill(MINUTE_MS);
      await app.vehicle.visitField();
      await app.vehicle.driveCycles(4);

      expect(await endAndListCounts(app)).toEqual([
        4 + finishedCount,
        4 + nextCount,
      ]);
    });
  });

  test('does not bill the empty departure through the zone', async () => {
    const app = await startWithFifthLoadOnBoard();
    await stopAtEdge(app, 2 * MINUTE_MS);

    await changeField(app, null);
    await app.vehicle.driveTo(-400);

    expect(await endAndListCounts(app)).toEqual([5, 0]);
  });
});
