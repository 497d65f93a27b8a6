import loudToneUrl from '../../assets/sounds/loud.wav?url';
import subtleToneUrl from '../../assets/sounds/subtle.wav?url';
import type {FeedbackPlayer} from '../../services/FeedbackPlayer';
import {FakeNotificationService} from '../fakes/FakeNotificationService';

const TONE_URLS = {loud: loudToneUrl, subtle: subtleToneUrl};
/** The tones are made for a tractor cab, not for a desk. */
const PREVIEW_VOLUME = 0.2;

/** Plays the tones, and adds each signal to the front of `eventLog`. */
export function createBrowserFeedback(eventLog: string[]) {
  const feedbackPlayer: FeedbackPlayer = {
    async playTone(tone) {
      eventLog.unshift(`Tone: ${tone}`);
      const audio = new Audio(TONE_URLS[tone]);
      audio.volume = PREVIEW_VOLUME;
      await audio.play();
    },
    async vibrate() {
      eventLog.unshift('Vibration');
    },
  };

  const notificationService = new FakeNotificationService();
  notificationService.show = async (kind, {title}) => {
    if (kind !== 'status') {
      eventLog.unshift(`Notification: ${title}`);
    }
  };
  return {feedbackPlayer, notificationService};
}
