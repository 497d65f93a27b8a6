import type {Fix} from '../../models/fix';
import type {Zone} from '../../models/zone';
import type {TrueVisit} from '../simulator/simulateRoute';

export interface Labels {
  visits: TrueVisit[];
  driveThroughs: TrueVisit[];
}

/** A trace with the labels that its count is scored against. */
export interface AccuracyCase extends Labels {
  name: string;
  zone: Zone;
  fixes: Fix[];
}
