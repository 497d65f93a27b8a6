import {SECOND_MS} from '../../builders';
import {emitHeadlessEvent, sdkState} from '../mocks/geolocation';
import {timerModule} from '../mocks/kotlinModules';
import {advanceTime, startProcess} from './phoneProcess';

test('a reboot without an active operation switches location off', async () => {
  sdkState.enabled = true;
  startProcess('android');

  await emitHeadlessEvent({name: 'boot', params: {}});
  await advanceTime(SECOND_MS);

  expect(sdkState.enabled).toBe(false);
  expect(timerModule.start).not.toHaveBeenCalled();
});
