import type {Fix} from '../models/fix';
import type {ActiveOperation} from './activeOperation';
import {applyFix} from './applyFix';
import {announceZoneEvent} from './feedback';
import {publishState} from './publishState';
import {getBlocker, type TrackerContext} from './trackerContext';

/** The fix totals are left out: they change with every fix. */
function hasVisibleChange(previous: ActiveOperation, next: ActiveOperation) {
  return (
    next.counting.side !== previous.counting.side ||
    next.counting.profile !== previous.counting.profile ||
    next.record.gaps !== previous.record.gaps ||
    next.record.visits !== previous.record.visits
  );
}

async function countFix(
  context: TrackerContext,
  previous: ActiveOperation,
  fix: Fix,
) {
  const {store, log, positions, watchdog, services} = context;
  const hadTimedOut = watchdog.hasTimedOut();
  watchdog.reset();

  const {active, outcome, event} = applyFix(
    previous,
    fix,
    services.clock.now(),
  );
  store.stage(active);
  log.appendFix(previous, fix, outcome);
  if (!outcome.rejection) {
    positions.extendTrail(fix, previous.counting.profile);
  }
  if (event) {
    await store.flush();
    context.flushStopwatch.reset();
    announceZoneEvent(context, event, previous.record.operation);
  }
  if (hadTimedOut || hasVisibleChange(previous, active)) {
    publishState(context);
  }
}

export async function handleFix(
  context: TrackerContext,
  fix: Fix,
): Promise<void> {
  const active = context.store.getActive();
  if (active && !getBlocker(context)) {
    await countFix(context, active, fix);
  }
  context.positions.setFix(fix);
}
