import {Vibration} from 'react-native';
import Sound from 'react-native-sound';
import type {FeedbackPlayer, Tone} from '../FeedbackPlayer';
import {getAlarmVibratorModule} from './specs/NativeAlarmVibratorAndroid';

const VIBRATION_DURATION_MS = 1_200;
/** An iOS vibration always lasts 400 ms, so three in a row make a long one. */
const IOS_VIBRATION_DELAYS_MS = [0, 400, 400];

function loadSound(fileName: string, directory: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(fileName, directory, (error: unknown) => {
      if (error) {
        reject(
          new Error(`Loading ${fileName} failed: ${JSON.stringify(error)}`),
        );
      } else {
        resolve(sound);
      }
    });
  });
}

async function playTone(tone: Tone, directory: string) {
  const sound = await loadSound(`${tone}.wav`, directory);
  // On iOS the library replays a retained sound when the audio route changes.
  sound.play(() => sound.release());
}

export function createAndroidFeedbackPlayer(): FeedbackPlayer {
  return {
    playTone(tone) {
      // The alarm stream uses the phone's speaker even with Bluetooth connected.
      const mixWithOthers = true;
      Sound.setCategory('Alarm', mixWithOthers);
      return playTone(tone, 'asset:/sounds');
    },
    vibrate() {
      // Android may drop React Native's own Vibration in the background.
      getAlarmVibratorModule().vibrate(VIBRATION_DURATION_MS);
      return Promise.resolve();
    },
  };
}

/** AppDelegate.swift sets the audio category. */
export function createIosFeedbackPlayer(): FeedbackPlayer {
  return {
    playTone: tone => playTone(tone, Sound.MAIN_BUNDLE),
    vibrate() {
      Vibration.vibrate(IOS_VIBRATION_DELAYS_MS);
      return Promise.resolve();
    },
  };
}
