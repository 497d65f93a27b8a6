import {millisecondsInSecond} from 'date-fns/constants';
import {delay} from 'es-toolkit/promise';
import type {Fix} from '../../models/fix';
import {getZoneCenter, type Zone} from '../../models/zone';
import type {FakeClock} from '../fakes/FakeClock';
import type {FakeLocationSource} from '../fakes/FakeLocationSource';
import {SAMPLE_ZONE} from '../sampleData/sampleMasterData';
import type {RouteOptions} from '../simulator/routeOptions';
import {simulateRoute} from '../simulator/simulateRoute';
import {runWithScreenLocked} from './screenLock';

/** About 2 km. */
const JUMP_DEGREES = 0.018;

const PREVIEW_SITE = {
  haulDistanceM: 500,
  stopDurationMs: 45_000,
  fieldDurationMs: 30_000,
  endsInZone: true,
};

/** Advances the virtual clock and feeds the location source, parked or driving. */
export class DriveSimulation {
  /** Applies while driving. A parked vehicle lives in real time. */
  speedFactor = 20;
  isFeedStopped = false;
  private pendingFixes: Fix[] = [];
  private fix: Fix = {
    ...getZoneCenter(SAMPLE_ZONE),
    accuracyM: 4,
    speedMs: 0,
    at: 0,
  };
  private seed = 0;

  constructor(
    private readonly clock: FakeClock,
    private readonly locationSource: FakeLocationSource,
  ) {}

  get isDriving(): boolean {
    return this.pendingFixes.length > 0;
  }

  async runForever() {
    for (;;) {
      await this.advanceOneSecond();
      await delay(
        millisecondsInSecond /
          (this.isDriving || this.isFeedStopped ? this.speedFactor : 1),
      );
    }
  }

  queueCycles(zone: Zone, loadCount: number, site: Partial<RouteOptions> = {}) {
    this.seed += 1;
    const {fixes} = simulateRoute({
      ...PREVIEW_SITE,
      ...site,
      seed: this.seed,
      zone,
      mode: 'spreading',
      startAt: 0,
      loadCount,
    });
    this.pendingFixes = [...this.pendingFixes, ...fixes];
  }

  /** Delivers the queued route at once, except for its last `remainingSeconds`. */
  skipAhead(remainingSeconds = 0) {
    return this.advanceSeconds(this.pendingFixes.length - remainingSeconds);
  }

  injectJump() {
    return this.locationSource.emitFix({
      ...this.fix,
      lat: this.fix.lat + JUMP_DEGREES,
      at: this.clock.now() + 1,
    });
  }

  advanceSeconds(secondCount: number) {
    return runWithScreenLocked(async () => {
      for (let index = 0; index < secondCount; index += 1) {
        await this.advanceOneSecond();
      }
    });
  }

  private async advanceOneSecond() {
    const at = this.clock.now() + millisecondsInSecond;
    this.fix = {
      ...(this.pendingFixes.shift() ?? {...this.fix, speedMs: 0}),
      at,
    };
    await this.clock.advanceTo(at);
    if (!this.isFeedStopped) {
      await this.locationSource.replaySampledFixes([this.fix]);
    }
  }
}
