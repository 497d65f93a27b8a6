import type {PreviewControls} from './previewControls';

const SPEED_FACTORS = [1, 5, 20, 100];

export function ControlPanel({controls}: {controls: PreviewControls}) {
  const {simulation, eventLog, services} = controls;
  const isCounting = controls.getLiveOperation() !== null;
  const hasBackgroundLocation =
    services.permissionService.state.backgroundLocation === 'granted';

  return (
    <>
      <h1>Simulated drive</h1>
      <p>
        {isCounting
          ? `The vehicle is ${simulation.isDriving ? 'on its way' : 'parked'}.`
          : 'In the app, allow location, add a vehicle and start an operation. Then drive here.'}
      </p>
      <div className="controls">
        <button
          className="primary"
          disabled={!isCounting}
          onClick={() => controls.driveCycles(1)}>
          Drive one load
        </button>
        <select
          aria-label="Replay speed"
          defaultValue={simulation.speedFactor}
          onChange={event =>
            (simulation.speedFactor = Number(event.target.value))
          }>
          {SPEED_FACTORS.map(factor => (
            <option key={factor} value={factor}>
              {factor}× speed
            </option>
          ))}
        </select>
        <button disabled={!isCounting} onClick={() => controls.driveCycles(5)}>
          Drive five loads
        </button>
        <button
          disabled={!simulation.isDriving}
          onClick={() => simulation.skipAhead()}>
          Skip to arrival
        </button>
      </div>

      <h2>Faults</h2>
      <div className="controls">
        <button onClick={() => simulation.injectJump()}>Inject a jump</button>
        <button
          onClick={() =>
            (simulation.isFeedStopped = !simulation.isFeedStopped)
          }>
          {simulation.isFeedStopped ? 'Resume' : 'Stop'} the fix feed
        </button>
        <button
          disabled={!isCounting}
          onClick={() => controls.driveCycles(1, {hasDriveThrough: true})}>
          Add a drive-through
        </button>
        <button
          onClick={() =>
            controls.setPermissions({
              backgroundLocation: hasBackgroundLocation ? 'blocked' : 'granted',
            })
          }>
          {hasBackgroundLocation ? 'Revoke' : 'Grant'} “Always”
        </button>
      </div>

      <h2>Data</h2>
      <div className="controls">
        <button disabled={isCounting} onClick={() => controls.loadSampleData()}>
          Load sample data
        </button>
        <button onClick={controls.resetDevice}>Erase everything</button>
      </div>

      <h2>Tones and notifications</h2>
      <ol aria-label="Tones and notifications">
        {eventLog.map((event, index) => (
          <li key={eventLog.length - index}>{event}</li>
        ))}
      </ol>
    </>
  );
}
