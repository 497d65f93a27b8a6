import './mockNativeLibraries';
import {Vibration} from 'react-native';
import {
  createAndroidFeedbackPlayer,
  createIosFeedbackPlayer,
} from '../../services/native/feedbackPlayer';
import {vibratorModule} from './mocks/kotlinModules';
import {getLastCall} from './mocks/mockFunction';
import {MockSound, soundPlayer} from './mocks/sound';

test('Android plays the asset on the alarm stream, over other audio', async () => {
  await createAndroidFeedbackPlayer().playTone('loud');

  expect(MockSound.setCategory).toHaveBeenCalledWith('Alarm', true);
  expect(getLastCall(soundPlayer.play)[0]).toBe('asset:/sounds/loud.wav');
});

test('iOS plays the bundled file and keeps the audio category', async () => {
  await createIosFeedbackPlayer().playTone('subtle');

  expect(MockSound.setCategory).not.toHaveBeenCalled();
  expect(getLastCall(soundPlayer.play)[0]).toBe('/Tallygate.app/subtle.wav');
});

test('releases the sound when playback ends', async () => {
  await createIosFeedbackPlayer().playTone('loud');
  const [path, onEnd] = getLastCall(soundPlayer.play);
  expect(soundPlayer.release).not.toHaveBeenCalled();

  onEnd?.(true);

  expect(soundPlayer.release).toHaveBeenCalledWith(path);
});

test('rejects if the file does not load', async () => {
  soundPlayer.load.mockReturnValue({code: -1, message: 'resource not found'});

  await expect(createAndroidFeedbackPlayer().playTone('loud')).rejects.toThrow(
    /loud\.wav.*resource not found/,
  );
});

test('Android gives one long alarm vibration', async () => {
  await createAndroidFeedbackPlayer().vibrate();

  expect(vibratorModule.vibrate.mock.calls).toEqual([[1_200]]);
});

test('iOS chains three system vibrations', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  await createIosFeedbackPlayer().vibrate();

  expect(vibrate.mock.calls).toEqual([[[0, 400, 400]]]);
});
