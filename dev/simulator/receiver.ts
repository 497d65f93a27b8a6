import {millisecondsInSecond} from 'date-fns/constants';
import {round} from 'es-toolkit/math';
import type {Fix} from '../../models/fix';
import type {Zone} from '../../models/zone';
import {ORIGIN, toCoordinates, translatePoint} from './plane';
import type {Random} from './random';
import type {Sample} from './SimulatedVehicle';

/** A receiver's error drifts: this much of it remains after one second. */
const ERROR_CORRELATION = 0.97;
const SPEED_NOISE_M_PER_S = 0.1;

interface ReceiverOptions {
  zone: Zone;
  startAt: number;
  noiseM: number;
}

/** Returns the fix that a phone reports for each true sample. */
export function measureFixes(
  samples: Sample[],
  {zone, startAt, noiseM}: ReceiverOptions,
  random: Random,
): Fix[] {
  const innovationM = noiseM * Math.sqrt(1 - ERROR_CORRELATION ** 2);
  const driftError = (errorM: number) =>
    errorM * ERROR_CORRELATION + random.drawNormal(innovationM);
  let error = ORIGIN;

  return samples.map(({position, speedMs}, index) => {
    error = {eastM: driftError(error.eastM), northM: driftError(error.northM)};
    const point = translatePoint(position, error.eastM, error.northM);
    return {
      ...toCoordinates(point, zone),
      accuracyM: round(noiseM + random.drawUniform(1, 3), 1),
      speedMs: Math.abs(speedMs + random.drawNormal(SPEED_NOISE_M_PER_S)),
      at: startAt + index * millisecondsInSecond,
    };
  });
}
