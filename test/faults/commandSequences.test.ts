import fc from 'fast-check';
import {OPERATION_MODES} from '../../models/operation';
import {startTestOperation} from '../createTestTracker';
import {commandArbitrary, type Model, type System} from './trackerCommands';

test.each(OPERATION_MODES)(
  'random %s command sequences store the counts of the model',
  async mode => {
    const sequences = fc.commands([commandArbitrary], {
      maxCommands: 60,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(sequences, async commands => {
        const real: System = {app: await startTestOperation({mode})};
        const model: Model = {
          mode,
          endedCounts: [],
          activeCount: 0,
          isInZone: true,
          isPaused: false,
          hasPermission: true,
          isLoadAssigned: false,
        };
        await real.app.vehicle.visitZone();

        await fc.asyncModelRun(() => ({model, real}), commands);
        real.app.sqlDatabase.connection.close();
      }),
      {seed: 2027, numRuns: 25},
    );
  },
);
